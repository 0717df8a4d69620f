import { prefersArabicIndicDigits } from './digitPreference';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

export function convertToLatinDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, (digit) => String(PERSIAN_DIGITS.indexOf(digit)))
    .replaceAll('٫', '.')
    .replaceAll('٬', ',')
    .replaceAll('٪', '%');
}

/** Writes a numeral such as `1,299.50`, `25%` or `9:05` in the device's digits. */
export function localizeNumeral(numeral: string): string {
  if (!prefersArabicIndicDigits()) return numeral;

  // Grouping is dropped because the font draws ٬ and ٫ alike.
  return numeral
    .replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)))
    .replaceAll(',', '')
    .replace('.', '٫')
    .replace('%', '٪');
}

/** Server text has Arabic-Indic digits; its Latin digits belong to names such as "5G" and stay. */
export function localizeDigits(text: string): string {
  return prefersArabicIndicDigits() ? text : convertToLatinDigits(text);
}
