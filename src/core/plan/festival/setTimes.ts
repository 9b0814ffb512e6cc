// Set times as people type them. A wrong guess would put two acts on one frequency at once, so none is made.
import { InputError } from '../../base/errors';
import type { Act } from '../show';

export type SetTime = NonNullable<Act['set']>;

export const HOUR = 60;
const HALF_DAY = 12 * HOUR;
const DAY = 24 * HOUR;
/** As on a running order, a set that starts before this is the end of its day and not the beginning. */
const DAWN = 5 * HOUR;
const MAX_DAYS = 31;

const HOW = 'Enter a start and an end, such as 19:30–20:15 or 7:30–8:15pm';
const NAMED_TIMES: Record<string, string | undefined> = { noon: '12pm', midnight: '12am' };

interface Clock {
  minute: number;
  /** `either` is 1 to 12 with nothing to say which half of the day. */
  style: '12-hour' | '24-hour' | 'either';
}

function readClock(text: string): Clock {
  const [, hours, minutes = '0', half] =
    /^(\d{1,2})(?:[:.h]?([0-5]\d)|h)? ?(?:([ap])\.?(?:m\.?)?)?$/.exec(text) ?? [];
  const hour = Number(hours);
  if (!hours || (half ? hour < 1 || hour > 12 : hour * HOUR >= DAY + DAWN)) throw new InputError(HOW);
  const minute = hour * HOUR + Number(minutes);
  if (half) return { minute: (minute % HALF_DAY) + (half === 'p' ? HALF_DAY : 0), style: '12-hour' };
  return { minute: minute % DAY, style: hour > 12 || hours.startsWith('0') ? '24-hour' : 'either' };
}

const wrapped = (minutes: number, period: number): number => ((minutes % period) + period) % period;

/** `19:30-20:15`, `7:30–8:15pm`, `11pm to 1am` or `Day 2 1930 2015`. Empty text is all day. Throws `InputError`. */
export function readSet(typed: string): SetTime | null {
  const text = typed
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/noon|midnight/g, (word) => NAMED_TIMES[word] ?? word)
    .trim();
  if (text === '' || text === 'all day') return null;
  const [dayWords = '', dayNumber = '1'] = /,? ?\bday ?(\d+)\b[,:]?/.exec(text) ?? [];
  const day = Number(dayNumber);
  if (day < 1 || day > MAX_DAYS) throw new InputError(`Enter a day from 1 to ${MAX_DAYS}`);
  const times = text
    .replace(dayWords, '')
    .trim()
    .split(/ ?(?:[-–—]+|to|until|till?) ?| (?=\d)/);
  if (times.length !== 2) throw new InputError(HOW);
  const [start, end] = times.map(readClock);
  if (start.style === 'either' && end.style === 'either') throw new InputError('Add am or pm');
  // One am or pm serves both times, as in 11–1pm. Beside a 24-hour end, 10:00 is in the morning.
  const followsEnd = start.style === 'either' && end.style === '12-hour';
  const length = wrapped(end.minute - start.minute, followsEnd || end.style === 'either' ? HALF_DAY : DAY);
  if (length === 0) throw new InputError('The set must end after it starts');
  const clockMinute = followsEnd ? end.minute - length : start.minute;
  const fromMinute = (day - 1) * DAY + DAWN + wrapped(clockMinute - DAWN, DAY);
  return { fromMinute, toMinute: fromMinute + length };
}

export function dayOf({ fromMinute }: SetTime): number {
  return 1 + Math.max(0, Math.floor((fromMinute - DAWN) / DAY));
}

export function formatClock(minute: number): string {
  const figures = [Math.floor(wrapped(minute, DAY) / HOUR), wrapped(minute, HOUR)];
  return figures.map((figure) => String(figure).padStart(2, '0')).join(':');
}

/** `19:30–20:15` or `Day 2, 19:30–20:15`, which `readSet` takes back. */
export function describeSet(set: SetTime | null): string {
  if (!set) return 'All day';
  const times = [set.fromMinute, set.toMinute].map(formatClock);
  const isUnclear = times.every((time) => readClock(time).style === 'either');
  const half = set.toMinute % DAY < HALF_DAY ? 'am' : 'pm';
  return `${dayOf(set) > 1 ? `Day ${dayOf(set)}, ` : ''}${times.join('–')}${isUnclear ? half : ''}`;
}

/** How typed text was understood: `Day 1, after midnight, 00:30–01:45 (1 h 15 min)`. */
export function spellOutSet(set: SetTime): string {
  const { fromMinute, toMinute } = set;
  const [hours, minutes] = [Math.floor((toMinute - fromMinute) / HOUR), (toMinute - fromMinute) % HOUR];
  const length = [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
  const night = fromMinute % DAY < DAWN ? 'after midnight, ' : '';
  return `Day ${dayOf(set)}, ${night}${formatClock(fromMinute)}–${formatClock(toMinute)} (${length})`;
}
