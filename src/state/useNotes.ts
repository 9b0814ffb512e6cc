import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadNotes, type FieldNote } from '@/core/notes/fieldNotes';
import { bundledData } from '@/services/bundledData';

export function useNotes(): UseQueryResult<FieldNote[]> {
  return useQuery({ queryKey: ['notes'], queryFn: () => loadNotes(bundledData) });
}
