import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import * as z from 'zod';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { BIN_COUNT, BIN_KHZ, emptyBins, holdInBin, pointsOf, pointsWithin, type Point } from './bins';

const UNMEASURED = -32768;

/** The span that was measured in VHF, in UHF, or in each. */
export const packedLevelsSchema = z
  .array(
    z.object({
      lowKhz: z.int(),
      stepKhz: z.int().positive(),
      /** Base64 of one big-endian 16-bit level for each step, in tenths of a dB. */
      tenths: z
        .string()
        .max(BIN_COUNT * 3)
        .regex(/^([A-Za-z\d+/]{4})*([A-Za-z\d+/][AQgw]==|[A-Za-z\d+/]{2}[AEIMQUYcgkosw048]=)?$/),
    }),
  )
  .max(2);
export type PackedLevels = z.infer<typeof packedLevelsSchema>;

const greatestDivisor = (a: number, b: number): number => (b === 0 ? a : greatestDivisor(b, a % b));

function packSpan(points: readonly Point[]): PackedLevels[number] {
  const lowKhz = points[0].khz;
  const stepKhz = points.reduce((step, { khz }) => greatestDivisor(khz - lowKhz, step), 0) || BIN_KHZ;
  const offsetOf = ({ khz }: Point): number => (2 * (khz - lowKhz)) / stepKhz;
  const view = new DataView(new ArrayBuffer(offsetOf(points[points.length - 1]) + 2));
  for (let offset = 0; offset < view.byteLength; offset += 2) view.setInt16(offset, UNMEASURED);
  for (const point of points) view.setInt16(offsetOf(point), Math.round(point.level * 10));
  return { lowKhz, stepKhz, tenths: toBase64(new Uint8Array(view.buffer)) };
}

export function packLevels(points: readonly Point[]): PackedLevels {
  return [US_BAND_PLAN.vhfKhz, US_BAND_PLAN.uhfKhz]
    .map((band) => pointsWithin(points, ...band))
    .filter((span) => span.length > 0)
    .map(packSpan);
}

/** The levels in dB, with NaN where nothing was measured. */
export function unpackTenths(tenths: string): Float64Array {
  const bytes = fromBase64(tenths);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return new Float64Array(bytes.length >> 1).map((_, index) => {
    const value = view.getInt16(index * 2);
    return value === UNMEASURED ? NaN : value / 10;
  });
}

/** The measured points, lowest frequency first. */
export function unpackLevels(spans: PackedLevels): Point[] {
  const bins = emptyBins();
  for (const { lowKhz, stepKhz, tenths } of spans) {
    unpackTenths(tenths).forEach((level, index) => holdInBin(bins, lowKhz + index * stepKhz, level));
  }
  return pointsOf(bins);
}
