import { writeFile } from 'node:fs/promises';
import type { Command } from 'commander';
import type { DataSource } from '@/core/base/dataSource';
import { countOf, formatFrequency, formatLevel, formatRanges } from '@/core/base/format';
import type { ScanSummary } from '@/core/scans/summariseScan';
import type { Trace } from '@/core/scans/trace';
import { channelRangeKhz } from '@/core/regions/channels';
import { print, table, type OutputOptions } from '../output';

interface ScanOptions extends OutputOptions {
  workbench?: string;
  wsm?: string;
}

function describe(scan: ScanSummary): string {
  const level = (value: number): string => formatLevel(value, scan.calibrated ? 'dBm' : 'dB');
  const channels = scan.channels.flatMap(({ channel, medianDbm, state }) =>
    medianDbm === null ? [] : [[channel, formatRanges([channelRangeKhz(channel)]), level(medianDbm), state]],
  );
  const carriers = scan.carriers.map(({ frequencyKhz, widthKhz, levelDbm }) => [
    `${formatFrequency(frequencyKhz)} MHz`,
    `${widthKhz} kHz`,
    level(levelDbm),
  ]);
  const overview = [
    ...scan.sources.map(({ name, format, note }) => `${name}: ${format}. ${note}.`),
    `${countOf(scan.points, 'point')}, ${scan.lowMHz.toFixed(3)} to ${scan.highMHz.toFixed(3)} MHz`,
    `Peak ${level(scan.peakDbm)} at ${scan.peakMHz.toFixed(3)} MHz`,
    scan.floorDbm !== null && `Noise floor ${level(scan.floorDbm)}`,
    !scan.calibrated && 'Uncalibrated: levels are only relative to each other',
  ];
  return [
    overview.filter(Boolean).join('\n'),
    channels.length > 0
      ? `${table(['Channel', 'Range', 'Median', 'State'], channels)}\nChannels not listed are unmeasured.`
      : 'It measures no TV channel from 7 to 51.',
    ...(carriers.length > 0 ? [table(['Narrow carrier', 'Width', 'Level'], carriers)] : []),
  ].join('\n\n');
}

async function writeExports(traces: Trace[], { workbench, wsm }: ScanOptions): Promise<void> {
  const { attachScan } = await import('@/core/scans/attachScan');
  const { workbenchScanCsv, wsmScanCsv } = await import('@/core/scans/exportScan');
  const scan = attachScan(traces);
  if (workbench) await writeFile(workbench, workbenchScanCsv(scan));
  if (wsm) await writeFile(wsm, wsmScanCsv(scan, new Date()));
}

export function addScanCommand(program: Command, _data: DataSource): void {
  program
    .command('scan')
    .description('read spectrum scans of one site, and judge each TV channel')
    .argument('<file...>', 'scan files, in any supported format')
    .option('--workbench <file>', 'write the merged scan as Wireless Workbench CSV')
    .option('--wsm <file>', 'write the merged scan as Sennheiser WSM CSV')
    .action(async (paths: string[], options: ScanOptions) => {
      const { readScanFiles } = await import('../readScanFiles');
      const { summariseScan } = await import('@/core/scans/summariseScan');
      const traces = await readScanFiles(paths);
      if (options.workbench || options.wsm) await writeExports(traces, options);
      const summary = summariseScan(traces);
      print(options, summary, () => describe(summary));
    });
}
