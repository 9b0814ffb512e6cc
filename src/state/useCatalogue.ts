import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadCatalogue, type CatalogBlock } from '@/core/gear/catalogue';
import { bundledData } from '@/services/bundledData';

export function useCatalogue(): UseQueryResult<CatalogBlock[]> {
  return useQuery({ queryKey: ['catalogue'], queryFn: () => loadCatalogue(bundledData) });
}
