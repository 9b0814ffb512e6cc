import fc from 'fast-check';
import { NOW, scanOf } from '../../../tests/support/advisories';
import { markInTheWay, offersTo, withOffer, withoutOffer } from './offers';
import { EMPTY_SURVEY, MAX_NOTE_LENGTH, surveySchema } from './survey';

const DAYS = ['2026-01-05T12:00:00.000Z', '2026-03-02T12:00:00.000Z'];
const SCANS = DAYS.map((scannedAt, seed) =>
  scanOf({ seed, highKhz: 482_000 }, { scannedAt, confirmed: true }),
);
const withNote = (text) => ({ ...EMPTY_SURVEY, note: { text, writtenAt: DAYS[0] } });
const offersOf = (own, survey) => offersTo(own, { name: 'Arena', survey });

const day = fc.constantFrom(...DAYS);
const mark = fc.record({
  channel: fc.integer({ min: 14, max: 18 }),
  state: fc.constantFrom('busy', 'clear'),
  markedAt: day,
});
const anySurvey = fc.record({
  scans: fc.subarray(SCANS),
  marks: fc
    .uniqueArray(mark, { selector: ({ channel }) => channel })
    .map((marks) => marks.sort((a, b) => a.channel - b.channel)),
  note: fc.option(
    fc.record({ text: fc.constantFrom('LED', 'LED wall', '$& (B)\n\nDock 2'), writtenAt: day }),
  ),
});

test('taking a finding only adds, takes that one alone off the list, and can be undone exactly', () => {
  const property = fc.property(anySurvey, anySurvey, (own, other) => {
    const offers = offersOf(own, other);
    for (const offer of offers) {
      const taken = surveySchema.parse(withOffer(own, offer, NOW));
      expect(taken.marks).toEqual(expect.arrayContaining(own.marks));
      expect(taken.scans).toEqual(expect.arrayContaining(own.scans));
      expect(taken.note?.text ?? '').toContain(own.note?.text ?? '');
      expect(offersOf(taken, other)).toEqual(
        offers.filter((each) => each !== offer || markInTheWay(own, offer)),
      );
      expect(withoutOffer(taken, offer, own)).toEqual(own);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('what is taken keeps its date and names its venue, and a scan must be confirmed afresh', () => {
  const other = {
    ...withNote('Dock 2'),
    scans: [SCANS[0]],
    marks: [{ channel: 17, state: 'clear', markedAt: DAYS[0] }],
  };
  const taken = offersOf(EMPTY_SURVEY, other).reduce(
    (own, offer) => withOffer(own, offer, NOW),
    EMPTY_SURVEY,
  );
  expect(taken).toMatchObject({
    marks: [{ markedAt: DAYS[0], takenFrom: 'Arena' }],
    scans: [{ scannedAt: DAYS[0], name: 'scan.csv from Arena', confirmed: false }],
    note: { text: 'Arena, 5 Jan 2026: Dock 2' },
  });
  expect(offersOf(other, taken).filter(({ kind }) => kind !== 'note')).toEqual([]);
});

test('undoing a taken note keeps what was typed since', () => {
  const own = withNote('Alley door');
  const [offer] = offersOf(own, withNote('Dock 2'));
  const typedOn = withNote(`${withOffer(own, offer, NOW).note.text}\nAsk for Sam`);
  expect(withoutOffer(typedOn, offer, own).note.text).toBe('Alley door\n\nAsk for Sam');
});

test('a note that would not fit is refused, not cut', () => {
  const own = withNote('x'.repeat(MAX_NOTE_LENGTH - 5));
  expect(() => withOffer(own, offersOf(own, withNote('Dock 2'))[0], NOW)).toThrow(/holds 4000 characters/);
});
