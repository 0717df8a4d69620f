import { describe, expect, it } from 'vitest';

import { findCategoryByWords, findTaxonomyCategory } from './category.js';

describe('findTaxonomyCategory', () => {
  it.each([
    ['267', 'mobile_phones'],
    ['2271', 'fashion'],
    ['505666', 'kitchen'],
    ['638 - Home & Garden > Kitchen & Dining', 'kitchen'],
    ['Home & Garden > Decor', 'home'],
    ['home &amp; garden>kitchen &amp; dining>Tableware', 'kitchen'],
    ['Apparel & Accessories > Clothing > Activewear', 'sports'],
    ['1', null],
    ['Hardware > Tools', null],
  ])('maps %j to %s', (text, expected) => {
    expect(findTaxonomyCategory(text)).toBe(expected);
  });
});

describe('findCategoryByWords', () => {
  it.each([
    ['Perfumes', 'beauty'],
    ['Watches', 'fashion'],
    ['Smart Watches', 'electronics'],
    ['Headphones', 'electronics'],
    ['Kitchen Appliances', 'kitchen'],
    ['Home > Women > Dresses', 'fashion'],
    ['الجوالات وملحقاتها', 'mobile_phones'],
    ['الكترونيات', 'electronics'],
    ['ألعاب الفيديو', 'electronics'],
    ['الألعاب', 'kids'],
    ['الأطفال > أحذية', 'kids'],
    ['267', null],
    ['كتب', null],
  ])('maps %j to %s', (text, expected) => {
    expect(findCategoryByWords(text)).toBe(expected);
  });
});
