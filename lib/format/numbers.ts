import { ar as getPluralCategory } from 'make-plural/cardinals';

import { type PluralForms } from '@/constants/strings/pluralForms';

import { isolateLtr } from './bidi';
import { localizeNumeral } from './digits';

// Hermes on iOS ignores numberingSystem, so Intl writes Latin digits and localizeNumeral maps them.
const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return localizeNumeral(integerFormat.format(value));
}

/** `percent` is in hundredths: 25 gives "٢٥٪". */
export function formatPercent(percent: number): string {
  return localizeNumeral(`${integerFormat.format(percent)}%`);
}

export function formatSignedPercent(percent: number): string {
  const magnitude = Math.round(Math.abs(percent));
  if (magnitude === 0) return formatPercent(0);

  const sign = percent < 0 ? '−' : '+';
  return isolateLtr(sign + formatPercent(magnitude));
}

export function formatCount(count: number, forms: PluralForms): string {
  const phrase = forms[getPluralCategory(count)] ?? forms.other;
  return phrase.replace('#', formatInteger(count));
}
