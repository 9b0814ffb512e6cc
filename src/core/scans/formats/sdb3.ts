// Wireless Workbench 7: a JSON header, `@Binary:`, then sweeps laid out as the header's schema says.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as z from 'zod';
import { NO_DATA_LEVEL } from './numbers';
import { PointList } from './pointList';
import { notAScan } from './problems';
import { highestOf, type RawScan } from './rawScan';
import { DBM, levelUnitIn } from './units';

export const SDB3_SIGNATURE = '//@ShureScan';
const BINARY_MARK = '@Binary:';
/** Workbench's own, and the one that some tinySA tools write. */
const SWEEP_MARKS = ['@Swp', '\xff\xff\xff\xff'];
const MAX_HEADER_BYTES = 100_000;
const VALUES_PER_STEP = 40_000;
const NO_LEVEL = -32768;

const rangeSchema = z
  .object({ StartFreq: z.number().nonnegative(), EndFreq: z.number(), StepFreq: z.number().positive() })
  .refine((range) => range.EndFreq >= range.StartFreq);
const headerSchema = z.object({
  AmplUnits: z.string(),
  FreqUnits: z.string(),
  BitWidth: z.literal(16),
  NoDataValue: z.number(),
  'Scale Factor': z.number().min(1),
  BinarySchema: z.array(
    z.union([
      z.object({ Bytes: z.int().positive() }),
      z.object({ Curve: z.object({ FreqRanges: z.array(rangeSchema) }) }),
    ]),
  ),
});
type Header = z.infer<typeof headerSchema>;

interface Segment {
  offset: number;
  count: number;
  start: number;
  step: number;
}

function hasMark(bytes: Uint8Array, offset: number, mark: string): boolean {
  return mark.split('').every((letter, index) => bytes[offset + index] === letter.charCodeAt(0));
}

function readHeader(bytes: Uint8Array): { header: Header; firstSweep: number } {
  const head = bytes.subarray(0, MAX_HEADER_BYTES);
  const end = head.findIndex(
    (byte, at) => byte === BINARY_MARK.charCodeAt(0) && hasMark(head, at, BINARY_MARK),
  );
  const text = legacyHookDecode(head.subarray(0, Math.max(0, end)));
  try {
    const header = headerSchema.parse(JSON.parse(text.slice(text.indexOf('{'))));
    return { header, firstSweep: end + BINARY_MARK.length };
  } catch {
    throw notAScan('its Workbench 7 header is damaged or of an unknown kind. Export it as CSV');
  }
}

function layOutSweep(header: Header): { segments: Segment[]; sweepBytes: number } {
  const segments: Segment[] = [];
  let offset = 0;
  for (const field of header.BinarySchema) {
    if ('Bytes' in field) offset += field.Bytes;
    else {
      for (const { StartFreq: start, EndFreq: end, StepFreq: step } of field.Curve.FreqRanges) {
        const count = Math.floor((end - start) / step + 1e-6) + 1;
        segments.push({ offset, count, start, step });
        offset += count * 2;
      }
    }
  }
  return { segments, sweepBytes: offset };
}

export function* readSdb3(bytes: Uint8Array): Generator<number, RawScan> {
  const { header, firstSweep } = readHeader(bytes);
  const { segments, sweepBytes } = layOutSweep(header);
  if (segments.length === 0 || firstSweep + sweepBytes > bytes.length)
    throw notAScan('it holds no whole sweep');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const held = segments.map(({ count }) => new Int16Array(count).fill(NO_LEVEL));
  const noData = header.NoDataValue;
  const startsSweep = (offset: number): boolean => SWEEP_MARKS.some((mark) => hasMark(bytes, offset, mark));
  let work = 0;
  let sweeps = 0;
  let at = firstSweep;
  for (; at + sweepBytes <= bytes.length && startsSweep(at); at += sweepBytes, sweeps++) {
    for (let segment = 0; segment < segments.length; segment++) {
      const { offset, count } = segments[segment];
      const highest = held[segment];
      for (let index = 0; index < count; index++) {
        const value = view.getInt16(at + offset + index * 2);
        if (value !== noData && value > highest[index]) highest[index] = value;
        if (++work % VALUES_PER_STEP === 0) yield at / bytes.length;
      }
    }
  }
  // Bytes lost or added, as by saving the file as text, shift every level after them.
  if (at < bytes.length && !hasMark(bytes, at, '@'))
    throw notAScan(`it is damaged near sweep ${sweeps || 1}`);

  const points = new PointList();
  for (const [segment, { count, start, step }] of segments.entries()) {
    for (let index = 0; index < count; index++) {
      const value = held[segment][index];
      const level = value / header['Scale Factor'];
      if (value !== NO_LEVEL && level !== NO_DATA_LEVEL) points.add(start + index * step, level);
      if (++work % VALUES_PER_STEP === 0) yield 1;
    }
  }
  return {
    format: 'Workbench .sdb3',
    note: highestOf(sweeps, 'sweep'),
    points,
    frequencyLabel: header.FreqUnits,
    levelUnit: levelUnitIn(header.AmplUnits) ?? DBM,
  };
}
