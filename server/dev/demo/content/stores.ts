import { CATEGORY_IDS, type CategoryId } from '../../../src/modules/catalog/categories.js';
import type { DiscountStatus } from '../../../src/modules/pricing/discount.js';

export interface DemoStore {
  id: string;
  name: string;
  isAffiliate: boolean;
  categoryIds: readonly CategoryId[];
  /** The status of the store's card on the first screen of a newly loaded catalog. */
  leadStatus: DiscountStatus;
}

export const DEMO_STORES: DemoStore[] = [
  {
    id: 'madar',
    leadStatus: 'genuine',
    name: 'متجر المدار',
    isAffiliate: true,
    categoryIds: ['electronics', 'mobile_phones', 'kitchen', 'kids', 'sports'],
  },
  {
    id: 'sufra',
    leadStatus: 'overstated',
    name: 'بيت السفرة',
    isAffiliate: true,
    categoryIds: ['kitchen', 'home'],
  },
  {
    id: 'maydan',
    leadStatus: 'genuine',
    name: 'ميدان الرياضة',
    isAffiliate: false,
    categoryIds: ['sports'],
  },
  {
    id: 'waha',
    leadStatus: 'no_reduction',
    name: 'سوق الواحة',
    isAffiliate: true,
    categoryIds: CATEGORY_IDS,
  },
  {
    id: 'sighar',
    leadStatus: 'genuine',
    name: 'عالم الصغار',
    isAffiliate: true,
    categoryIds: ['kids'],
  },
  {
    id: 'tiqniya',
    leadStatus: 'overstated',
    name: 'ركن التقنية',
    isAffiliate: false,
    categoryIds: ['electronics', 'mobile_phones'],
  },
  {
    id: 'lama',
    leadStatus: 'genuine',
    name: 'خزانة لمى',
    isAffiliate: true,
    categoryIds: ['fashion', 'beauty'],
  },
  {
    id: 'khuzama',
    leadStatus: 'no_reduction',
    name: 'دار الخزامى',
    isAffiliate: false,
    categoryIds: ['fashion', 'beauty', 'home'],
  },
];
