export const SETTINGS_STRINGS = {
  appearance: 'المظهر',
  alerts: 'التنبيهات',
  permission: 'إذن الإشعارات',
  digest: 'ملخص العروض اليومي',
  digestDescription: 'إشعار واحد في اليوم بأفضل الخصومات',
  digestBlocked: 'لن يصلك حتى تفعّل إذن الإشعارات',
  privacy: 'الخصوصية',
  anonymousTitle: 'بلا حساب ولا بيانات شخصية',
  anonymousDescription:
    'معرّف عشوائي يحفظ رادارك ويوصل تنبيهاتك فقط. إحصاءات الاستخدام وتقارير الأعطال تصلنا من دونه.',
  about: 'عن لقطة',
  version: (version: string): string => `الإصدار ${version}`,
  independence: 'لقطة تطبيق مستقل لا يتبع أي متجر، والشراء يتم في موقع المتجر نفسه.',
  affiliateDisclosure: 'بعض روابط الشراء روابط بعمولة، قد نربح منها دون أن يزيد السعر عليك.',
  support: 'الدعم',
  supportDescription: 'لسؤال أو اقتراح أو سعر غير صحيح',
  supportFailed: 'تعذّر فتح رابط الدعم',
} as const;

export const THEME_LABELS = { light: 'فاتح', dark: 'داكن', system: 'النظام' } as const;

export const PERMISSION_DESCRIPTIONS = {
  granted: 'مفعّل',
  denied: 'متوقف، فعّله من إعدادات الجهاز',
  undetermined: 'فعّله لتصلك تنبيهات الأسعار',
} as const;

export const RESET_STRINGS = {
  title: 'إعادة ضبط معرّف الجهاز',
  description: 'يمسح الرادار والإشعارات',
  dialogTitle: 'إعادة ضبط معرّف الجهاز؟',
  dialogMessage:
    'سنحذف منتجات رادارك وإشعاراتك من جهازك ومن خوادمنا، وننشئ معرّفًا جديدًا. لا يمكن التراجع عن ذلك.',
  confirm: 'إعادة الضبط',
  inProgress: 'جارٍ إعادة الضبط',
  failed: 'تعذّرت إعادة الضبط، ولم يتغيّر شيء. تحقّق من اتصالك وأعد المحاولة.',
  done: 'تمت إعادة ضبط معرّف الجهاز',
} as const;
