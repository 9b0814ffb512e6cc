import { PDFDocument, PDFRawStream, decodePDFRawStream } from '@cantoo/pdf-lib';
import { Encodings, Font } from '@cantoo/pdf-lib/standard-fonts';
import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import { realData } from '../../../tests/support/data';
import { adviseOn, BARRED_TEXT, bestFor } from '../outlook/gearOutlook';
import { outlookOf } from '../outlook/outlook';
import { runAdvisory } from '../advisory/runAdvisory';
import { powerLimitText } from '../regions/usableSpectrum';
import {
  cautionsOf,
  CONTOUR_EXCEPTIONS,
  DISCLAIMER,
  VHF_CAVEAT,
  WHY_ESTIMATES_DIFFER,
} from '../outlook/cautions';
import { formatFrequency } from '../base/format';
import { gearItemFrom, loadCatalogue } from '../gear/catalogue';
import { gazetteerGeocoder } from '../places/gazetteerGeocoder';
import { makePlan } from '../plan/makePlan';
import { INSIDE_MARK, planLeftovers, planNotes, planRows } from '../plan/planRows';
import { finish } from '../base/steps';
import { EMPTY_SURVEY, withMark } from '../survey/survey';
import { layOutSheet } from './layOutSheet';
import { widthOf } from './measure';
import { MARGIN } from './page';
import { renderHtml } from './renderHtml';
import { renderPdf } from './renderPdf';

const AT = '2027-01-05T12:00:00.000Z';
const VIEWPOINT = { model: 'worstCase', indoors: false, licensed: false, units: 'km' };
const PLACES = ['Los Angeles', 'Denver', 'El Paso', 'Boise', 'Kapaa', 'Marfa', 'New York'];
const NAMES = [
  'Kapaʻa',
  `José's <lav> & "boom"`,
  '🎤👨‍👩‍👧',
  '東京マイク',
  '</text><script>x()</script>&amp;',
  'W'.repeat(40),
];
const advisories = {};
let catalogue, bag, thirty, bigPlan;
const kit = (...items) =>
  items.map(([id, nickname, quantity], index) =>
    gearItemFrom(
      catalogue.find((block) => block.id === id),
      { id: `gear-${index}`, createdAt: AT, nickname, quantity },
    ),
  );
const at = (place, { survey = EMPTY_SURVEY, ...viewpoint } = {}) =>
  outlookOf(advisories[place], survey, { ...VIEWPOINT, ...viewpoint });
const planFor = (outlook, gear, insideContours = true) =>
  finish(makePlan({ outlooks: [outlook], gear, insideContours, createdAt: AT }));
const sheetOf = (outlook, rest = {}) =>
  layOutSheet({ outlook, gear: [], plan: null, paper: 'letter', now: new Date(AT), ...rest });
const linesOf = (page) => page.steps.filter(({ kind }) => kind === 'text');
const drawn = (...pages) =>
  pages
    .flatMap(linesOf)
    .map(({ text }) => text)
    .join(' ');
const rowOf = (page, channel) =>
  page.transcript.find((line) => RegExp(`^Ch: ${channel}\\b.*Rating`).test(line));

/** Lines that leave the margins or touch another line or a rating's shape. */
function faultsOf(page) {
  const boxes = page.steps.flatMap((step) => {
    const { x, y, width, height, size, text = step.kind } = step;
    if (step.kind === 'text')
      return { text, x, right: x + widthOf(text, step), y: y - 0.75 * size, bottom: y + 0.22 * size };
    return width < 6 ? { text, x, right: x + width, y, bottom: y + height } : [];
  });
  const [near, slack] = [MARGIN - 1, 0.2];
  return boxes.flatMap((a, index) => {
    if (!(a.x >= near && a.y >= near && a.right <= page.width - near && a.bottom <= page.height - near))
      return `${a.text} is outside`;
    const touched = boxes.find(
      (b, other) =>
        other > index &&
        a.x + slack < b.right &&
        b.x + slack < a.right &&
        a.y + slack < b.bottom &&
        b.y + slack < a.bottom,
    );
    return touched ? `${a.text} touches ${touched.text}` : [];
  });
}

beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
  for (const query of PLACES) {
    const [place] = await gazetteerGeocoder(realData).search(query, 'US');
    advisories[query] = await runAdvisory(realData, place, { id: query, createdAt: AT });
  }
  bag = kit(['lectrosonics-wideband-hybrid-a1', 'Lav', 6], ['lectrosonics-single-block-block-21', 'Boom', 2]);
  const current = catalogue.filter(({ currentInUs }) => currentInUs).filter((_, index) => index % 3 === 0);
  thirty = kit(...current.slice(0, 30).map(({ id }, index) => [id, `Item${index}x`, index < 20 ? 7 : 6]));
  bigPlan = planFor(at('Marfa'), thirty);
});

test('with no gear it names the place, dates and estimate, the best channels overall and every channel', () => {
  const sheet = sheetOf(at('Los Angeles', { model: 'terrain', indoors: true }));
  for (const words of [
    'Los Angeles, CA',
    '34.0522° N',
    'Run 5 Jan 2027',
    'FCC data 15 Nov 2026',
    'Estimate: Terrain, indoors',
    WHY_ESTIMATES_DIFFER,
    DISCLAIMER,
  ]) {
    expect(drawn(sheet)).toContain(words);
  }
  expect(
    sheet.transcript.filter((line) => /Verdict: .* Terrain, indoors: \w+ · Worst case: \w+$/.test(line)),
  ).toHaveLength(3);
  for (let channel = 14; channel <= 38; channel++) expect(rowOf(sheet, channel)).toBeDefined();
  expect(rowOf(sheet, 37)).toMatch(/Avoid.*Reserved for radio astronomy/);
  expect(rowOf(sheet, 45)).toMatch(
    /656–657 MHz: 20 mW EIRP, licence needed.*657–662 MHz: 20 mW EIRP, no licence/,
  );
  expect(rowOf(sheet, 7)).toBeUndefined();
  expect(sheet.leftOff).toEqual([]);
});

test('each item gets its best three channels, and the table marks its block, whole or partial', () => {
  const outlook = at('Los Angeles');
  const { transcript } = sheetOf(outlook, { gear: bag });
  for (const item of bag) {
    const after = transcript.slice(
      transcript.findIndex((line) => line.startsWith(`${item.nickname} · `)) + 1,
    );
    expect(after.slice(0, 3)).toEqual(
      bestFor(adviseOn(item, outlook)).map(({ channel, verdict, terrainRating, worstCaseRating }) =>
        expect.stringMatching(
          `^Ch: ${channel} .*${verdict} · Terrain: ${terrainRating} · Worst case: ${worstCaseRating}$`,
        ),
      ),
    );
  }
  expect(rowOf({ transcript }, 17)).toMatch(/· Lectro A1$/);
  expect(rowOf({ transcript }, 25)).toMatch(/· Lectro A1 \(partial\) · Block 21 \(partial\)$/);
});

test('where UHF is full it gives the fallbacks, the exception, VHF, and why an item has no channel', () => {
  const gear = kit(['shure-axient-digital-g57-plus'], ['shure-ulx-d-v50'], ['sennheiser-ew-100-g4-b']);
  const sheet = sheetOf(at('Denver'), { gear });
  for (const words of [
    'UHF is full here',
    'Also tunes 614–616 MHz: 20 mW',
    CONTOUR_EXCEPTIONS,
    VHF_CAVEAT,
    BARRED_TEXT,
  ]) {
    expect(drawn(sheet)).toContain(words);
  }
  expect(rowOf(sheet, 7)).toContain('ULX-D V50');
});

test('a plan shows its frequencies, switch codes and inside-contour marks', () => {
  const outlook = at('Los Angeles');
  const plan = planFor(outlook, bag);
  const sheet = sheetOf(outlook, { gear: bag, plan });
  const rows = planRows(plan);
  expect(new Set(rows.map(({ insideContour }) => insideContour)).size).toBe(2);
  for (const { name, frequencyKhz, switchCode, insideContour } of rows) {
    const line = sheet.transcript.find((each) => each.startsWith(`Unit: ${name} ·`));
    expect(line).toContain(`MHz: ${formatFrequency(frequencyKhz)} · Switch: ${switchCode}`);
    expect(line.includes(INSIDE_MARK)).toBe(insideContour);
  }
  expect(sheet.planPages).toEqual([]);
});

test('site findings and the venue note show, and a plan that they overtook is flagged', () => {
  const plan = planFor(at('Los Angeles'), bag);
  const [{ channel, name }] = planRows(plan);
  const survey = {
    ...withMark(EMPTY_SURVEY, channel, 'busy', AT),
    note: { text: 'LED wall\nstage left', writtenAt: AT },
  };
  const sheet = sheetOf(at('Los Angeles', { survey }), { gear: bag, plan });
  expect(drawn(sheet)).toMatch(/\+ site findings.*The plan is out of date.*LED wall · stage left/);
  expect(drawn(sheet)).toContain('You marked it busy');
  expect(sheet.transcript.find((line) => line.startsWith(`Unit: ${name} ·`))).toContain('recheck');
});

test('a long venue note is cut, and the sheet says so', () => {
  const survey = { ...EMPTY_SURVEY, note: { text: 'Hash from the LED wall. '.repeat(160), writtenAt: AT } };
  expect(drawn(sheetOf(at('Boise', { survey }), { gear: thirty }))).toContain('cut short');
});

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
])('30 items and 200 units make one %s page and a list that omits nothing', async (paper, width, height) => {
  const sheet = sheetOf(at('Marfa'), { gear: thirty, plan: bigPlan, paper });
  expect(bigPlan.units).toHaveLength(200);
  expect(sheet.leftOff[0]).toContain('see its own frequency list');
  for (const line of sheet.leftOff) expect(drawn(sheet)).toContain(line);
  const missing = thirty.filter(
    ({ nickname }) => !sheet.transcript.some((line) => line.startsWith('Gear:') && line.includes(nickname)),
  );
  expect(Number(/best channels for (\d+)/.exec(drawn(sheet))?.[1] ?? 0)).toBe(missing.length);
  const pdf = await PDFDocument.load(await renderPdf([sheet]));
  expect(pdf.getPages().map((page) => page.getSize())).toEqual([{ width, height }]);

  const list = drawn(...sheet.planPages);
  for (const { name, frequencyKhz } of planRows(bigPlan))
    expect(list).toContain(`${name} ${formatFrequency(frequencyKhz)}`);
  for (const { name } of planLeftovers(bigPlan)) expect(list).toContain(name);
  for (const page of sheet.planPages) {
    expect(faultsOf(page)).toEqual([]);
    for (const note of [...planNotes(bigPlan), DISCLAIMER]) expect(drawn(page)).toContain(note);
  }
  expect(sheet.planPages.length).toBeGreaterThan(1);
  expect((await PDFDocument.load(await renderPdf(sheet.planPages))).getPageCount()).toBe(
    sheet.planPages.length,
  );
});

test('warnings that outgrow the page shrink the type and are not cut', () => {
  const note = 'This place was matched loosely. '.repeat(300).trim();
  const outlook = at('Boise');
  const advisory = { ...outlook.advisory, place: { ...outlook.advisory.place, note } };
  const sheet = sheetOf({ ...outlook, advisory }, { gear: thirty, plan: bigPlan });
  for (const page of [sheet, ...sheet.planPages]) {
    expect(drawn(page)).toContain(note);
    expect(faultsOf(page)).toEqual([]);
  }
});

test('nothing overlaps or leaves the page, and no safety wording is cut', () => {
  const words = (maxLength) =>
    fc.oneof(
      fc.constantFrom(...NAMES, 'W'.repeat(maxLength)),
      fc.string({ maxLength, size: 'max' }),
      fc.string({ unit: 'binary', maxLength: maxLength / 2, size: 'max' }),
    );
  const plans = [null, null, planFor(at('Los Angeles'), bag), planFor(at('Denver'), bag, false), bigPlan];
  const input = fc.record({
    place: fc.constantFrom(...PLACES),
    name: words(120),
    items: fc.array(fc.tuple(fc.nat(catalogue.length - 1), words(40)), { maxLength: 32, size: 'max' }),
    planIndex: fc.nat(plans.length - 1),
    unitName: fc.option(words(48)),
    note: fc.option(words(4000)),
    marks: fc.array(fc.tuple(fc.integer({ min: 14, max: 46 }), fc.constantFrom('busy', 'clear')), {
      maxLength: 30,
    }),
    viewpoint: fc.record({
      model: fc.constantFrom('worstCase', 'terrain'),
      indoors: fc.boolean(),
      licensed: fc.boolean(),
    }),
    paper: fc.constantFrom('letter', 'a4'),
    now: fc.constantFrom(new Date(AT), new Date('2030-01-01')),
  });
  fc.assert(
    fc.property(input, ({ place, name, items, planIndex, unitName, note, marks, viewpoint, paper, now }) => {
      const noted = { ...EMPTY_SURVEY, note: (note && { text: note, writtenAt: AT }) || null };
      const survey = marks.reduce((each, [channel, state]) => withMark(each, channel, state, AT), noted);
      const outlook = outlookOf({ ...advisories[place], name }, survey, { ...VIEWPOINT, ...viewpoint });
      const gear = kit(...items.map(([index, nickname]) => [catalogue[index].id, nickname]));
      const stored = plans[planIndex];
      const plan = stored && {
        ...stored,
        units: stored.units.map((unit) => ({ ...unit, name: unitName ?? unit.name })),
      };
      const sheet = layOutSheet({ outlook, gear, plan, paper, now });
      expect([sheet, ...sheet.planPages].flatMap(faultsOf)).toEqual([]);
      expect(Math.min(...linesOf(sheet).map(({ size }) => size))).toBeGreaterThan(5.4);
      const musts = [
        DISCLAIMER,
        powerLimitText(viewpoint.licensed),
        ...cautionsOf(outlook, now),
        ...(plan ? planNotes(plan) : []),
      ];
      const text = drawn(sheet);
      expect(musts.filter((must) => !text.includes(must))).toEqual([]);
      if (outlook.rows.some(({ cause }) => cause.kind === 'publicSafety'))
        expect(text).toContain('Used by public safety');
    }),
    { seed: 3, numRuns: 40 },
  );
});

test.each([...NAMES, 'bell\u0007 half\ud83c \u202eback'])(
  'the name %j stays text in HTML and PDF',
  async (name) => {
    const outlook = at('Kapaa');
    const sheet = sheetOf(
      { ...outlook, advisory: { ...outlook.advisory, name } },
      { gear: kit(['shure-ulx-d-g50', name]) },
    );
    const expected = NAMES.includes(name) ? name : 'bell half back';
    const html = parseDocument(renderHtml([sheet]));
    const tags = DomUtils.findAll(() => true, html.children).map((element) => element.name);
    expect([...new Set(tags)].sort()).toEqual([
      'body',
      'div',
      'head',
      'html',
      'meta',
      'path',
      'style',
      'svg',
      'text',
      'title',
    ]);
    expect(DomUtils.getElementsByTagName('text', html).map(DomUtils.textContent)).toEqual(
      linesOf(sheet).map(({ text }) => text),
    );
    expect(drawn(sheet).replace(/ /g, '')).toContain(expected.replace(/ /g, ''));
    const pdf = await PDFDocument.load(await renderPdf([sheet]));
    expect([pdf.getPageCount(), pdf.getTitle()]).toEqual([1, `${expected}: wireless mic cheat sheet`]);
  },
);

test('the PDF draws look-alikes and East Asian text, and keeps the true text for copying', async () => {
  const line = {
    kind: 'text',
    text: 'ʻī東🎤',
    x: 40,
    y: 40,
    width: 30,
    size: 9,
    bold: false,
    color: '#000000',
  };
  const pdf = await PDFDocument.load(
    await renderPdf([{ title: 'Names', width: 612, height: 792, steps: [line], transcript: [] }]),
  );
  const stream = pdf.getPage(0).node.Contents().lookup(0, PDFRawStream);
  const operators = Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
  expect(operators).toMatch(
    /ActualText <FEFF02BB012B6771D83CDFA4>.*<9169> Tj.*STSong-Light.*<6771> Tj.*<3F> Tj/s,
  );
});

test.each([
  ['Helvetica', false],
  ['Helvetica-Bold', true],
])('text is measured with the metrics of %s', (name, bold) => {
  const font = Font.load(name);
  const codes = Encodings.WinAnsi.supportedCodePoints.filter((code) => code !== 0xa0 && code !== 0xad);
  expect(codes.map((code) => widthOf(String.fromCodePoint(code), { size: 1000, bold }))).toEqual(
    codes.map((code) => font.getWidthOfGlyph(Encodings.WinAnsi.encodeUnicodeCodePoint(code).name)),
  );
});
