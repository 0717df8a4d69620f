import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CategoryList } from '@/lib/api/types';
import { fetchCategories } from '@/services/catalogApi';

import { useServices } from './useServices';

export function useCategories(): UseQueryResult<CategoryList> {
  const { api, persister } = useServices();
  return useQuery({ queryKey: ['categories'], queryFn: () => fetchCategories(api), persister });
}
