import { type PluralForms } from './pluralForms';

export const PRODUCT_STRINGS = {
  discount: (percent: string): string => `خصم ${percent}`,
  previousPrice: (price: string): string => `بدلًا من ${price}`,
  lowestPrice: 'أقل سعر',
  unchangedLowestPrice: 'أقل سعر، لم يتغيّر',
  outOfStock: 'نفدت الكمية',
  updated: (timeAgo: string): string => `آخر تحديث ${timeAgo}`,
  outOfStockPrice: (date: string): string => `هذا آخر سعر سجّلناه وهو متوفر، في ${date}.`,
  outOfStockUndatedPrice: 'غير متوفر في المتجر الآن، وقد يتغيّر سعره عند عودته.',
  expandTitle: 'عرض الاسم كاملًا',
  collapseTitle: 'عرض أقل',
  imagePosition: (position: string, count: string): string => `صورة ${position} من ${count}`,
  buy: (storeName: string): string => `اشترِ من ${storeName}`,
  affiliateNote: 'قد يكون هذا رابطًا بعمولة، ولا يغيّر السعر عليك.',
  buyFailed: 'تعذّر فتح صفحة المتجر',
  unavailableTitle: 'هذا العرض لم يعد متاحًا',
  unavailableMessage: 'لم يعد المتجر يعرض هذا المنتج. قد تجد بديلًا له في عروض اليوم.',
  browseDeals: 'تصفّح العروض',
} as const;

export const DISCOUNT_STATUS_LABELS = {
  genuine: 'خصم حقيقي',
  overstated: 'خصم مبالغ فيه',
  no_reduction: 'لا خصم فعلي',
  unverified: 'قيد التحقق',
} as const;

const REFERENCE_PRICE = 'أدنى سعر في الثلاثين يومًا التي سبقت الخصم';

export const EVIDENCE_STRINGS = {
  genuine: (saving: string, referencePrice: string): string =>
    `أقل بـ\u00A0${saving} من ${REFERENCE_PRICE}، وكان ${referencePrice}.`,
  overstated: (referencePrice: string, realPercent: string, advertisedPercent: string): string =>
    `${REFERENCE_PRICE} كان ${referencePrice}، فالخصم الفعلي ${realPercent} لا ${advertisedPercent}.`,
  noSaving: (referencePrice: string): string =>
    `${REFERENCE_PRICE} كان ${referencePrice}، فلا توفير يُذكر في السعر الحالي.`,
  neverRecorded: (previousPrice: string, highestPrice: string): string =>
    `السعر السابق المعلن ${previousPrice}، وأعلى سعر سجّلناه لهذا المنتج ${highestPrice}.`,
  noRecentDrop: (previousPrice: string): string =>
    `السعر السابق المعلن ${previousPrice}، لكننا لم نسجّل في آخر ثلاثين يومًا انخفاضًا ما زال قائمًا.`,
  shortHistory: (previousPrice: string): string =>
    `سجلّ هذا المنتج لا يكفي بعد لتأكيد سعره السابق المعلن، وهو ${previousPrice}.`,
  shortHistoryBeforeDrop: (dropDate: string): string =>
    `انخفض السعر في ${dropDate}، وما سجّلناه قبل ذلك أقل من أسبوع، فلا يكفي للحكم على الخصم.`,
} as const;

export const LOWEST_PRICE_STRINGS = {
  trackedSince: (date: string): string => `نتابع سعره منذ ${date}`,
  lowestTitle: 'أقل سعر سجّلناه',
  lowestMessage: (highestPrice: string): string =>
    `لم نسجّل لهذا المنتج سعرًا أقل من سعره الحالي، وقد بلغ أعلاه ${highestPrice}.`,
  unchangedTitle: 'السعر لم يتغيّر',
  unchangedMessage: 'لم يتغيّر السعر منذ بدأنا متابعته، فهو أقل سعر سجّلناه وأعلاه معًا.',
  tooEarlyTitle: 'من المبكر الحكم على السعر',
  tooEarlyMessage: (requiredDays: string): string =>
    `تظهر شارة «أقل سعر» بعد أن نسجّل السعر ${requiredDays}.`,
  recordedDays: (dayCount: string): string => `في سجلّه حتى الآن ${dayCount}.`,
  aboveTitle: (difference: string): string => `يزيد على أقل سعر بـ\u00A0${difference}`,
  aboveMessage: (lowestPrice: string): string => `أقل سعر سجّلناه له ${lowestPrice}.`,
  aboveDatedMessage: (lowestPrice: string, date: string): string =>
    `أقل سعر سجّلناه له ${lowestPrice}، في ${date}.`,
} as const;

export const RECORDED_DAY_FORMS: PluralForms = {
  one: 'يوم واحد',
  two: 'يومان',
  few: '# أيام',
  many: '# يومًا',
  other: '# يوم',
};
