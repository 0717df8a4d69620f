import { getLocales } from 'expo-localization';

const ARABIC_DECIMAL_SEPARATOR = '٫';

// Read once, since getLocales is a native call and every price in a list is formatted.
const { decimalSeparator } = getLocales()[0];

/** The OS exposes no digit setting, but the decimal separator changes together with the digits. */
export function prefersArabicIndicDigits(): boolean {
  return decimalSeparator === ARABIC_DECIMAL_SEPARATOR;
}
