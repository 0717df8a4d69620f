import { CATEGORY_IDS, type CategoryId } from '../../../src/modules/catalog/categories.js';

export interface DemoStore {
  id: string;
  name: string;
  isAffiliate: boolean;
  categoryIds: readonly CategoryId[];
}

export const DEMO_STORES: DemoStore[] = [
  {
    id: 'madar',
    name: 'متجر المدار',
    isAffiliate: true,
    categoryIds: ['electronics', 'mobile_phones', 'kitchen', 'kids', 'sports'],
  },
  { id: 'sufra', name: 'بيت السفرة', isAffiliate: true, categoryIds: ['kitchen', 'home'] },
  {
    id: 'maydan',
    name: 'ميدان الرياضة',
    isAffiliate: false,
    categoryIds: ['sports'],
  },
  { id: 'sighar', name: 'عالم الصغار', isAffiliate: true, categoryIds: ['kids'] },
  {
    id: 'tiqniya',
    name: 'ركن التقنية',
    isAffiliate: false,
    categoryIds: ['electronics', 'mobile_phones'],
  },
  { id: 'lama', name: 'خزانة لمى', isAffiliate: true, categoryIds: ['fashion', 'beauty'] },
  {
    id: 'khuzama',
    name: 'دار الخزامى',
    isAffiliate: false,
    categoryIds: ['fashion', 'beauty', 'home'],
  },
  { id: 'waha', name: 'سوق الواحة', isAffiliate: true, categoryIds: CATEGORY_IDS },
];
