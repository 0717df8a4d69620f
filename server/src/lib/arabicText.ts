const LETTER_FORMS: Record<string, string> = { ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function toAsciiDigits(text: string): string {
  // Both Unicode blocks place their zero at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Removes the differences of spelling that readers ignore. */
export function normalizeText(text: string): string {
  // NFKD splits hamza from its seat letter, so it goes with the other marks and with tatweel.
  return toAsciiDigits(text.normalize('NFKD'))
    .replace(/[\p{M}\p{Cf}\u0640]/gu, '')
    .replace(/[ٱةىیک]/g, (letter) => LETTER_FORMS[letter] ?? letter)
    .toLowerCase();
}

export function splitNormalizedWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
