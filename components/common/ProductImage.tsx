import { type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CATEGORY_TINTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { type CategoryId } from '@/lib/api/types';

import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';

interface ProductImageProps {
  url: string | undefined;
  /** Tints the tile. */
  categoryId?: CategoryId;
  /** The side of the square tile; `style` can override either dimension. */
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function ProductImage({ url, categoryId, size, style }: ProductImageProps): ReactElement {
  const styles = useStyles();
  const tintStyle = categoryId && { backgroundColor: CATEGORY_TINTS[categoryId] };

  return (
    <View aria-hidden style={[styles.tile, tintStyle, { width: size, height: size }, style]}>
      <View style={styles.picture}>
        <RemoteImage
          url={url}
          fallback={<Icon name="bag-handle-outline" size={size / 2.6} color="onImageTile" />}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    isolation: 'isolate',
    padding: SPACING.sm,
    borderRadius: RADIUS.image,
    backgroundColor: colors.imageTile,
  },
  // Multiplying turns the white ground of a store's photo into the tile's colour.
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', mixBlendMode: 'multiply' },
}));
