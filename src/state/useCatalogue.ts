import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadCatalogue, type CatalogBlock } from '@/core/gear/catalogue';
import { useData } from './useData';

export function useCatalogue(): UseQueryResult<CatalogBlock[]> {
  const data = useData();
  return useQuery({ queryKey: ['catalogue'], queryFn: () => loadCatalogue(data) });
}
