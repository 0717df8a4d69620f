export const SEARCH_STRINGS = {
  fieldLabel: 'ابحث عن منتج',
  placeholder: 'ابحث باسم المنتج أو الماركة',
  clearText: 'مسح النص',
  startTitle: 'ابحث قبل أن تشتري',
  startMessage: 'اكتب حرفين أو أكثر، بالعربية أو الإنجليزية، وشاهد تاريخ سعر أي منتج.',
  examplesTitle: 'جرّب البحث عن',
  recentTitle: 'آخر عمليات البحث',
  clearRecent: 'مسح الكل',
  removeRecent: (query: string): string => `حذف «${query}» من عمليات البحث`,
  noResultsTitle: 'لا توجد نتائج',
  noResultsMessage: 'جرّب كلمات أقل، أو اسمًا آخر للمنتج.',
  noFilteredResultsMessage: 'جرّب كلمات أقل، أو امسح الفلاتر لتبحث في كل الأقسام.',
  newSearch: 'بحث جديد',
} as const;

export const EXAMPLE_QUERIES = {
  phone: 'جوال',
  headphones: 'سماعات',
  laptop: 'لابتوب',
  watch: 'ساعة',
  television: 'تلفزيون',
  coffee: 'قهوة',
  shoes: 'حذاء',
  bag: 'حقيبة',
} as const;
