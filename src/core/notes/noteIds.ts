import type { Cause } from '../advisory/advisory';

/** The Field Notes, in reading order. Each is `data/notes/<id>.md`. */
export const NOTE_IDS = [
  'frequencies',
  'reach',
  'estimates',
  'scanning',
  'intermodulation',
  'antennas',
  'iems',
  'cutting-out',
  'repack',
  'channel-37',
  'duplex-gap',
  'public-safety',
  'contours',
  'licensing',
  'travelling',
] as const;
export type NoteId = (typeof NOTE_IDS)[number];

/** The Field Note that explains each cause. */
export const NOTE_FOR_CAUSE: Record<Cause['kind'], NoteId> = {
  reserved: 'channel-37',
  mobile: 'repack',
  guardBand: 'duplex-gap',
  duplexGap: 'duplex-gap',
  hawaii: 'public-safety',
  publicSafety: 'public-safety',
  publicSafetyFringe: 'public-safety',
  offshore: 'public-safety',
  contour: 'contours',
  coChannel: 'estimates',
  adjacent: 'estimates',
  border: 'estimates',
  quiet: 'estimates',
  empty: 'estimates',
};
