import { getStoreInitial } from './storeInitial';

test.each([
  ['متجر المدار', 'م'],
  ['بيت السفرة', 'س'],
  ['الواحة', 'و'],
  ['رواق', 'ر'],
  ['voltix store', 'V'],
])('the initial of "%s" is "%s"', (storeName, expected) => {
  expect(getStoreInitial(storeName)).toBe(expected);
});
