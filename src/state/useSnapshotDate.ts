import { useQuery } from '@tanstack/react-query';
import { readSnapshotDate } from '@/core/stations/lookup';
import { useData } from './useData';

/** The date of the FCC data in this build. */
export function useSnapshotDate(): string | undefined {
  const data = useData();
  return useQuery({ queryKey: ['snapshot'], queryFn: () => readSnapshotDate(data) }).data;
}
