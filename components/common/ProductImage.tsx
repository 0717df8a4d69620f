import { type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';

interface ProductImageProps {
  url: string | undefined;
  /** The side of the square tile; `style` can override either dimension. */
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function ProductImage({ url, size, style }: ProductImageProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }, style]}>
      <RemoteImage
        url={url}
        fallback={<Icon name="bag-handle-outline" size={size / 2.6} color="onImageTile" />}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: SPACING.sm,
    borderRadius: RADIUS.image,
    backgroundColor: colors.imageTile,
  },
}));
