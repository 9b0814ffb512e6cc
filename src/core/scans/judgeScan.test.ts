import fc from 'fast-check';
import { scanCsv, scanPoints } from '../../../tests/support/scans';
import { channelsBetween, US_BAND_PLAN } from '../regions/bandPlans';
import { finish } from '../base/steps';
import { workbenchScanCsv, wsmScanCsv } from './exportScan';
import { judgeFile } from './judgeFile';
import { judgeScan } from './judgeScan';
import { mergedTrace } from './mergedTrace';
import { readScan } from './readScan';
import { scanFileSchema } from './scanFile';
import { summariseScan } from './summariseScan';
import { toScanFile, toScanFiles } from './toScanFiles';
import { traceColumns } from './traceColumns';

const read = (file) => finish(readScan(typeof file === 'string' ? file : scanCsv(file), 'scan.csv'));
const NOW = new Date(2027, 0, 6, 9).toISOString();
const judge = (...files) => summariseScan(files.map(read), NOW);
const stored = (file) => toScanFile(read(file), NOW);
const traceOf = (...files) => mergedTrace(files.map(stored));
const televisionIn = (file) =>
  judgeFile(stored(file)).channels.flatMap((row) => (row.television ? row.channel : []));
const relative = (options) => `Frequency (MHz),Level (dB)\n${scanCsv({ floorDbm: -30, ...options })}`;
const having = (state, scan) => scan.channels.filter((row) => row.state === state).map((row) => row.channel);
const except = (channels) => US_BAND_PLAN.tvChannels.filter((channel) => !channels.includes(channel));
const carriersOf = (scan) => scan.carriers.map((carrier) => carrier.frequencyKhz);

function expectStates(scan, occupied, clear = except(occupied)) {
  expect({ occupied: having('occupied', scan), clear: having('clear', scan) }).toEqual({ occupied, clear });
}

describe('judging', () => {
  test('a stored file is plain JSON, as small as its span and step allow', () => {
    const scan = stored({ occupied: [20], stepKhz: 5 });
    expect(scanFileSchema.parse(JSON.parse(JSON.stringify(scan)))).toEqual(scan);
    expect(JSON.stringify(scan).length).toBeLessThan(15_500);
    expect(JSON.stringify(stored({ highKhz: 518_000, stepKhz: 200 })).length).toBeLessThan(1000);
    const levels = [{ ...scan.levels[0], tenths: scan.levels[0].tenths.slice(1) }];
    expect(scanFileSchema.safeParse({ ...scan, levels }).success).toBe(false);
  });

  test.each([
    ['noise alone', {}],
    ['rough noise', { noiseDb: 4 }],
    ['a few stations', { occupied: [14, 20, 21, 36] }],
    ['one empty channel', { occupied: except([29]) }],
    ['one empty channel between square plateaus', { occupied: except([29]), shaped: false }],
    ['a rising floor', { occupied: [18, 19, 30], slopeDb: 12 }],
    ['a falling floor', { occupied: [18, 19, 30], slopeDb: -12 }],
    ['a peak hold', { occupied: [18, 30], floorDbm: -88, noiseDb: 0.4 }],
    ['coarse steps', { occupied: [18, 30], stepKhz: 1000 }],
  ])('%s, calibrated or not', (_, options: { occupied?: number[] }) => {
    for (const scan of [judge(options), judge(relative({ ...options, floorDbm: -30 }))]) {
      expectStates(scan, options.occupied ?? []);
      expect(scan.carriers).toEqual([]);
    }
  });

  test('weak stations do not lift the floor', () => {
    const heights = Object.fromEntries(except([15, 33]).map((channel) => [channel, 9 + (channel % 3)]));
    const scan = judge({ occupied: heights, shaped: false });
    expectStates(scan, except([15, 33]));
    expect(scan.floorDbm).toBeCloseTo(-105, 0);
  });

  test('a scan wholly on television has nothing clear', () => {
    const narrow = { occupied: { 14: 45, 15: 30, 16: 30 }, highKhz: 488_000 };
    expectStates(judge(narrow), [14, 15, 16], []);
    expectStates(judge(relative({ occupied: US_BAND_PLAN.tvChannels })), US_BAND_PLAN.tvChannels, []);
    expect(having('clear', judge({ ...narrow, shaped: false }))).toEqual([]);
    expect(having('clear', judge({ occupied: US_BAND_PLAN.tvChannels, shaped: false }))).toEqual([]);
    expect(having('clear', judge(relative({ occupied: [14], highKhz: 475_900, shaped: false })))).toEqual([]);
  });

  test('an SDR that reads 50 dB high is judged alike, and called uncalibrated', () => {
    const scan = judge({ occupied: [20, 25], floorDbm: -55 });
    expectStates(scan, [20, 25]);
    expect(scan.calibrated).toBe(false);
  });

  test('what was not measured is not clear', () => {
    expect(having('clear', judge({ lowKhz: 473_000, highKhz: 485_000 }))).toEqual([15]);
    expect(having('clear', judge({ stepKhz: 2000 }))).toEqual([]);
    expectStates(judge(scanCsv().replace(/^(479\.\d+),.*/gm, '$1,-140')), [], except([15]));
  });

  test('part of a channel is enough to show television', () => {
    expectStates(judge({ occupied: [17], highKhz: 491_000 }), [17], [14, 15, 16]);
  });

  test('a signal that fills only the usable piece of channel 38 occupies it', () => {
    const scan = judge(scanCsv({ highKhz: 626_000 }).replace(/^(61[45]\.\d+),.*/gm, '$1,-70'));
    expect(having('occupied', scan)).toEqual([38]);
  });

  test('the dips where an SDR retunes are not notches between stations', () => {
    const dipped = relative({ noiseDb: 0.3 }).replace(/^(\d\d[02468]\.0[0-5]\d),.*/gm, '$1,-40');
    expectStates(judge(dipped), []);
  });

  test('VHF has a floor of its own', () => {
    const vhf = scanCsv({ lowKhz: 174_000, highKhz: 216_000, floorDbm: -96, occupied: [9] });
    expectStates(judge(vhf + scanCsv()), [9], [7, 8, 10, 11, 12, 13, ...US_BAND_PLAN.tvChannels]);
  });

  test('carriers are found, but not pilots, skirts or carriers inside television', () => {
    const scan = judge({ occupied: { 16: 60, 18: 60 }, carriersKhz: [476_000, 484_000, 489_200, 550_125] });
    expectStates(scan, [16, 18]);
    expect(carriersOf(scan)).toEqual([476_000, 489_200, 550_125]);
    expect(scan.carriers[0]).toMatchObject({ widthKhz: 225, levelDbm: expect.closeTo(-64, -1) });
  });

  test('a wide signal that touches an occupied channel is not taken for its skirt', () => {
    const scan = judge(scanCsv({ occupied: [16] }).replace(/^(48[01]\.\d+),.*/gm, '$1,-70'));
    expect(scan.carriers).toMatchObject([{ widthKhz: expect.closeTo(2000, -3) }]);
  });

  test('a station is never clear, and an empty channel never occupied', () => {
    const options = fc.record({
      occupied: fc.dictionary(
        fc.constantFrom(...US_BAND_PLAN.tvChannels.map(String)),
        fc.integer({ min: 12, max: 55 }),
        {
          maxKeys: 23,
          size: 'max',
        },
      ),
      stepKhz: fc.constantFrom(50, 100, 350),
      floorDbm: fc.integer({ min: -115, max: -50 }),
      noiseDb: fc.constantFrom(0.3, 1, 2),
      slopeDb: fc.integer({ min: -3, max: 3 }),
      seed: fc.nat(9999),
    });
    fc.assert(
      fc.property(options, (scan) => {
        const judged = judge(scan);
        expect(having('clear', judged).filter((channel) => channel in scan.occupied)).toEqual([]);
        // So high a level in dBm is taken for a signal, unless the scan shows that it is noise.
        if (scan.floorDbm > -85) return;
        expect(having('occupied', judged).filter((channel) => !(channel in scan.occupied))).toEqual([]);
      }),
      { seed: 3, numRuns: Number(process.env.FUZZ_RUNS ?? 500) / 10 },
    );
  });

  test('a channel well over the floor is occupied, however little or roughly it was measured', () => {
    const options = fc.record({
      occupied: fc.dictionary(fc.constantFrom('15', '16', '18', '21', '22'), fc.integer({ min: 4, max: 40 })),
      highKhz: fc.integer({ min: 477_000, max: 524_000 }),
      stepKhz: fc.constantFrom(100, 550, 1000, 2000, 3000),
      floorDbm: fc.integer({ min: -120, max: -20 }),
      noiseDb: fc.integer({ min: 0, max: 6 }),
      shaped: fc.boolean(),
      seed: fc.nat(9999),
    });
    const property = fc.property(options, (scan) => {
      const points = scanPoints(scan).map(([khz, level]) => ({ khz, level }));
      for (const { state, overFloorDb } of judgeScan(points, true).channels) {
        if (overFloorDb > 8) expect(state).toBe('occupied');
        if (overFloorDb > 3) expect(state).not.toBe('clear');
      }
    });
    fc.assert(property, { seed: 4, numRuns: Number(process.env.FUZZ_RUNS ?? 500) / 5 });
  });

  test.each([
    ['too coarse', { stepKhz: 2000 }],
    ['no TV channel from side to side', { highKhz: 473_000 }],
    ['may be a station', relative({ highKhz: 476_000 })],
  ])('a scan that clears nothing says why: %s', (why, file) => {
    expect(judge(file).sources[0].problem).toMatch(why);
  });

  test('a scan of another band says why it cannot be attached', () => {
    const other = read({ lowKhz: 620_000, highKhz: 650_000 });
    const message = 'scan.csv covers 620–650 MHz, which measures none';
    expect(() => toScanFiles([other], NOW)).toThrow(message);
    expect(toScanFiles([other, read({})], NOW)).toEqual({
      scans: [stored({})],
      leftOut: expect.stringContaining(message),
    });
  });
});

describe('uneven noise', () => {
  /** The scan with each level passed through `change`. */
  const altered = (options, change) =>
    scanPoints(options)
      .map(([khz, level]) => `${khz},${change(khz, level).toFixed(1)}\n`)
      .join('');
  const inTvBand = (channels) => channels.filter((channel) => US_BAND_PLAN.tvChannels.includes(channel));

  test('a step in the noise does not vouch for a scan, but a weak station does', () => {
    for (const stepKhz of [540_000, 560_000]) {
      const scan = altered({ floorDbm: -108 }, (khz, level) => level + (khz < stepKhz ? 0 : 7));
      expect(televisionIn(scan)).toEqual([]);
    }
    expect(televisionIn({ occupied: { 20: 12 } })).toEqual([20]);
    expect(televisionIn({ occupied: [20, 21], shaped: false })).toEqual([20, 21]);
  });

  test.each([4, 6, 8, 12])('a filter that takes %i dB off above 616 MHz changes nothing', (lossDb) => {
    for (const occupied of [[18, 31], except([17, 18, 32, 36])]) {
      const options = { occupied, highKhz: 698_000, floorDbm: -100 };
      const scan = judge(altered(options, (khz, level) => level - (khz > 616_000 ? lossDb : 0)));
      expect(having('occupied', scan)).toEqual(occupied);
      expect(inTvBand(having('clear', scan))).toEqual(except(occupied));
      expect(scan.carriers).toEqual([]);
    }
  });

  test.each([
    ['a roll-off', (khz, level) => level - Math.max(0, khz - 590_000) * 0.0006],
    ['a step inside a channel', (khz, level) => level + (khz < 540_000 ? 0 : 8)],
  ])('%s errs towards occupied', (_, change) => {
    const scan = judge(altered({ occupied: [18, 31], highKhz: 616_000 }, change));
    const raised = scan.channels.filter(({ medianDbm }) => (medianDbm ?? -Infinity) >= scan.floorDbm + 6);
    expect(raised.length).toBeGreaterThan(10);
    expect(raised.filter(({ state }) => state !== 'occupied')).toEqual([]);
  });

  test.each([8, 12, 35])('square plateaus of %i dB side by side stay occupied', (heightDb) => {
    for (const channels of [channelsBetween(20, 27), channelsBetween(28, 36), US_BAND_PLAN.tvChannels]) {
      const occupied = Object.fromEntries(channels.map((channel) => [channel, heightDb]));
      expect(having('occupied', judge({ occupied, shaped: false, highKhz: 698_000 }))).toEqual(channels);
    }
  });

  test('mobile signals beside the pieces that mics may use do not close them', () => {
    const isMobile = (khz) => (khz > 617_250 && khz < 651_750) || (khz > 663_250 && khz < 672_750);
    const options = { occupied: US_BAND_PLAN.tvChannels, highKhz: 698_000, carriersKhz: [615_000] };
    const scan = judge(altered(options, (khz, level) => level + (isMobile(khz) ? 40 : 0)));
    expect(having('clear', scan)).toEqual(expect.arrayContaining([38, 44, 45, 46]));
    expect(carriersOf(scan)).toEqual([615_000]);
  });

  test.each([100, 225, 500])(
    'the weakest station of a full block is no floor, in %i kHz steps',
    (stepKhz) => {
      const occupied = { 25: 45, 26: 18, 27: 50, 28: 43, 29: 35 };
      const scan = judge({ occupied, lowKhz: 537_600, highKhz: 563_100, stepKhz, shaped: false });
      expectStates(scan, [25, 27, 28, 29], []);
    },
  );

  test('a low level makes a lone channel clear only if it is seen to be flat', () => {
    const block = { occupied: [21, 23], lowKhz: 512_000, highKhz: 530_000, floorDbm: -100, shaped: false };
    const isAtEdge = (khz) => (khz >= 518_000 && khz < 518_300) || (khz > 523_700 && khz < 524_000);
    const weakStation = altered({ ...block, stepKhz: 100 }, (khz, level) => level - (isAtEdge(khz) ? 5 : 0));
    expectStates(judge({ ...block, stepKhz: 100 }), [21, 23], [22]);
    expectStates(judge(weakStation), [21, 23], []);
    expectStates(judge({ ...block, stepKhz: 600 }), [21, 23], []);
  });

  test('stations 7 dB up are not clear in a coarse, noisy sweep', () => {
    const weak = [15, 18, 21, 24, 27, 30];
    const occupied = Object.fromEntries(weak.map((channel) => [channel, 7]));
    for (let seed = 1; seed <= 20; seed++) {
      const clear = having('clear', judge({ occupied, stepKhz: 1000, noiseDb: 2, shaped: false, seed }));
      expect(clear.filter((channel) => weak.includes(channel))).toEqual([]);
      expect(clear.length).toBeGreaterThan(8);
    }
  });

  test.each([-130, -120, -105])('padding at %i is unmeasured', (padding) => {
    const padded = (options, lowKhz) =>
      judge(altered(options, (khz, level) => (khz < lowKhz || khz > 560_000 ? padding : level)));
    expectStates(padded({ occupied: [18] }, 0), [18], [14, 15, 16, 17, ...channelsBetween(19, 28)]);
    expectStates(padded({ occupied: [18] }, 488_000), [18], [17, ...channelsBetween(19, 28)]);
    expectStates(padded({ occupied: US_BAND_PLAN.tvChannels }, 0), channelsBetween(14, 28), []);
  });

  test('a constant floor or a constant station is not padding', () => {
    const occupied = [18, 19, 30];
    const square = { occupied, shaped: false };
    expectStates(judge({ occupied, noiseDb: 0 }), occupied);
    expectStates(judge(altered(square, (_, level) => (level < -90 ? -105 : level))), occupied);
    expectStates(judge(altered(square, (_, level) => (level < -90 ? level : -60))), occupied);
  });
});

describe('merging', () => {
  test('occupied in any file of a day stays occupied', () => {
    const files = [
      { occupied: [20], carriersKhz: [480_000, 540_000] },
      { occupied: [25], carriersKhz: [480_000] },
    ];
    const scan = judge(...files);
    expectStates(scan, [20, 25]);
    expect(carriersOf(scan)).toEqual([480_000]);
  });

  test('a higher floor is not television, and does not hide a weak station', () => {
    const noisy = { lowKhz: 530_000, floorDbm: -88, stepKhz: 300 };
    const files = [{ highKhz: 560_000, occupied: { 26: 12 } }, noisy];
    expectStates(judge(...files), [26]);
    expect(judge(workbenchScanCsv(traceOf(...files))).carriers).toEqual([]);
  });

  test('relative levels are set on the calibrated floor', () => {
    const scan = judge({ highKhz: 530_000 }, relative({ lowKhz: 530_000, occupied: [30] }));
    expectStates(scan, [30]);
    expect(scan.calibrated).toBe(false);
    expect(scan.channels.find((row) => row.channel === 30).medianDbm).toBeCloseTo(-70, 0);
  });

  test('a channel split between two files is measured', () => {
    expectStates(judge({ highKhz: 533_000, occupied: [20] }, { lowKhz: 533_000 }), [20]);
  });

  test('a loud file that has no floor of its own takes that of the others', () => {
    expectStates(judge({}, { highKhz: 475_900, occupied: [14], shaped: false }), [14]);
  });
});

describe('exports', () => {
  const small = traceOf('470.000,-104.5\n470.010,-110\n470.025,-103\n');

  test('are written exactly, thinned to 25 kHz by the highest level', () => {
    expect(workbenchScanCsv(small)).toBe('470.000,-104.5\n470.025,-103.0\n');
    expect(wsmScanCsv(small)).toBe(
      'Receiver;micplan\r\nDate/Time;2027-01-06 09:00:00\r\nRFUnit;dBm\r\n\r\n\r\n' +
        'Frequency Range [kHz];470000;470025;25\r\nFrequency;RF level (%);RF level\r\n470000;;-104.5\r\n470025;;-103\r\n',
    );
  });

  test('read back the same', () => {
    const scan = traceOf({ occupied: [20], carriersKhz: [480_000] });
    for (const text of [workbenchScanCsv(scan), wsmScanCsv(scan)]) {
      expect(traceOf(text).points).toEqual(scan.points);
    }
  });

  test('of relative levels keep their states', () => {
    const scan = traceOf(relative({ occupied: [20] }));
    expectStates(judge(workbenchScanCsv(scan)), [20]);
    expectStates(judge(wsmScanCsv(scan)), [20]);
    expect(read(wsmScanCsv(scan)).calibrated).toBe(false);
  });
});

test('columns keep peaks, join points when zoomed in, and leave gaps empty', () => {
  const { points } = traceOf('470.0,-100\n470.1,-60\n470.2,-100\n480.0,-90\n480.1,-90\n');
  const level = (min, max = min) => ({ min, max });
  expect(traceColumns(points, [469_000, 481_000], 3)).toEqual([level(-100, -60), null, level(-90)]);
  expect(traceColumns(points, [470_025, 470_075], 1)).toEqual([level(-80)]);
});
