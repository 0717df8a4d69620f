import { applyRtlBase } from './bidi';
import { convertToLatinDigits, localizeNumeral } from './digits';

// Latin names such as "iPhone 16" and "5G" match first, and so keep their digits.
const NAME_OR_NUMERAL = /\d*[a-z][\w ]*|(\d+(?:,\d{3})*(?:\.\d+)?%?)/gi;

/** Stores write amounts in either digit script; this shows them in the device's. */
export function formatCouponDescription(description: string): string {
  return applyRtlBase(
    convertToLatinDigits(description).replace(NAME_OR_NUMERAL, (match, numeral?: string) =>
      numeral ? localizeNumeral(numeral) : match,
    ),
  );
}
