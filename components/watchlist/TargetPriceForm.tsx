import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, TextInput, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { BaseText } from '@/components/common/BaseText';
import { Button } from '@/components/common/Button';
import { RADIUS, SPACING } from '@/constants/layout';
import { TARGET_PRICE_STRINGS } from '@/constants/strings/watchlist';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { Product } from '@/lib/api/types';
import { localizeNumeral } from '@/lib/format/digits';
import { formatPrice, getCurrencySymbol } from '@/lib/format/prices';
import { parseTargetPrice, suggestTargetPrices } from '@/lib/watchPrices';

const MAX_INPUT_LENGTH = 12;

interface TargetPriceFormProps {
  product: Product;
  targetPrice: number | null;
  /** null removes the target. */
  onSave: (targetPrice: number | null) => void;
}

export function TargetPriceForm({
  product,
  targetPrice,
  onSave,
}: TargetPriceFormProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [text, setText] = useState(targetPrice === null ? '' : toInputText(targetPrice));
  const [error, setError] = useState<string>();
  const { currency, currentPrice } = product;

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function submitForm(): void {
    const result = parseTargetPrice(text, product);
    if ('price' in result) return onSave(result.price);

    setError(result.error);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(result.error);
  }

  return (
    <>
      <BaseText size="small" color="textSecondary">
        {TARGET_PRICE_STRINGS.explanation(formatPrice(currentPrice, currency))}
      </BaseText>

      <View style={styles.fieldGroup}>
        <BaseText size="small" weight="semibold">
          {TARGET_PRICE_STRINGS.fieldLabel}
        </BaseText>
        <View style={[styles.field, error !== undefined && styles.invalidField]}>
          <TextInput
            aria-label={TARGET_PRICE_STRINGS.fieldLabel}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitForm}
            inputMode="decimal"
            keyboardAppearance={scheme}
            cursorColor={colors.accentFill}
            maxLength={MAX_INPUT_LENGTH}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.input}
          />
          <BaseText weight="medium" color="textSecondary">
            {getCurrencySymbol(currency)}
          </BaseText>
        </View>
        {error !== undefined && (
          <BaseText role="alert" size="small" color="negative">
            {error}
          </BaseText>
        )}
      </View>

      <View role="radiogroup" style={styles.row}>
        {suggestTargetPrices(product).map(({ label, price }) => {
          const isSelected = text === toInputText(price);
          return (
            <AppPressable
              key={price}
              role="radio"
              aria-checked={isSelected}
              onPress={() => changeText(toInputText(price))}
              style={[styles.suggestion, isSelected && styles.selectedSuggestion]}
            >
              <BaseText weight="bold" color={isSelected ? 'accent' : 'text'} isCentered>
                {formatPrice(price, currency)}
              </BaseText>
              <BaseText size="caption" color="textSecondary" isCentered>
                {label}
              </BaseText>
            </AppPressable>
          );
        })}
      </View>

      <View style={styles.row}>
        <Button label={TARGET_PRICE_STRINGS.save} onPress={submitForm} style={styles.button} />
        {targetPrice !== null && (
          <Button
            label={TARGET_PRICE_STRINGS.remove}
            variant="secondary"
            onPress={() => onSave(null)}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

/** Without grouping, since a typed comma is a decimal separator. */
function toInputText(price: number): string {
  return localizeNumeral(String(price));
}

const useStyles = createThemedStyles((colors) => ({
  fieldGroup: { gap: SPACING.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderColor: colors.switchTrack,
    borderRadius: RADIUS.control,
  },
  invalidField: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_SIZES.headline.fontSize,
    color: colors.text,
    // Unlike Text, TextInput does not mirror its alignment under RTL.
    textAlign: 'right',
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  suggestion: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  selectedSuggestion: { borderColor: colors.accentFill, backgroundColor: colors.accentTint },
  button: { flex: 1, marginTop: SPACING.xs },
}));
