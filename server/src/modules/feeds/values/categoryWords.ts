import type { CategoryId } from '../../catalog/categories.js';

/**
 * The words by which stores name each category. Where one name holds words of several categories,
 * as "kitchen appliances" does, the earlier category wins. English plurals and the Arabic article
 * need no entry.
 */
export const CATEGORY_WORDS: [CategoryId, string][] = [
  [
    'kids',
    `kid, child, children, baby, babies, toddler, infant, toy, boy, girl, diaper, stroller,
     أطفال, طفل, رضع, مواليد, بيبي, حفاضات, أولاد, بناتي, ولادي, دمى, ألعاب تعليمية`,
  ],
  [
    'mobile_phones',
    `mobile, phone, smartphone, cellphone, iphone,
     جوال, جوالات, موبايل, موبايلات, هاتف, هواتف, آيفون`,
  ],
  [
    'kitchen',
    `kitchen, kitchenware, cookware, bakeware, tableware, dinnerware, drinkware, cutlery, dining,
     cooking, blender, fryer, kettle, oven, microwave, refrigerator, coffee maker, coffee machine,
     مطبخ, مطابخ, طبخ, طهي, أواني, مائدة, قدور, خلاطات, قلايات, غلايات, أفران, ثلاجات`,
  ],
  [
    'sports',
    `sport, sporting, sportswear, activewear, fitness, gym, exercise, camping, cycling, bicycle,
     yoga, football, رياضة, رياضات, رياضي, رياضية, لياقة, تمارين, تخييم, دراجات`,
  ],
  [
    'beauty',
    `beauty, health, perfume, fragrance, cosmetic, makeup, make up, skin, skincare, hair, haircare,
     personal care, grooming, shaving,
     جمال, تجميل, عناية, صحة, عطر, عطور, عطورات, بخور, مكياج, بشرة, شعر, حلاقة`,
  ],
  [
    'electronics',
    `electronic, computer, laptop, tablet, tv, television, camera, audio, headphone, earbud,
     speaker, monitor, printer, gaming, video game, console, smartwatch, smart watch, wearable,
     إلكترونيات, إلكترونية, كمبيوتر, حاسوب, حاسب, حواسيب, لابتوب, لابتوبات, لاب توب, تابلت, لوحية,
     تلفزيون, تلفزيونات, شاشات, كاميرا, كاميرات, سماعات, صوتيات, طابعات, ألعاب فيديو, ساعات ذكية`,
  ],
  [
    'fashion',
    `fashion, apparel, clothing, clothes, dress, shirt, jeans, jacket, abaya, shoe, footwear,
     sneaker, bag, handbag, luggage, wallet, watch, jewelry, jewellery, sunglasses, eyewear,
     أزياء, موضة, ملابس, فساتين, عبايات, قمصان, أحذية, حقائب, شنط, ساعات, مجوهرات, نظارات`,
  ],
  [
    'home',
    `home, household, furniture, decor, bedding, bedroom, bath, bathroom, garden, lighting, rug,
     curtain, cleaning, appliance,
     منزل, منزلية, بيت, أثاث, ديكور, ديكورات, مفروشات, مفارش, حمام, حديقة, إضاءة, سجاد, ستائر, تنظيف`,
  ],
  // Last, because video games and sports use the word too.
  ['kids', 'ألعاب'],
];
