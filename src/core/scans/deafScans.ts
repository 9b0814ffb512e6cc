// A scan made with the antenna off reads clear everywhere. Only the stations that it should have seen give it away.
import { judgeFile, type JudgedFile } from './judgeFile';
import { byDay, readingsOfDay } from './mergeDay';
import { MIN_FLAT_CHANNELS } from './noiseFloor';
import type { ChannelReading } from './reading';
import type { ScanFile } from './scanFile';

interface Heard {
  television: number[];
  clear: number[];
}

function heardIn(rows: readonly ChannelReading[]): Heard {
  const where = (has: (row: ChannelReading) => boolean): number[] =>
    rows.filter(has).map((row) => row.channel);
  const flat = where((row) => row.state === 'noFloor');
  return {
    television: where((row) => row.television),
    clear: [...where((row) => row.state === 'clear'), ...(flat.length >= MIN_FLAT_CHANNELS ? flat : [])],
  };
}

/** The unconfirmed files that read a strong channel as clear, and saw television on none. */
export function deafScanIds(scans: readonly ScanFile[], strongChannels: readonly number[]): string[] {
  const hasStrong = (channels: number[]): boolean => channels.some((each) => strongChannels.includes(each));
  const isDeaf = ({ clear, television }: Heard): boolean => hasStrong(clear) && !hasStrong(television);
  const isDeafAlone = ({ scan, channels }: JudgedFile): boolean =>
    [heardIn(channels), ...(scan.mergedFrom?.files ?? [])].some(isDeaf);
  return byDay(scans.map(judgeFile))
    .flatMap((files) => {
      // Pieces too narrow to clear anything alone may still do so together.
      const together = readingsOfDay(files.filter((file) => !isDeafAlone(file)));
      const { television } = heardIn(together);
      return files.filter(
        (file) =>
          isDeafAlone(file) ||
          isDeaf({ ...heardIn(together.filter((row) => row.file === file)), television }),
      );
    })
    .flatMap(({ scan }) => (scan.confirmed ? [] : scan.id));
}
