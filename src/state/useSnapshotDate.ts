import { useQuery } from '@tanstack/react-query';
import { readSnapshotDate } from '@/core/stations/lookup';
import { bundledData } from '@/services/bundledData';

/** The date of the FCC data in this build. */
export function useSnapshotDate(): string | undefined {
  return useQuery({ queryKey: ['snapshot'], queryFn: () => readSnapshotDate(bundledData) }).data;
}
