import type { Command } from 'commander';
import type { DataSource } from '@/core/base/dataSource';
import { countOf, formatDate, formatFrequency, formatLevel, formatRanges } from '@/core/base/format';
import type { Doubt } from '@/core/scans/reading';
import type { ScanSummary } from '@/core/scans/summariseScan';
import type { PickedTrace } from '@/core/scans/toScanFiles';
import { channelRangeKhz } from '@/core/regions/channels';
import { print, table, writeOutput, type OutputOptions } from '../output';

interface ScanOptions extends OutputOptions {
  workbench?: string;
  wsm?: string;
}

const DOUBTS: Record<Doubt, string> = {
  faint: 'unsure: a little over the floor',
  partial: 'unsure: only partly measured',
  coarse: 'unsure: too coarse or rough',
  noFloor: 'unsure: no noise to compare it with',
};

function describe(scan: ScanSummary): string {
  const level = (value: number): string => formatLevel(value, scan.calibrated ? 'dBm' : 'dB');
  const channels = scan.channels.flatMap(({ channel, medianDbm, state, doubt }) =>
    medianDbm === null
      ? []
      : [
          [
            channel,
            formatRanges([channelRangeKhz(channel)]),
            level(medianDbm),
            doubt ? DOUBTS[doubt] : state,
          ],
        ],
  );
  const carriers = scan.carriers.map(({ frequencyKhz, widthKhz, levelDbm }) => [
    `${formatFrequency(frequencyKhz)} MHz`,
    `${widthKhz} kHz`,
    level(levelDbm),
  ]);
  const overview = [
    ...scan.sources.flatMap(({ name, scannedAt, format, note, problem }) => [
      `${name}: ${format}, ${formatDate(scannedAt)}. ${note}.`,
      problem,
    ]),
    `${countOf(scan.points, 'point')}, ${scan.lowMHz.toFixed(3)} to ${scan.highMHz.toFixed(3)} MHz`,
    `Peak ${level(scan.peakDbm)} at ${scan.peakMHz.toFixed(3)} MHz`,
    scan.floorDbm !== null && `Noise floor ${level(scan.floorDbm)}`,
    !scan.calibrated && 'Uncalibrated: levels are only relative to each other',
  ];
  return [
    overview.filter(Boolean).join('\n'),
    ...(channels.length > 0
      ? [`${table(['Channel', 'Range', 'Median', 'State'], channels)}\nChannels not listed are unmeasured.`]
      : []),
    ...(carriers.length > 0 ? [table(['Narrow carrier', 'Width', 'Level'], carriers)] : []),
  ].join('\n\n');
}

async function writeExports(
  traces: PickedTrace[],
  now: string,
  { workbench, wsm }: ScanOptions,
): Promise<void> {
  const { toScanFiles } = await import('@/core/scans/toScanFiles');
  const { mergedTrace } = await import('@/core/scans/mergedTrace');
  const { workbenchScanCsv, wsmScanCsv } = await import('@/core/scans/exportScan');
  const trace = mergedTrace(toScanFiles(traces, now).scans);
  if (workbench) await writeOutput(workbench, workbenchScanCsv(trace));
  if (wsm) await writeOutput(wsm, wsmScanCsv(trace));
}

export function addScanCommand(program: Command, _data: DataSource): void {
  program
    .command('scan')
    .description('read spectrum scans of one site, and judge each TV channel')
    .argument('<file...>', 'scan files, in any supported format; - for standard input')
    .option('--workbench <file>', 'write the merged scan as Wireless Workbench CSV')
    .option('--wsm <file>', 'write the merged scan as Sennheiser WSM CSV')
    .action(async (paths: string[], options: ScanOptions) => {
      const { readScanFiles } = await import('../readScanFiles');
      const { summariseScan } = await import('@/core/scans/summariseScan');
      const now = new Date().toISOString();
      const traces = await readScanFiles(paths, now);
      if (options.workbench || options.wsm) await writeExports(traces, now, options);
      const summary = summariseScan(traces, now);
      print(options, summary, () => describe(summary));
    });
}
