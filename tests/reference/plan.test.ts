import { readFileSync } from 'node:fs';
import { finish } from '@/core/base/steps';
import { repairStop } from '@/core/plan/planStop';
import { readScan } from '@/core/scans/readScan';
import { toScanFile } from '@/core/scans/toScanFiles';
import { gearOf, NOW, surveyed, venueAt, view } from '../support/advisories';
import { readCsv, referencePath } from '../support/data';
import { after, expectSound, later, linesAt, planned, reviewAt } from '../support/plan';

const BAG =
  'lectrosonics-wideband-hybrid-a1:8,lectrosonics-single-block-block-21:2,lectrosonics-wideband-hybrid-b1-us:2,sennheiser-ew-iem-g4-a:2';

test('in the 300 largest cities a bag kit gets a sound plan, and a whole one inside the service areas', async () => {
  const gear = await gearOf(BAG);
  const short = [];
  for (const { name, lat, lon } of readCsv(referencePath('facts/cities-300.csv'))) {
    const venue = await venueAt({ lat: Number(lat), lon: Number(lon) });
    expectSound(planned(venue, gear));
    const inside = planned(venue, gear, { insideContours: true });
    expectSound(inside);
    if (reviewAt(inside).tally.needChoice > 0) short.push(name);
  }
  expect(short).toEqual([]);
});

test.each(['wwb7-ulxd-g50.sdb3', 'rtlsdr-peak-held.csv'])(
  '%s moves a plan off the channels that it finds occupied',
  async (name) => {
    const venue = await venueAt('Moab');
    const scan = {
      ...toScanFile(finish(readScan(readFileSync(referencePath(`scans/formats/${name}`)), name)), NOW),
      confirmed: true,
    };
    const scanned = surveyed(venue, { scans: [scan] });
    const [occupied] = view(scanned).rows.filter(({ busy, permission }) => busy && permission === 'allowed');
    const gear = await gearOf('shure-axient-digital-g57:8');
    const at = later(
      planned({ ...venue, surroundings: 'indoors' }, gear, {
        arrivals: { 'gear-1:1': occupied.freqLowMHz * 1000 + 3000 },
      }),
      { venue: scanned },
    );
    expect(linesAt(at)[0].mark.text).toBe('Busy');
    const moved = after(at, repairStop);
    expectSound(moved);
    expect(reviewAt(moved).tally.tuned).toBe(8);
  },
);
