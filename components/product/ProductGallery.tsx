import { type ReactElement, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';

import { ProductImage } from '@/components/common/ProductImage';
import { RADIUS, SPACING } from '@/constants/layout';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatInteger } from '@/lib/format/numbers';

const IMAGE_HEIGHT = 184;
/** How far the first card under the gallery covers it. */
export const GALLERY_OVERLAP = 20;

export function ProductGallery({ imageUrls }: { imageUrls: string[] }): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const pageUrls = imageUrls.length > 0 ? imageUrls : [undefined];

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setPageIndex(Math.round(Math.abs(nativeEvent.contentOffset.x) / width));
  }

  return (
    <View style={styles.gallery}>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={pageUrls.length > 1}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        scrollEventThrottle={50}
      >
        {pageUrls.map((url, index) => (
          <ProductImage key={index} url={url} size={IMAGE_HEIGHT} style={{ width }} />
        ))}
      </ScrollView>
      {pageUrls.length > 1 && (
        <View
          accessible
          role="img"
          aria-label={PRODUCT_STRINGS.imagePosition(
            formatInteger(pageIndex + 1),
            formatInteger(pageUrls.length),
          )}
          style={styles.dots}
        >
          {pageUrls.map((_, index) => (
            <View key={index} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gallery: { paddingBottom: GALLERY_OVERLAP, backgroundColor: colors.imageTile },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.onImageTile },
  activeDot: { width: 18, backgroundColor: colors.headerGradientEnd },
}));
