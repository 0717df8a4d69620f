/** Days count from today; a coupon lasts through its last day, and forever when that is null. */
type DemoCoupon = [
  storeId: string,
  code: string,
  firstDay: number,
  lastDay: number | null,
  descriptionAr: string,
];

export const DEMO_COUPONS: DemoCoupon[] = [
  ['madar', 'SOUND15', -1, 1, 'خصم 15% على السماعات، بحد أقصى 75 ر.س'],
  ['madar', 'MADAR50', -9, 12, 'خصم 50 ر.س على الطلبات فوق 500 ر.س'],
  ['sufra', 'SUFRA100', -2, 20, 'شحن مجاني للطلبات فوق 100 ر.س'],
  ['sufra', 'COOK20', -12, 2, 'خصم 20% على القدور والمقالي'],
  ['maydan', 'RUN30', -3, null, 'خصم 30 ر.س على أول طلب'],
  ['sighar', 'PLAY25', -6, 0, 'خصم 25% على الألعاب التعليمية'],
  ['sighar', 'BABY10', -20, 45, 'خصم 10% على مستلزمات الرضّع'],
  ['tiqniya', 'TECH200', -4, 6, 'خصم 200 ر.س على أجهزة اللابتوب والتابلت فوق 2500 ر.س'],
  ['lama', 'LAMA20', 0, 9, 'خصم 20% على الفساتين والجلابيات، ويشمل القطع المخفّضة'],
  ['khuzama', 'OUD15', -5, 4, 'خصم 15% على العود والعطور الشرقية'],
  ['waha', 'WAHA10', -30, null, 'خصم 10% للعملاء الجدد، بحد أقصى 50 ر.س'],
  ['waha', 'HOME150', -7, 27, 'خصم 150 ر.س على الأثاث، مع توصيل وتركيب مجانيين'],
  // Neither is valid today, so the app shows neither.
  ['lama', 'LAST40', -15, -2, 'خصم 40% على تشكيلة الموسم الماضي'],
  ['tiqniya', 'SOON12', 3, 10, 'خصم 12% على ملحقات الجوال'],
];
