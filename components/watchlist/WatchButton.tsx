import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { Icon } from '@/components/common/Icon';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { WATCH_STRINGS } from '@/constants/strings/watchlist';
import { createThemedStyles } from '@/hooks/useTheme';
import { useWatch } from '@/hooks/useWatch';
import { useWatchActions } from '@/hooks/useWatchActions';
import type { Product } from '@/lib/api/types';

interface WatchButtonProps {
  product: Product;
  variant: 'card' | 'bar';
}

export function WatchButton({ product, variant }: WatchButtonProps): ReactElement {
  const styles = useStyles();
  const isWatched = useWatch(product.id) !== undefined;
  const { toggleWatch } = useWatchActions();

  return (
    <AppPressable
      role="switch"
      aria-label={WATCH_STRINGS.watch}
      aria-checked={isWatched}
      onPress={() => toggleWatch(product)}
      style={styles.touchTarget}
    >
      <View style={[styles.face, styles[variant], isWatched && styles.watchedFace]}>
        <Icon
          name={isWatched ? 'radar' : 'radar-outline'}
          size={variant === 'bar' ? 24 : 20}
          color={isWatched ? 'onAccentFill' : 'textSecondary'}
        />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  face: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  watchedFace: { backgroundColor: colors.accentFill },
  card: { width: 36, height: 36, borderRadius: RADIUS.pill },
  bar: { width: 48, height: 48, borderRadius: RADIUS.control },
}));
