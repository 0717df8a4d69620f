import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppSwitch } from '@/components/common/AppSwitch';
import { BaseText } from '@/components/common/BaseText';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { RADAR_STRINGS } from '@/constants/strings/watchlist';
import { createThemedStyles } from '@/hooks/useTheme';
import { useWatchActions } from '@/hooks/useWatchActions';
import type { Watch } from '@/lib/api/types';

export function WatchRowFooter({ watch }: { watch: Watch }): ReactElement {
  const styles = useStyles();
  const { updateWatch, removeWithUndo } = useWatchActions();

  return (
    <View style={styles.footer}>
      <BaseText size="small" color="textSecondary" style={styles.text}>
        {watch.isAvailable ? RADAR_STRINGS.notifyRise : RADAR_STRINGS.unavailableHint}
      </BaseText>
      {watch.isAvailable ? (
        <AppSwitch
          // Otherwise the thumb animates when the list reuses the row for another product.
          key={watch.productId}
          label={RADAR_STRINGS.notifyRise}
          value={watch.notifyRise}
          onValueChange={(notifyRise) => updateWatch(watch, { notifyRise })}
        />
      ) : (
        <AppPressable onPress={() => void removeWithUndo(watch)} style={styles.removeButton}>
          <BaseText size="small" weight="bold" color="negative">
            {RADAR_STRINGS.remove}
          </BaseText>
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
  removeButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
