import type { PluralForms } from './pluralForms';

export const INBOX_STRINGS = {
  androidChannelName: 'تنبيهات الأسعار والعروض',
  markAllRead: 'قراءة الكل',
  unread: 'غير مقروء',
  today: 'اليوم',
  yesterday: 'أمس',
  open: 'عرض',
  delete: 'حذف',
  deleted: 'حُذف الإشعار',
  saveFailed: 'تعذّر الحفظ. تحقّق من مساحة التخزين في جهازك.',
  emptySubtitle: 'تنبيهات الأسعار والعروض',
  emptyTitle: 'لا إشعارات بعد',
  emptyMessage: 'تابع منتجًا لننبّهك حين ينخفض سعره، وستجد هنا كل تنبيه وعرض فاتك.',
} as const;

export const UNREAD_COUNT_FORMS: PluralForms = {
  zero: 'قرأت كل الإشعارات',
  one: 'إشعار واحد غير مقروء',
  two: 'إشعاران غير مقروءين',
  few: '# إشعارات غير مقروءة',
  many: '# إشعارًا غير مقروء',
  other: '# إشعار غير مقروء',
};
