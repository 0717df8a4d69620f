import dayjs from 'dayjs';

import { EXPIRY_STRINGS } from '@/constants/strings/coupons';
import { DURATION_FORMS } from '@/constants/strings/dates';

import { type Coupon } from './api/types';
import { formatDate } from './format/dates';
import { formatCount } from './format/numbers';

const MAX_COUNTED_DAYS = 6;

export function isCouponValid({ startsAt, expiresAt }: Coupon, now: Date): boolean {
  return new Date(startsAt) <= now && (expiresAt === null || now < new Date(expiresAt));
}

/** The first start or expiry after `now`, in epoch milliseconds; Infinity when there is none. */
export function findNextValidityChange(coupons: Coupon[], now: Date): number {
  const changeTimes = coupons
    .flatMap(({ startsAt, expiresAt }) => (expiresAt === null ? [startsAt] : [startsAt, expiresAt]))
    .map((time) => Date.parse(time));
  return Math.min(...changeTimes.filter((time) => time > now.getTime()));
}

export function describeExpiry(
  { expiresAt }: Coupon,
  now: Date,
): { text: string; isUrgent: boolean } {
  if (expiresAt === null) return { text: EXPIRY_STRINGS.never, isUrgent: false };

  const minuteCount = Math.ceil(dayjs(expiresAt).diff(now, 'minute', true));
  if (minuteCount < 60) {
    const duration = formatCount(minuteCount, DURATION_FORMS.minute);
    return { text: EXPIRY_STRINGS.within(duration), isUrgent: true };
  }

  // A coupon that expires at midnight belongs to the day that ends then.
  const lastValidTime = dayjs(expiresAt).subtract(1, 'millisecond');
  const dayCount = lastValidTime.diff(dayjs(now).startOf('day'), 'day');
  if (dayCount === 0) return { text: EXPIRY_STRINGS.today, isUrgent: true };
  if (dayCount === 1) return { text: EXPIRY_STRINGS.tomorrow, isUrgent: true };

  const text =
    dayCount <= MAX_COUNTED_DAYS
      ? EXPIRY_STRINGS.after(formatCount(dayCount, DURATION_FORMS.day))
      : EXPIRY_STRINGS.on(formatDate(lastValidTime.toISOString(), now));
  return { text, isUrgent: false };
}
