const NETWORK_STRINGS = {
  banner: 'لا يوجد اتصال، نعرض البيانات المحفوظة',
  title: 'لا يوجد اتصال',
  message: 'تعذّر الوصول إلى لقطة. تحقّق من اتصالك بالإنترنت، ثم أعد المحاولة.',
  chartMessage: 'لا توجد نسخة محفوظة لهذه المدة. تحقّق من اتصالك، ثم أعد المحاولة.',
  nextPage: 'اتصل بالإنترنت لترى المزيد',
  buy: 'الشراء يحتاج إلى اتصال بالإنترنت.',
  searchTitle: 'البحث يحتاج إلى اتصال بالإنترنت',
  searchMessage: 'يعود البحث تلقائيًا عند عودة الاتصال، ويمكنك الآن تصفّح العروض المحفوظة.',
  reset: 'إعادة الضبط تحتاج إلى اتصال بالإنترنت.',
  watched: 'أُضيف إلى رادارك، ونتابعه حين يعود الاتصال',
  queuedWatch: 'بانتظار الاتصال',
};

export type OutageStrings = typeof NETWORK_STRINGS;

const SERVER_STRINGS: OutageStrings = {
  banner: 'خلل مؤقت من جهتنا، نعرض البيانات المحفوظة',
  title: 'الخدمة غير متاحة مؤقتًا',
  message: 'الخلل من جهتنا، لا من اتصالك. أعد المحاولة بعد قليل.',
  chartMessage: 'لا توجد نسخة محفوظة لهذه المدة. أعد المحاولة بعد قليل.',
  nextPage: 'تعذّر تحميل المزيد الآن',
  buy: 'الشراء غير متاح حتى تعود الخدمة.',
  searchTitle: 'البحث غير متاح مؤقتًا',
  searchMessage: 'يعود البحث تلقائيًا عند عودة الخدمة، ويمكنك الآن تصفّح العروض المحفوظة.',
  reset: 'إعادة الضبط غير متاحة حتى تعود الخدمة.',
  watched: 'أُضيف إلى رادارك، ونتابعه حين تعود الخدمة',
  queuedWatch: 'بانتظار عودة الخدمة',
};

/** The texts of the offline state, by its cause. */
export const OUTAGE_STRINGS = { network: NETWORK_STRINGS, server: SERVER_STRINGS };

export type OutageCause = keyof typeof OUTAGE_STRINGS;
