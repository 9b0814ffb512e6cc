import { useState } from 'react';
import { checkScanSize } from '@/core/scans/limits';
import type { Trace } from '@/core/scans/trace';
import type { PickedFile } from '@/services/fileTypes';
import { messageOf, notify } from '@/ui/toast';
import { useChangeJob } from '@/state/useJob';
import { useSteps } from '@/state/useSteps';

export type ScanSource = Omit<PickedFile, 'bytes'> & { bytes(): Promise<Uint8Array | string> };

export interface ScanImport {
  /** The file being read, and the share of it done. */
  reading: { name: string; done: number } | null;
  problem: string | null;
  /** Attaches all the files or none. Resolves to whether it did. */
  start(files: ScanSource[]): Promise<boolean>;
  cancel(): void;
}

export function useScanImport(advisoryId: string): ScanImport {
  const changeJob = useChangeJob(advisoryId);
  const { progress, run, cancel } = useSteps();
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  async function attach(files: ScanSource[]): Promise<boolean> {
    for (const file of files) checkScanSize(file.size, file.name);
    const { attachScan, readScan } = await import('./scanTools');
    const traces: Trace[] = [];
    for (const file of files) {
      setName(file.name);
      const trace = await run(readScan(await file.bytes(), file.name));
      if (!trace) return false;
      traces.push(trace);
    }
    await changeJob(({ survey }) => {
      const scan = attachScan(traces, survey.scan ?? undefined);
      return {
        survey: { ...survey, scan: { ...scan, importedAt: new Date().toISOString(), confirmed: false } },
      };
    });
    notify('Scan attached');
    return true;
  }

  async function start(files: ScanSource[]): Promise<boolean> {
    if (files.length === 0) return false;
    setProblem(null);
    return attach(files).catch((error: unknown) => {
      setProblem(messageOf(error));
      return false;
    });
  }

  return { reading: progress === null ? null : { name, done: progress }, problem, start, cancel };
}
