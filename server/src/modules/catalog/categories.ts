/** In display order. */
export const CATEGORY_IDS = [
  'electronics',
  'mobile_phones',
  'fashion',
  'kitchen',
  'beauty',
  'kids',
  'sports',
  'home',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export const CATEGORY_NAMES: Record<CategoryId, string> = {
  electronics: 'إلكترونيات',
  mobile_phones: 'جوالات',
  fashion: 'أزياء',
  kitchen: 'المطبخ',
  beauty: 'الجمال والعناية',
  kids: 'الأطفال',
  sports: 'الرياضة',
  home: 'المنزل',
};
