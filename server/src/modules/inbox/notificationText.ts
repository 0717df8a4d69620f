import {
  ensureRightToLeft,
  formatAmount,
  formatInteger,
  formatPercent,
  formatPrice,
  shortenText,
} from '../../lib/arabicFormat.js';
import type { Market } from '../../lib/market.js';
import { calculateChangePct } from '../../lib/money.js';
import { calculateDiscountPct } from '../pricing/discount.js';
import type { InboxItem } from './inboxContract.js';
import type { Notification } from './notification.js';

/** Leaves room for both prices in the two lines of a collapsed notification. */
const MAX_NAME_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 160;

const pluralRules = new Intl.PluralRules('ar');

type NotificationText = Pick<InboxItem, 'title' | 'body'>;
type ProductNotification = Exclude<Notification, { kind: 'coupon' }>;

function describeOtherDeals(dealCount: number): string {
  const count = formatInteger(dealCount);
  const phrases: Record<Intl.LDMLPluralRule, string> = {
    zero: '',
    one: '، وخصم حقيقي آخر',
    two: '، وخصمان حقيقيان آخران',
    few: `، و${count} خصومات حقيقية أخرى`,
    many: `، و${count} خصمًا حقيقيًا آخر`,
    other: `، و${count} خصم حقيقي آخر`,
  };
  return phrases[pluralRules.select(dealCount)];
}

function describeProduct(notification: ProductNotification, market: Market): NotificationText {
  const { oldPrice, newPrice } = notification;
  const name = shortenText(notification.productTitle, MAX_NAME_LENGTH);
  const price = formatPrice(newPrice, market);
  const priceChange = `${name}: من ${formatAmount(oldPrice, market)} إلى ${price}`;
  const offer = `${name} بـ ${price}`;
  const dropPct = formatPercent(calculateDiscountPct(oldPrice, newPrice));

  switch (notification.kind) {
    case 'drop': {
      const lowestNote = notification.isLowest ? ' إلى أقل سعر مسجّل' : '';
      return { title: `انخفض السعر ${dropPct}${lowestNote}`, body: priceChange };
    }
    case 'target': {
      const lowestNote = notification.isLowest ? '، وهو أقل سعر مسجّل' : '';
      return { title: `وصل إلى سعرك المستهدف${lowestNote}`, body: priceChange };
    }
    case 'rise': {
      const risePct = formatPercent(calculateChangePct(oldPrice, newPrice));
      return { title: `ارتفع السعر ${risePct}`, body: priceChange };
    }
    case 'restock':
      return { title: 'متوفر من جديد', body: offer };
    case 'lowest':
      return { title: 'أقل سعر مسجّل', body: offer };
    case 'deal':
      return {
        title: `عروض اليوم: خصم حقيقي ${dropPct}`,
        body: offer + describeOtherDeals(notification.otherDealCount),
      };
  }
}

/** Renders the Arabic text that both the inbox and the push show. */
export function renderNotificationText(
  notification: Notification,
  market: Market,
): NotificationText {
  const { title, body } =
    notification.kind === 'coupon'
      ? {
          title: `كوبون جديد من ${shortenText(notification.storeName, MAX_NAME_LENGTH)}`,
          body: shortenText(notification.descriptionAr, MAX_DESCRIPTION_LENGTH),
        }
      : describeProduct(notification, market);
  return { title, body: ensureRightToLeft(body) };
}
