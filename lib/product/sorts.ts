import { type DealSort } from '@/lib/api/types';

/** In the order of the sort sheet. */
export const DEAL_SORTS: readonly DealSort[] = ['newest', 'discount', 'price_asc', 'price_desc'];
