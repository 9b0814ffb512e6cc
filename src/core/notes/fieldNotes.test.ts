import { realData } from '../../../tests/support/data';
import { filterNotes, loadNotes, readingMinutes } from './fieldNotes';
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

test('blank text keeps every note, and text is never a pattern', async () => {
  expect(await found('  ')).toEqual(NOTE_IDS);
  expect(await found('.*')).toEqual([]);
});
