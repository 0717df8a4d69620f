import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { BaseText } from '@/components/common/BaseText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { SPACING } from '@/constants/layout';
import { OFFER_STRINGS } from '@/constants/strings/offers';
import { useOffers } from '@/hooks/useOffers';
import { type Product } from '@/lib/api/types';
import { summarizeOffers } from '@/lib/product/offerComparison';

import { OfferRow } from './OfferRow';

/** Most products are sold by one store only, so this renders nothing until there is an offer. */
export function OtherStoresCard({ product }: { product: Product }): ReactElement | null {
  const offers = useOffers(product.id).data ?? [];
  if (offers.length === 0) return null;

  const summary = summarizeOffers(product, offers);
  return (
    <Card style={styles.card}>
      <BaseText role="heading" size="subtitle" weight="bold">
        {OFFER_STRINGS.title}
      </BaseText>
      {summary && (
        <Banner
          icon={summary.tone === 'positive' ? 'storefront' : 'checkmark-circle'}
          message={summary.text}
          tone={summary.tone}
          style={styles.summary}
        />
      )}
      {offers.map((offer, index) => (
        <Fragment key={offer.id}>
          {index > 0 && <Divider />}
          <OfferRow product={product} offer={offer} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  summary: { marginTop: SPACING.sm },
});
