import { type PluralForms } from './pluralForms';

export const DEALS_STRINGS = {
  tagline: 'اعرف الخصم الحقيقي قبل أن تشتري',
  summary: (dealCount: string, updatedAgo: string): string =>
    `${dealCount}، آخر تحديث ${updatedAgo}`,
  emptyTitle: 'لا توجد عروض الآن',
  emptyMessage: 'نحدّث العروض كل يوم. عُد لاحقًا لترى الجديد.',
  refresh: 'تحديث',
  noMatchTitle: 'لا توجد عروض مطابقة',
  noMatchMessage: 'جرّب قسمًا آخر، أو امسح الفلاتر لترى كل العروض.',
  clearFilters: 'مسح الفلاتر',
} as const;

export const DEAL_COUNT_FORMS: PluralForms = {
  zero: 'لا عروض',
  one: 'عرض واحد',
  two: 'عرضان',
  few: '# عروض',
  many: '# عرضًا',
  other: '# عرض',
};

/** In display order. Bundled, so that the chips are in the first frame and need no connection. */
export const CATEGORY_NAMES = {
  electronics: 'إلكترونيات',
  mobile_phones: 'جوالات',
  fashion: 'أزياء',
  kitchen: 'المطبخ',
  beauty: 'الجمال والعناية',
  kids: 'الأطفال',
  sports: 'الرياضة',
  home: 'المنزل',
} as const;

export const FILTER_STRINGS = {
  categories: 'الأقسام',
  allCategories: 'الكل',
  genuineOnly: 'الخصومات الحقيقية فقط',
  sortTitle: 'الترتيب حسب',
  sortButton: (sortLabel: string): string => `الترتيب: ${sortLabel}`,
} as const;

export const SORT_LABELS = {
  relevance: 'الأنسب',
  newest: 'الأحدث',
  discount: 'أكبر خصم',
  price_asc: 'الأقل سعرًا',
  price_desc: 'الأعلى سعرًا',
} as const;

export const LIST_STRINGS = {
  pageFailed: 'تعذّر تحميل المزيد',
  end: 'وصلت إلى نهاية القائمة',
} as const;
