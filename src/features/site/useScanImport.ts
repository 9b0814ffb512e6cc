import { useState } from 'react';
import { checkScanSize } from '@/core/scans/limits';
import type { PickedTrace } from '@/core/scans/toScanFiles';
import { checkScanCount, withScans } from '@/core/survey/survey';
import { pickFiles } from '@/services/files';
import type { PickedFile } from '@/services/fileTypes';
import { notify } from '@/ui/toast';
import { messageOf } from '@/core/base/errors';
import { withDraft } from '@/state/unfinished';
import { useChangeVenue } from '@/state/useVenue';
import { useSteps } from '@/state/useSteps';

type ScanSource = Omit<PickedFile, 'bytes'> & { bytes(): Promise<Uint8Array | string> };

export interface ScanImport {
  /** The file being read, and the share of it done. */
  reading: { name: string; done: number } | null;
  /** Why nothing was imported. */
  problem: string | null;
  /** Names the files of another band, when the rest were imported. */
  leftOut: string | null;
  /** Attaches the files, or none if one can't be read. Resolves to whether it did. */
  start(files: ScanSource[]): Promise<boolean>;
  /** Likewise, for files that the user picks. */
  pick(): Promise<boolean>;
  cancel(): void;
}

export function useScanImport(venueId: string): ScanImport {
  const changeVenue = useChangeVenue();
  const { progress, run, cancel } = useSteps();
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const [leftOut, setLeftOut] = useState<string | null>(null);

  async function attach(files: ScanSource[]): Promise<boolean> {
    checkScanCount(files.length);
    for (const file of files) checkScanSize(file.size, file.name);
    const { readScan, toScanFiles } = await import('./scanTools');
    const traces: PickedTrace[] = [];
    for (const file of files) {
      setName(file.name);
      const trace = await run(readScan(await file.bytes(), file.name));
      if (!trace) return false;
      traces.push({ ...trace, modifiedAt: file.modifiedAt });
    }
    const read = toScanFiles(traces, new Date().toISOString());
    let isNew = false;
    const store = (): Promise<void> =>
      changeVenue(venueId, (venue) => {
        const survey = withScans(venue.survey, read.scans);
        isNew = survey.scans.length > venue.survey.scans.length;
        return { survey };
      });
    await read.scans.reduce(
      (write, scan) => () => withDraft({ kind: 'scan', venueId, scan }, write),
      store,
    )();
    setLeftOut(read.leftOut);
    notify(isNew ? 'Scan attached' : 'That scan is already here');
    return true;
  }

  async function start(files: ScanSource[]): Promise<boolean> {
    if (files.length === 0) return false;
    setProblem(null);
    setLeftOut(null);
    return attach(files).catch((error: unknown) => {
      setProblem(messageOf(error));
      return false;
    });
  }

  async function pick(): Promise<boolean> {
    // The readers load while the user looks for the file. If they fail to, `attach` says so.
    import('./scanTools').catch(() => undefined);
    return start(await pickFiles(true));
  }

  return {
    reading: progress === null ? null : { name, done: progress },
    problem,
    leftOut,
    start,
    pick,
    cancel,
  };
}
