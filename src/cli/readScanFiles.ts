import { checkScanSize } from '@/core/scans/limits';
import { readScan } from '@/core/scans/readScan';
import { datedTogether, type PickedTrace } from '@/core/scans/toScanFiles';
import { finish } from '@/core/base/steps';
import { readInput } from './readInput';

export async function readScanFiles(paths: string[], now: string): Promise<PickedTrace[]> {
  const traces: PickedTrace[] = [];
  for (const path of paths) {
    const { bytes, name, modifiedAt } = await readInput(path, checkScanSize);
    traces.push({ ...finish(readScan(bytes, name)), modifiedAt });
  }
  return datedTogether(traces, now);
}
