import { advisoryAt, gearOf, LOS_ANGELES, view, WICHITA } from '../../../tests/support/advisories';
import { realData } from '../../../tests/support/data';
import { dataWithTransmitters } from '../../../tests/support/stations';
import { loadCatalogue } from '../gear/catalogue';
import { goodKhz, rankBands } from './bandRanking';
import { adviseOn, bestFor, whyNoBest } from './gearOutlook';
import { alternativesOf, headlineFor } from './cautions';

let open;
beforeAll(async () => {
  open = await advisoryAt(WICHITA, dataWithTransmitters([]));
});

const channelsOf = (list) => list.map(({ channel }) => channel);

async function custom(...rangesKhz) {
  const [item] = await gearOf('shure-ulx-d-g50');
  return { ...item, block: { ...item.block, rangesKhz } };
}

test('a sliver keeps its row but is not suggested', async () => {
  const advice = adviseOn(await custom([475_500, 484_000]), view(open));
  expect(channelsOf(advice.rows)).toEqual([14, 15, 16]);
  expect(channelsOf(advice.ranked)).toEqual([15, 16]);
});

test('a band that reaches the mobile bands gets nothing until it is called compliant', async () => {
  const item = await custom([596_000, 640_000]);
  const barred = adviseOn(item, view(open));
  expect([channelsOf(barred.rows), bestFor(barred), barred.fallbacks]).toEqual([[35, 36, 38], [], []]);
  expect(whyNoBest(barred)).toContain('compliant');
  expect(channelsOf(bestFor(adviseOn({ ...item, usCompliant: true }, view(open))))).toEqual([35, 36]);
});

test('licensed-only spectrum is a fallback only with a licence', async () => {
  const item = await custom([606_000, 608_000], [614_000, 616_000], [653_000, 663_000]);
  const lines = (licensed) => alternativesOf(adviseOn(item, view(open, { licensed })));
  expect(lines(false)).toEqual([
    '614–616 MHz: 20 mW EIRP, no licence needed',
    '657–663 MHz: 20 mW EIRP, no licence needed',
  ]);
  expect(lines(true)).toContain('653–657 MHz: 20 mW EIRP, licence needed');
});

test('gear with nothing in UHF gets its legal status, and VHF gear its own channels', async () => {
  const [block944, vhf] = await gearOf('lectrosonics-single-block-block-944,lectrosonics-ifb-vhf');
  expect(whyNoBest(adviseOn(block944, view(open)))).toMatch(/needs a licence/);
  expect(bestFor(adviseOn(vhf, view(open)))[0]).toMatchObject({
    channel: 7,
    verdict: expect.stringContaining('unchecked on VHF'),
  });
});

test('the headline tells a full city from a full band', async () => {
  const headline = async (place, spec) => {
    const outlook = view(await advisoryAt(place));
    return headlineFor(
      outlook,
      (await gearOf(spec)).map((item) => adviseOn(item, outlook)),
    ).title;
  };
  expect(await headline(LOS_ANGELES, 'shure-ulx-d-g50')).toBe('Try channels 17 and 19');
  expect(await headline(LOS_ANGELES, 'shure-ulx-d-h50')).toBe('Your bands are full here');
  expect(await headline({ lat: 39.74, lon: -104.98 }, 'shure-ulx-d-g50')).toBe('UHF is full here');
});

test('in Los Angeles the bands to bring are those that hold 17 and 19', async () => {
  const bands = rankBands(await loadCatalogue(realData), view(await advisoryAt(LOS_ANGELES)).ranked);
  const shure = (name) =>
    bands.find(({ blocks: [{ maker, blockName }] }) => maker === 'Shure' && blockName === name);
  expect([goodKhz(shure('G50')), goodKhz(shure('H50'))]).toEqual([12_000, 0]);
  expect(bands.map(goodKhz)).toEqual(bands.map(goodKhz).sort((a, b) => b - a));
});
