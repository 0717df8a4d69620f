import { type ReactElement, type RefObject } from 'react';
import { TextInput, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { Icon } from '@/components/common/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { MAX_QUERY_LENGTH } from '@/services/searchApi';

interface SearchFieldProps {
  ref: RefObject<TextInput | null>;
  text: string;
  isDisabled: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onClear: () => void;
}

export function SearchField({
  ref,
  text,
  isDisabled,
  onChangeText,
  onSubmit,
  onClear,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();

  return (
    <View style={[styles.field, isDisabled && styles.disabledField]}>
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={SEARCH_STRINGS.fieldLabel}
        aria-disabled={isDisabled}
        readOnly={isDisabled}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        placeholder={SEARCH_STRINGS.placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentFill}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.input}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Icon
          name={isDisabled ? 'cloud-offline-outline' : 'search-outline'}
          color="textSecondary"
        />
      </View>
      {text !== '' && (
        <AppPressable
          aria-label={SEARCH_STRINGS.clearText}
          onPress={onClear}
          style={[styles.accessory, styles.clearButton]}
        >
          <Icon name="close-circle" color="textSecondary" />
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { marginHorizontal: SPACING.lg },
  disabledField: { opacity: 0.6 },
  // The input is the whole field, so that a tap anywhere on it opens the keyboard.
  input: {
    minHeight: 48,
    paddingHorizontal: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_SIZES.body.fontSize,
    color: colors.text,
    // Unlike Text, TextInput does not mirror its alignment under RTL.
    textAlign: 'right',
    writingDirection: 'rtl',
  },
  accessory: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { start: 0, pointerEvents: 'none' },
  clearButton: { end: 0 },
}));
