import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { solve } from '@/core/solver/solve';
import { DEFAULT_PROFILES } from '@/core/solver/defaultProfiles';
import { workbenchFrequencyList } from '@/core/exchange/handoff/workbench';
import { wsmExclusionList, wsmFrequencyList } from '@/core/exchange/handoff/wsm';
import { intersectRanges, toKhz, totalWidthKhz, type RangeKhz } from '@/core/base/ranges';
import { bruteForceConflicts } from '../support/coordination';
import { readCsv, referencePath } from '../support/data';

const TV_BAND: RangeKhz[] = [[470_000, 608_000]];

test('kits of real bands are placed whole and pass a brute-force check', () => {
  const groups = readCsv(referencePath('facts/gear-bands.csv'))
    .map((band) => ({
      name: band.id,
      count: 4,
      tuningKhz: band.ranges_mhz
        .split(';')
        .map((range) => range.split('-').map((mhz) => toKhz(Number(mhz))) as RangeKhz),
      stepKhz: Number(band.step_khz),
      profile:
        DEFAULT_PROFILES[
          band.modulation === 'digital' ? 'digital' : band.kind === 'iem' ? 'analogueIem' : 'analogueMic'
        ],
      tiersKhz: [TV_BAND],
    }))
    .filter(
      (group) => group.stepKhz > 0 && totalWidthKhz(intersectRanges(group.tuningKhz, TV_BAND)) >= 24_000,
    );
  const property = fc.property(
    fc.array(fc.constantFrom(...groups), { minLength: 2, maxLength: 4 }),
    (kit) => {
      const { assignments, unplaced } = solve({ groups: kit, fixed: [], seed: 1, budgetMs: 0, steps: 50 });
      expect(unplaced).toEqual([]);
      expect(
        bruteForceConflicts(assignments.map((unit) => ({ ...unit, profile: kit[unit.groupIndex].profile }))),
      ).toEqual([]);
    },
  );
  fc.assert(property, { seed: 11, numRuns: 100 });
});

test('the hand-off lists match the published examples line for line', () => {
  const described = readFileSync(referencePath('facts/handoff-formats.md'), 'utf8').split('\n');
  const written = [
    workbenchFrequencyList([476_350, 477_125, 501_900].map((frequencyKhz) => ({ frequencyKhz }))),
    wsmFrequencyList([{ name: 'Boom 1', frequencyKhz: 476_350 }]),
    wsmExclusionList([{ name: 'TV 22 occupied', rangeKhz: [518_000, 524_000] }]),
  ];
  expect(described).toEqual(expect.arrayContaining(written.join('').trim().split(/\r?\n/)));
});
