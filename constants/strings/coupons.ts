import { type PluralForms } from './pluralForms';

export const COUPON_STRINGS = {
  tagline: 'انسخ الكود، والصقه عند الدفع',
  copy: 'نسخ',
  copyCode: (code: string): string => `نسخ الكود ${code}`,
  copied: 'تم نسخ الكود',
  copyFailed: 'تعذّر نسخ الكود',
  emptyTitle: 'لا توجد كوبونات الآن',
  emptyMessage: 'ننشر الكوبونات هنا فور صدورها، وتجد خبرها في الإشعارات.',
  refresh: 'تحديث',
  highlighted: 'من الإشعار',
  requestedExpired: 'انتهت صلاحية الكوبون الذي فتحته',
  requestedFailed: 'تعذّر تحميل الكوبون الذي فتحته',
  storeCoupons: (storeName: string): string => `كوبونات ${storeName}`,
  storeCouponsNote: 'قد لا يشمل الكوبون هذا المنتج، فراجع شروطه.',
  showAll: 'عرض كل الكوبونات',
} as const;

export const EXPIRY_STRINGS = {
  never: 'بلا تاريخ انتهاء',
  within: (duration: string): string => `ينتهي خلال ${duration}`,
  today: 'ينتهي اليوم',
  tomorrow: 'ينتهي غدًا',
  after: (duration: string): string => `ينتهي بعد ${duration}`,
  on: (date: string): string => `ينتهي في ${date}`,
} as const;

export const COUPON_COUNT_FORMS: PluralForms = {
  one: 'كوبون واحد سارٍ',
  two: 'كوبونان ساريان',
  few: '# كوبونات سارية',
  many: '# كوبونًا ساريًا',
  other: '# كوبون سارٍ',
};
