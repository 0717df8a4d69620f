import type { PluralForms } from './pluralForms';

export const WATCH_STRINGS = {
  watch: 'متابعة السعر',
  watching: 'على رادارك',
  watchHint: 'ننبّهك عند انخفاض السعر',
  watchHintWithTarget: 'ننبّهك عند بلوغ السعر المستهدف',
  notifyRise: 'نبّهني عند الارتفاع أيضًا',
  watched: 'أُضيف إلى رادارك',
  removed: 'أُزيل من رادارك',
  full: 'رادارك ممتلئ. أزل منتجًا لتتابع غيره.',
  productGone: 'لم يعد هذا المنتج متاحًا للمتابعة',
  saveFailed: 'تعذّر حفظ التغيير في رادارك. أعد المحاولة.',
} as const;

export const RADAR_STRINGS = {
  subtitle: (productCount: string, limit: string): string => `تتابع ${productCount} من ${limit}`,
  emptySubtitle: 'المنتجات التي تتابع أسعارها',
  emptyTitle: 'رادارك فارغ',
  emptyMessage: 'اضغط أيقونة الرادار على أي منتج لمتابعته، وسننبّهك حين ينخفض سعره.',
  alertsOff: 'التنبيهات متوقفة',
  openSettings: 'فتح الإعدادات',
  enableAlerts: 'تفعيل التنبيهات',
  priceAtWatch: (price: string): string => `عند المتابعة: ${price}`,
  target: (price: string): string => `الهدف ${price}`,
  targetReached: (price: string): string => `بلغ هدفك ${price}`,
  unchanged: 'بلا تغيير',
  under: (percent: string): string => `أقل من ${percent}`,
  fell: (percent: string): string => `انخفض ${percent}`,
  rose: (percent: string): string => `ارتفع ${percent}`,
  notifyRise: 'تنبيه عند الارتفاع',
  unavailable: 'لم يعد متاحًا',
  unavailableHint: 'نواصل متابعته إن عاد إلى المتجر',
  remove: 'إزالة',
} as const;

export const TARGET_PRICE_STRINGS = {
  title: 'السعر المستهدف',
  notSet: 'اختياري',
  explanation: (currentPrice: string): string =>
    `السعر الآن ${currentPrice}. لن ننبّهك بالانخفاض حتى يبلغ السعر هدفك.`,
  fieldLabel: 'نبّهني عند هذا السعر أو أقل',
  lowestEver: 'أقل سعر مسجّل',
  lowestRecent: 'أقل سعر خلال شهر',
  lowerBy: (percent: string): string => `أقل بـ\u00A0${percent}`,
  invalid: 'اكتب سعرًا صحيحًا بالأرقام.',
  notBelowCurrent: (currentPrice: string): string => `اكتب سعرًا أقل من ${currentPrice}.`,
  save: 'حفظ',
  remove: 'إزالة الهدف',
} as const;

/** Accusative, as the object of "تتابع". */
export const WATCHED_PRODUCT_FORMS: PluralForms = {
  one: 'منتجًا واحدًا',
  two: 'منتجين',
  few: '# منتجات',
  many: '# منتجًا',
  other: '# منتج',
};
