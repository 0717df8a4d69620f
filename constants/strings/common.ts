export const COMMON_STRINGS = {
  appName: 'لقطة',
  back: 'رجوع',
  close: 'إغلاق',
  cancel: 'إلغاء',
  retry: 'إعادة المحاولة',
  undo: 'تراجع',
  loading: 'جارٍ التحميل',
  errorTitle: 'تعذّر التحميل',
  errorMessage: 'حدث خلل من جهتنا. أعد المحاولة بعد قليل.',
} as const;

export const SCREEN_TITLES = {
  deals: 'العروض',
  search: 'البحث',
  radar: 'الرادار',
  coupons: 'الكوبونات',
  inbox: 'الإشعارات',
  product: 'تفاصيل العرض',
  settings: 'الإعدادات',
} as const;

export function formatUnreadTabLabel(unreadCount: string): string {
  return `${SCREEN_TITLES.inbox}، غير المقروءة: ${unreadCount}`;
}
