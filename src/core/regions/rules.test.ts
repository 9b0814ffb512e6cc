import fc from 'fast-check';
import * as z from 'zod';
import tables from '../../../data/rules.json';
import { realData } from '../../../tests/support/data';
import { gearFromSpec, loadCatalogue } from '../gear/catalogue';
import { COUNTRIES } from './countries';
import { mergeRanges, totalWidthKhz, type RangeKhz } from '../base/ranges';
import { describeChannels } from './channels';
import { describeLegalStatus, overlapWithRules } from './overlap';
import { REGION_RULES, termsFor } from './regionRules';

const text = z.string().min(1);
const rangesMHz = z.array(z.tuple([z.number(), z.number()])).min(1);
const tableSchema = z.strictObject({
  regulator: text,
  date: z.iso.date(),
  unconfirmed: z.boolean(),
  summary: text,
  source: text,
  licenceNotes: z.array(text).min(1),
  otherServices: z.array(z.strictObject({ rangesMHz, line: text })).optional(),
  bands: z.array(
    z
      .strictObject({
        rangesMHz,
        name: text,
        status: z.enum(['permitted', 'licensed', 'restricted']),
        power: text.nullable(),
        licensedPower: text.optional(),
        condition: text.optional(),
        licensedCondition: text.optional(),
        openToPart74: z.literal(true).optional(),
        note: text,
        citation: text,
        unconfirmed: z.boolean(),
        needsCoordination: z.boolean(),
      })
      .refine((band) => (band.power === null) === (band.status === 'restricted'))
      .refine((band) => !band.condition === (band.status === 'restricted')),
  ),
});

const item = async (id: string) => gearFromSpec(await loadCatalogue(realData), id)[0];

test.each(COUNTRIES)('the %s table is well formed, ascending and free of overlaps', (country) => {
  const { bands } = tableSchema.parse(tables[country]);
  expect(new Set(bands.map((band) => band.name)).size).toBe(bands.length);
  const edges = REGION_RULES[country].ranges.flatMap((range) => [range.lowMHz, range.highMHz]);
  expect(edges).toEqual([...edges].sort((a, b) => a - b));
});

test('the US table splits the 600 MHz band as the FCC does', () => {
  const rows = overlapWithRules([[470_000, 698_000]], 'US');
  expect(rows.map(({ rule }) => `${rule?.lowMHz} ${rule?.status}`)).toEqual([
    '470 permitted',
    '608 restricted',
    '614 permitted',
    '616 restricted',
    '617 restricted',
    '652 restricted',
    '653 licensed',
    '657 permitted',
    '663 restricted',
  ]);
});

test('the holes in US 941–960 are not permitted, and the rest needs coordination', () => {
  const pieces = overlapWithRules([[941_000, 960_000]], 'US');
  expect(pieces.filter(({ rule }) => !rule).map(({ rangeKhz }) => rangeKhz)).toEqual([
    [941_000, 941_500],
    [952_000, 952_850],
    [956_250, 956_450],
    [959_850, 960_000],
  ]);
  expect(pieces.every(({ rule }) => !rule || rule.needsCoordination)).toBe(true);
});

test('all of Mexico is unconfirmed', () => {
  expect(REGION_RULES.MX.ranges.every((range) => range.unconfirmed)).toBe(true);
});

test('the pieces cover any ranges exactly once, each inside its rule', () => {
  const range = fc
    .tuple(fc.integer({ min: 20_000, max: 2_500_000 }), fc.integer({ min: 1, max: 400_000 }))
    .map(([low, width]): RangeKhz => [low, low + width]);
  fc.assert(
    fc.property(fc.array(range, { maxLength: 4 }), fc.constantFrom(...COUNTRIES), (ranges, country) => {
      const pieces = overlapWithRules(ranges, country);
      const covered = pieces.map(({ rangeKhz }) => rangeKhz);
      expect(mergeRanges(covered)).toEqual(mergeRanges(ranges));
      expect(totalWidthKhz(covered)).toBe(totalWidthKhz(mergeRanges(ranges)));
      for (const { rangeKhz, rule } of pieces) {
        expect(!rule || (rangeKhz[0] / 1000 >= rule.lowMHz && rangeKhz[1] / 1000 <= rule.highMHz)).toBe(true);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  ['shure-ulx-d-x52', '902–928 MHz needs no licence.'],
  ['shure-ulx-d-l50a', '653–657 MHz needs a licence; 657–663 MHz needs no licence.'],
  ['shure-axient-digital-x55', 'needs a licence and prior coordination; keep off the rest.'],
  ['lectrosonics-single-block-block-28', 'is closed to wireless mics in the US'],
  ['comtek-216-series-216', 'falls under the FCC’s Low Power Radio Service'],
  ['comtek-72-series-72', 'falls under the FCC’s assistive listening rules'],
])('the US status of %s', async (id, sentence) => {
  expect(describeLegalStatus((await item(id)).block, 'US')).toContain(sentence);
});

test('a Part 74 licence opens neither the Part 90 nor the broadcasters’ bands', () => {
  const closed = REGION_RULES.US.bands.filter((band) => termsFor(band, true).status === 'licensed');
  expect(closed.map(({ name }) => name)).toEqual(['Broadcast auxiliary', 'Part 90 spot frequencies']);
});

test('each country numbers channels in its own way', () => {
  const ukShared: RangeKhz[] = [[606_000, 614_000]];
  expect(describeChannels(ukShared, 'UK')).toBe('channel 38');
  expect(describeChannels(ukShared, 'US')).toBe('channels 36–37');
  expect(describeChannels([[470_000, 534_000], ...ukShared], 'UK')).toBe('channels 21–28, 38');
  expect(describeChannels([[902_000, 928_000]], 'UK')).toBe('');
});
