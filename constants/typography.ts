// Each weight is its own family, because Android ignores fontWeight for a font loaded at run time.
export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_500Medium',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

// A line height under 1.5 times the font size clips Arabic diacritics and descenders.
export const TEXT_SIZES = {
  caption: { fontSize: 12, lineHeight: 18 },
  small: { fontSize: 13, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 23 },
  subtitle: { fontSize: 17, lineHeight: 27 },
  title: { fontSize: 20, lineHeight: 30 },
  headline: { fontSize: 22, lineHeight: 33 },
  display: { fontSize: 30, lineHeight: 45 },
} as const;

export type TextSize = keyof typeof TEXT_SIZES;

export const MAX_FONT_SCALE = 2;
