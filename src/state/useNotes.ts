import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { loadNotes, noteInUnits, type FieldNote } from '@/core/notes/fieldNotes';
import { bundledData } from '@/services/bundledData';
import { useSettings } from './useSettings';

export function useNotes(): UseQueryResult<FieldNote[]> {
  const { units } = useSettings();
  const select = useCallback((notes: FieldNote[]) => notes.map((note) => noteInUnits(note, units)), [units]);
  return useQuery({ queryKey: ['notes'], queryFn: () => loadNotes(bundledData), select });
}
