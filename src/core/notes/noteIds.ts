/** The Field Notes, in reading order. Each is `data/notes/<id>.md`. */
export const NOTE_IDS = [
  'frequencies',
  'estimates',
  'scanning',
  'intermodulation',
  'antennas',
  'iems',
  'repack',
  'channel-37',
  'duplex-gap',
  'public-safety',
  'contours',
  'licensing',
  'travelling',
] as const;
export type NoteId = (typeof NOTE_IDS)[number];
