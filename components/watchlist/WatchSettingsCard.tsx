import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppSwitch } from '@/components/common/AppSwitch';
import { BaseText } from '@/components/common/BaseText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { SPACING } from '@/constants/layout';
import { TARGET_PRICE_STRINGS, WATCH_STRINGS } from '@/constants/strings/watchlist';
import { useWatch } from '@/hooks/useWatch';
import { useWatchActions } from '@/hooks/useWatchActions';
import type { Product } from '@/lib/api/types';
import { formatPrice } from '@/lib/format/prices';

import { TargetPriceForm } from './TargetPriceForm';

export function WatchSettingsCard({ product }: { product: Product }): ReactElement {
  const watch = useWatch(product.id);
  const { toggleWatch, updateWatch } = useWatchActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const targetPrice = watch?.targetPrice ?? null;

  function saveTargetPrice(newTargetPrice: number | null): void {
    if (watch) updateWatch(watch, { targetPrice: newTargetPrice });
    setIsSheetVisible(false);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="radar"
        title={watch ? WATCH_STRINGS.watching : WATCH_STRINGS.watch}
        subtitle={targetPrice ? WATCH_STRINGS.watchHintWithTarget : WATCH_STRINGS.watchHint}
        trailing={
          <AppSwitch
            label={WATCH_STRINGS.watching}
            value={watch !== undefined}
            onValueChange={() => toggleWatch(product)}
          />
        }
      />
      <Divider />
      <ListRow
        icon="trending-up"
        title={WATCH_STRINGS.notifyRise}
        trailing={
          <AppSwitch
            label={WATCH_STRINGS.notifyRise}
            value={watch?.notifyRise ?? false}
            isDisabled={!watch}
            onValueChange={(notifyRise) => watch && updateWatch(watch, { notifyRise })}
          />
        }
      />
      <Divider />
      <ListRow
        icon="locate-outline"
        title={TARGET_PRICE_STRINGS.title}
        isDisabled={!watch}
        onPress={() => setIsSheetVisible(true)}
        trailing={
          targetPrice ? (
            <BaseText weight="bold">{formatPrice(targetPrice, product.currency)}</BaseText>
          ) : (
            <BaseText size="small" color="textSecondary">
              {TARGET_PRICE_STRINGS.notSet}
            </BaseText>
          )
        }
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={TARGET_PRICE_STRINGS.title}
        onClose={() => setIsSheetVisible(false)}
      >
        <TargetPriceForm product={product} targetPrice={targetPrice} onSave={saveTargetPrice} />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
