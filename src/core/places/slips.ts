import type { DataSource } from '../base/dataSource';
import { MID_NAME_MARK } from './entry';
import { nameShardOf, readLines } from './shards';

/** Shorter text is one letter away from too many names. */
const MIN_LENGTH = 4;

/** Whether one letter is wrong, missing or extra, or two neighbours are swapped. */
function isOneSlip(typed: string, key: string): boolean {
  let same = 0;
  while (same < typed.length && typed[same] === key[same]) same++;
  if (typed.length > key.length) return typed.slice(same + 1) === key.slice(same);
  if (typed.length < key.length) return typed.slice(same) === key.slice(same + 1);
  const swapped = typed[same] === key[same + 1] && typed[same + 1] === key[same];
  const after = same + (swapped ? 2 : 1);
  return same < typed.length && typed.slice(after) === key.slice(after);
}

function slipsContaining(lines: string, needle: string, typed: string): string[] {
  const keys: string[] = [];
  for (let at = lines.indexOf(needle); at >= 0; at = lines.indexOf(needle, at + 1)) {
    const start = lines.lastIndexOf('\n', at) + 1;
    const end = lines.indexOf('|', start);
    if (Math.abs(end - start - typed.length) > 1) continue;
    const key = lines.slice(start, end);
    if (isOneSlip(typed, key) && !key.endsWith(MID_NAME_MARK)) keys.push(key);
  }
  return keys;
}

/**
 * The keys one slip away. A slip leaves the head or the tail of a word whole, so only lines with one of those
 * are compared. A wrong first letter could lead to any shard, and is mended only for the best-known places.
 */
export async function keysOneSlipFrom(data: DataSource, typed: string): Promise<string[]> {
  if (typed.length < MIN_LENGTH || /\d/.test(typed)) return [];
  const [shard, bestKnown] = await Promise.all([
    readLines(data, nameShardOf(typed)),
    readLines(data, 'best-known'),
  ]);
  const middle = Math.floor(typed.length / 2);
  const keys = [
    ...slipsContaining(shard, `\n${typed.slice(0, middle)}`, typed),
    ...slipsContaining(shard, `${typed.slice(middle + 1)}|`, typed),
    ...slipsContaining(bestKnown, `${typed.slice(2)}|`, typed),
  ];
  return [...new Set(keys)];
}
