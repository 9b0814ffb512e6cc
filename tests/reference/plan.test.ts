import { readFileSync } from 'node:fs';
import { gearFromSpec, loadCatalogue } from '@/core/gear/catalogue';
import { planLeftovers, planRows } from '@/core/plan/planRows';
import { moveAffected } from '@/core/plan/replan';
import { toScanFile } from '@/core/scans/toScanFiles';
import { readScan } from '@/core/scans/readScan';
import { finish } from '@/core/base/steps';
import { readCsv, realData, referencePath } from '../support/data';
import { advisoryAt, expectSound, NOW, planFor, view } from '../support/plan';

const BAG =
  'lectrosonics-wideband-hybrid-a1:8,lectrosonics-single-block-block-21:2,lectrosonics-wideband-hybrid-b1-us:2,sennheiser-ew-iem-g4-a:2';

const kit = async (spec) => gearFromSpec(await loadCatalogue(realData), spec);
const cities = () =>
  readCsv(referencePath('facts/cities-300.csv')).map(({ name, lat, lon }) => ({
    label: name,
    lat: Number(lat),
    lon: Number(lon),
    country: 'US',
  }));

test('in the 300 largest cities a bag kit gets a sound plan, and a whole one inside the contours', async () => {
  const gear = await kit(BAG);
  const short = [];
  for (const city of cities()) {
    const outlook = view(await advisoryAt(city));
    expectSound(planFor(outlook, gear), outlook);
    const inside = planFor(outlook, gear, { insideContours: true });
    expectSound(inside, outlook);
    if (planLeftovers(inside).length > 0) short.push(city.label);
  }
  expect(short).toEqual([]);
}, 180_000);

test('a real scan moves a plan off the channels that it finds occupied', async () => {
  const advisory = await advisoryAt(cities().find(({ label }) => label === 'Boise'));
  const bytes = readFileSync(referencePath('scans/formats/wwb7-ulxd-g50.sdb3'));
  const scan = { ...toScanFile(finish(readScan(bytes, 'scan.sdb3')), NOW), confirmed: true };
  const scanned = view(advisory, { survey: { scans: [scan] } });
  const plan = planFor(view(advisory), await kit('shure-ulx-d-g50:16'), { insideContours: true });
  const occupiedIn = (each) => planRows(each).filter(({ channel }) => channel === 14 || channel >= 18);
  expect(occupiedIn(plan).length).toBeGreaterThan(0);
  const moved = finish(moveAffected(plan, scanned));
  expectSound(moved, scanned);
  expect(occupiedIn(moved)).toEqual([]);
  expect(planRows(moved).length).toBeGreaterThan(8);
});
