import { realData } from '../../../tests/support/data';
import { filterNotes, loadNotes, noteInUnits, readingMinutes } from './fieldNotes';
import { NOTE_IDS } from './noteIds';

const found = async (text: string) => filterNotes(await loadNotes(realData), text).map((note) => note.id);

test('every note is bundled, in order, and is a short read', async () => {
  const notes = await loadNotes(realData);
  expect(notes.map((note) => note.id)).toEqual(NOTE_IDS);
  for (const note of notes) {
    expect(note.body.length).toBeGreaterThan(1000);
    expect(readingMinutes(note)).toBeLessThanOrEqual(3);
  }
});

test.each([
  ['channel 37', 'channel-37'],
  ['ch37', 'channel-37'],
  ['Ch. 37', 'channel-37'],
  ['TV37', 'channel-37'],
  ['channel-37', 'channel-37'],
  ['600mhz', 'repack'],
  ['600-MHz', 'repack'],
  ['Part74', 'licensing'],
  ['pt. 74', 'licensing'],
  ['20mw', 'duplex-gap'],
  ['duplexgap', 'duplex-gap'],
  ['ch14', 'public-safety'],
  ['inear', 'iems'],
  ['REPACK', 'repack'],
  ['police', 'public-safety'],
  ['public safety', 'public-safety'],
  ['license', 'licensing'],
  ['traveling', 'travelling'],
  ['2A-B', 'intermodulation'],
  ['shark fin', 'antennas'],
])('filtering by "%s" puts %s first', async (text, id) => {
  expect((await found(text))[0]).toBe(id);
});

test('a word and its number may stand apart', async () => {
  expect(await found('ch20')).toContain('public-safety');
});

test('Miles leaves no metric distance in any note, and nothing else changes', async () => {
  const notes = await loadNotes(realData);
  expect(notes.map((note) => noteInUnits(note, 'km'))).toEqual(notes);
  const text = JSON.stringify(notes.map((note) => noteInUnits(note, 'mi').blocks)).replace(/\s/g, ' ');
  expect(text).not.toMatch(/\d (km|cm|m)\b|metre|\d(–| to | and | or )[\d.]+ (mi|ft)\b/);
  for (const words of ['at least 2.5 mi outside', 'within 81 mi', '10 ft', '6 in and 22 in', '50 mW']) {
    expect(text).toContain(words);
  }
});

test('blank text keeps every note, and text is never a pattern', async () => {
  expect(await found('  ')).toEqual(NOTE_IDS);
  expect(await found('.*')).toEqual([]);
});
