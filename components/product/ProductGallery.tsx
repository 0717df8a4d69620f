import { type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ProductImage } from '@/components/common/ProductImage';
import { CATEGORY_TINTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { createThemedStyles } from '@/hooks/useTheme';
import { type Product } from '@/lib/api/types';
import { formatInteger } from '@/lib/format/numbers';

const IMAGE_HEIGHT = 168;
/** How far the first card under the gallery covers it. */
export const GALLERY_OVERLAP = 20;

export function ProductGallery({ product }: { product: Product }): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { imageUrls, categoryId } = product;
  const galleryStyle = [styles.gallery, { backgroundColor: CATEGORY_TINTS[categoryId] }];

  if (imageUrls.length <= 1) {
    return (
      <View style={galleryStyle}>
        <ProductImage
          url={imageUrls[0]}
          categoryId={categoryId}
          size={IMAGE_HEIGHT}
          style={{ width }}
        />
      </View>
    );
  }

  // Each page draws its own position, so nothing depends on the scroll offset, whose origin in RTL
  // differs between platforms.
  return (
    <View style={galleryStyle}>
      <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
        {imageUrls.map((url, pageIndex) => (
          <View
            key={pageIndex}
            accessible
            role="img"
            aria-label={PRODUCT_STRINGS.imagePosition(
              formatInteger(pageIndex + 1),
              formatInteger(imageUrls.length),
            )}
          >
            <ProductImage url={url} categoryId={categoryId} size={IMAGE_HEIGHT} style={{ width }} />
            <View style={styles.dots}>
              {imageUrls.map((_, dotIndex) => (
                <View
                  key={dotIndex}
                  style={[styles.dot, dotIndex === pageIndex && styles.activeDot]}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gallery: { paddingBottom: GALLERY_OVERLAP },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.onImageTile },
  activeDot: { width: 18, backgroundColor: colors.headerGradientEnd },
}));
