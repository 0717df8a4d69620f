export const OFFER_STRINGS = {
  title: 'في متاجر أخرى',
  cheaperElsewhere: (storeName: string, saving: string): string =>
    `وفّر ${saving} بشرائه من ${storeName}`,
  inStockElsewhere: (storeName: string): string => `متوفر الآن في ${storeName}`,
  cheapestHere: 'لم نجده بسعر أقل في متجر آخر',
  cheaperBy: (difference: string): string => `أرخص بـ\u00A0${difference}`,
  dearerBy: (difference: string): string => `أغلى بـ\u00A0${difference}`,
  samePrice: 'السعر نفسه',
} as const;
