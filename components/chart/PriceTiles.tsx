import { type ReactElement } from 'react';
import { View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import { type ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { CHART_STRINGS } from '@/constants/strings/chart';
import { createThemedStyles } from '@/hooks/useTheme';
import { type ChartWithHistory } from '@/lib/chart/chartGeometry';
import { formatPeriod } from '@/lib/chart/chartText';
import { formatDate } from '@/lib/format/dates';
import { formatAmount } from '@/lib/format/prices';

export const TILE_HEIGHT = 78;
/** From this price on, an amount with decimals is too wide for a tile on the narrowest phone. */
const MIN_SMALL_TEXT_PRICE = 10_000;

interface PriceTilesProps {
  chart: ChartWithHistory;
  currency: string;
}

/** The average of whole prices needs no decimals. */
function roundAveragePrice({ averagePrice, points }: ChartWithHistory): number | null {
  const hasWholePrices = points.every(({ price }) => Number.isInteger(price));
  return averagePrice !== null && hasWholePrices ? Math.round(averagePrice) : averagePrice;
}

export function PriceTiles({ chart, currency }: PriceTilesProps): ReactElement {
  const styles = useStyles();
  const { lowestPoint, highestPoint, endDate } = chart;
  const isConstant = lowestPoint.price === highestPoint.price;
  const amountSize = highestPoint.price >= MIN_SMALL_TEXT_PRICE ? 'small' : 'body';

  function renderTile(
    title: string,
    price: number | null,
    caption: string,
    color: ColorName,
  ): ReactElement {
    return (
      <View accessible style={styles.tile}>
        <BaseText size="caption" color="textSecondary" isCentered>
          {title}
        </BaseText>
        <BaseText
          size={amountSize}
          weight="bold"
          color={isConstant ? 'primary' : color}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCentered
        >
          {price === null ? CHART_STRINGS.noAverage : formatAmount(price, currency)}
        </BaseText>
        <BaseText size="caption" color="textSecondary" isCentered>
          {caption}
        </BaseText>
      </View>
    );
  }

  const lowestDate = formatDate(lowestPoint.date, endDate);
  const highestDate = formatDate(highestPoint.date, endDate);
  return (
    <View style={styles.row}>
      {renderTile(CHART_STRINGS.lowest, lowestPoint.price, lowestDate, 'positive')}
      {renderTile(CHART_STRINGS.average, roundAveragePrice(chart), formatPeriod(chart), 'primary')}
      {renderTile(CHART_STRINGS.highest, highestPoint.price, highestDate, 'negative')}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    gap: 1,
    minHeight: TILE_HEIGHT,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.image,
    backgroundColor: colors.background,
  },
}));
