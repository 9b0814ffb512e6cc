import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { loadNotes, noteInUnits, type FieldNote } from '@/core/notes/fieldNotes';
import { useData } from './useData';
import { useSettings } from './useSettings';

export function useNotes(): UseQueryResult<FieldNote[]> {
  const { units } = useSettings();
  const select = useCallback((notes: FieldNote[]) => notes.map((note) => noteInUnits(note, units)), [units]);
  const data = useData();
  return useQuery({ queryKey: ['notes'], queryFn: () => loadNotes(data), select });
}
