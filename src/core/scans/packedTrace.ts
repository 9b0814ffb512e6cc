// A stored trace is Base64 of one big-endian 16-bit value for each bin, in tenths of a dB.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { BIN_COUNT, emptyBins, pointsOf, type Point } from './bins';

const UNMEASURED = -32768;

export function packTrace(bins: Float64Array): string {
  const view = new DataView(new ArrayBuffer(BIN_COUNT * 2));
  bins.forEach((level, index) => {
    view.setInt16(index * 2, Number.isNaN(level) ? UNMEASURED : Math.round(level * 10));
  });
  return toBase64(new Uint8Array(view.buffer));
}

/** The measured points of `StoredScan.trace`, lowest frequency first. */
export function unpackTrace(trace: string): Point[] {
  const bytes = fromBase64(trace);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const bins = emptyBins();
  for (let index = 0; index < BIN_COUNT; index++) {
    const tenths = view.getInt16(index * 2);
    if (tenths !== UNMEASURED) bins[index] = tenths / 10;
  }
  return pointsOf(bins);
}
