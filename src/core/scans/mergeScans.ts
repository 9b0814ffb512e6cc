// What a venue's files say together: those of one day merge, and a later day replaces an earlier one.
import { channelAt } from '../regions/channels';
import { distinctCarriers } from './carriers';
import { judgeFile, type JudgedFile } from './judgeFile';
import { byDay, readingsOf, readingsOfDay, weightiest, type FileReading } from './mergeDay';
import { isDecided, type Carrier, type ChannelReading, type Doubt } from './reading';
import type { ScanFile } from './scanFile';

export interface MergedScans {
  /** The reading that stands, for each channel with any level. */
  channels: Map<number, FileReading>;
  carriers: Carrier[];
  /** By id, why a file clears no channel, unless that is because all are occupied. */
  problems: Map<string, Doubt>;
  /** Whether a file's levels in a channel still count. */
  stands(file: JudgedFile, channel: number): boolean;
}

/** It shows that something may be there. That ends an earlier clear, but is no reason to end an earlier busy. */
export const endsClear = ({ state }: ChannelReading): boolean => state === 'faint' || state === 'noFloor';

function replaces(later: ChannelReading, earlier: ChannelReading | undefined): boolean {
  if (!earlier || isDecided(later)) return true;
  return earlier.state !== 'occupied' && endsClear(later);
}

function problemOf(rows: readonly ChannelReading[]): Doubt | undefined {
  const has = (state: ChannelReading['state']): boolean => rows.some((row) => row.state === state);
  if (has('clear')) return undefined;
  if (has('noFloor')) return 'noFloor';
  if (has('coarse')) return 'coarse';
  if (has('occupied')) return undefined;
  return has('faint') ? 'faint' : 'partial';
}

/** A doubted file clears nothing and replaces nothing, but what it plainly heard is there. */
export function mergeScans(scans: readonly ScanFile[], doubtedIds: readonly string[] = []): MergedScans {
  const files = scans.map(judgeFile);
  const isDoubted = ({ scan }: JudgedFile): boolean => doubtedIds.includes(scan.id);
  const channels = new Map<number, FileReading>();
  const problems = new Map<string, Doubt>();
  const replaced = new Map<number, JudgedFile[]>();
  let earlierFiles: JudgedFile[] = [];
  for (const day of byDay(files)) {
    const trusted = day.filter((file) => !isDoubted(file));
    const rows = readingsOfDay(trusted);
    for (const row of weightiest(rows)) {
      if (replaces(row, channels.get(row.channel))) channels.set(row.channel, row);
      if (isDecided(row)) replaced.set(row.channel, earlierFiles);
    }
    for (const row of day.filter(isDoubted).flatMap(readingsOf)) {
      const standing = channels.get(row.channel)?.state;
      if (row.state === 'occupied' && (row.television || standing !== 'clear'))
        channels.set(row.channel, row);
    }
    for (const file of trusted) {
      const problem = problemOf(rows.filter((row) => row.file === file));
      if (problem) problems.set(file.scan.id, problem);
    }
    earlierFiles = [...earlierFiles, ...day];
  }

  const stands: MergedScans['stands'] = (file, channel) => !replaced.get(channel)?.includes(file);
  const carriers = files.flatMap((file) =>
    file.carriers.filter(({ frequencyKhz }) => {
      const channel = channelAt(frequencyKhz);
      return channel !== undefined && stands(file, channel) && channels.get(channel)?.state !== 'occupied';
    }),
  );
  return { channels, carriers: distinctCarriers(carriers), problems, stands };
}
