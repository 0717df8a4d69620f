export const CHART_STRINGS = {
  title: 'تاريخ السعر',
  rangeLabel: 'مدة الرسم',
  allRange: 'الكل',
  today: 'اليوم',
  readout: (price: string, date: string): string => `${price}، ${date}`,

  lowestGuide: (amount: string): string => `الأدنى ${amount}`,
  highestGuide: (amount: string): string => `الأعلى ${amount}`,
  constantGuide: (amount: string): string => `ثابت عند ${amount}`,
  targetGuide: (amount: string): string => `هدفك ${amount}`,

  lowest: 'أدنى سعر',
  average: 'المتوسط',
  highest: 'أعلى سعر',
  wholeHistory: 'كل المدة',
  lastDays: (duration: string): string => `آخر ${duration}`,
  noAverage: '—',

  gapLegend: 'أيام لم يُسجَّل فيها سعر',
  savedCopy: (date: string): string => `نسخة محفوظة بتاريخ ${date}`,

  shortHistoryTitle: 'لا يوجد تاريخ كافٍ بعد',
  shortHistoryMessage: 'نسجّل السعر كل يوم، ويظهر الرسم حين يُسجَّل في يومين.',
  shortRangeTitle: 'لا يوجد تاريخ كافٍ لهذه المدة',
  lastRecorded: (readout: string): string => `آخر سعر مسجّل: ${readout}`,
  showAll: 'عرض التاريخ كله',
  errorTitle: 'تعذّر تحميل تاريخ السعر',
} as const;

/** Sentences for screen readers. */
export const CHART_SUMMARY_STRINGS = {
  period: (startDate: string, endDate: string): string =>
    `رسم تاريخ السعر من ${startDate} إلى ${endDate}.`,
  recordedDays: (count: string): string => `الأيام المسجّلة: ${count}.`,
  change: (firstPrice: string, lastPrice: string): string =>
    `بدأ السعر عند ${firstPrice} وانتهى عند ${lastPrice}.`,
  unchanged: (price: string): string => `بقي السعر عند ${price}.`,
  target: (price: string): string => `سعرك المستهدف ${price}.`,
} as const;
