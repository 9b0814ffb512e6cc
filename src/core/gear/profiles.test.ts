import { profileOf as figures } from '../../../tests/support/coordination';
import { realData } from '../../../tests/support/data';
import { gearFromSpec, loadCatalogue, type CatalogBlock } from './catalogue';
import { gearItemSchema } from './gearItem';
import { needsWholeChannel, profileOf, tightProfileOf } from './profiles';

let catalogue: CatalogBlock[];
beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
});

const item = (series: string) =>
  gearFromSpec(catalogue, catalogue.find((band) => band.series === series)!.id)[0];

test.each([
  ['Axient Digital', 'maker', { ...figures(350, 75), filterKhz: 70_000 }],
  ['Axient Digital PSM', 'maker', figures(350, 75)],
  ['ULX-D', 'maker', figures(350, 75)],
  ['SLX-D', 'maker', figures(450, 200)],
  ['PSM1000', 'maker', figures(350, 250, 50)],
  ['BLX', 'maker', { ...figures(950, 225, 125, 175), im7TwoKhz: 150, im9TwoKhz: 150 }],
  ['EW-DX', 'maker', figures(600)],
  ['Digital 6000', 'maker', figures(400)],
  ['Wideband hybrid', 'mixed', figures(400, 100, 50)],
  ['DWX', 'ours', figures(400, 75)],
  ['PSM300', 'ours', figures(500, 150, 50)],
  ['MTP60', 'ours', figures(400, 100, 50)],
])('the profile of %s is from: %s', (series, origin, profile) => {
  const found = profileOf(item(series));
  expect([found.origin, found.profile]).toEqual([origin, profile]);
  expect(found.note.includes('our own')).toBe(origin !== 'maker');
});

test('the 2000 series has one profile for mics and another for IEMs', () => {
  expect(profileOf({ ...item('2000'), kind: 'mic' }).profile).toEqual(figures(400, 200, 150));
  expect(profileOf({ ...item('2000'), kind: 'iem' }).profile).toEqual(figures(500, 200, 200));
});

test('the note names recalled figures, and modes that need other spacing', () => {
  expect(profileOf(item('TRX/ZMT 3')).note).toContain('from Zaxcom (unconfirmed)');
  expect(profileOf(item('Axient Digital PSM')).note).toContain('Analogue FM needs 667 kHz');
});

test('the user’s figures win, also when stored without the seventh and ninth orders', () => {
  const profile = { spacingKhz: 300, im3TwoKhz: 80, im3ThreeKhz: 25, im5TwoKhz: 10 };
  expect(profileOf(gearItemSchema.parse({ ...item('BLX'), profile }))).toMatchObject({
    origin: 'user',
    profile: figures(300, 80, 25, 10),
  });
});

describe('tight spacing', () => {
  test.each([
    ['ULX-D', 'High Density', figures(125, 75), /Switch the units to High Density/],
    ['EW-DX', 'Link Density', figures(300), /Switch the units to Link Density/],
    [
      'SLX',
      'More Frequencies',
      { ...figures(1100, 300, 25, 50), im7TwoKhz: 50, im9TwoKhz: 25 },
      /nothing to switch/,
    ],
    ['PSM1000', null, figures(350, 250), /Three transmitters/],
  ])('of %s is %s', (series, mode, profile, cost) => {
    expect(tightProfileOf(item(series))).toEqual({ mode, profile, cost: expect.stringMatching(cost) });
  });

  test('starts from the user’s figures, and is null when nothing is tighter', () => {
    const own = { ...item('PSM300'), profile: figures(700, 90, 40) };
    expect(tightProfileOf(own)?.profile).toEqual(figures(700, 90));
    expect(tightProfileOf(item('SLX-D'))).toBeNull();
    expect(tightProfileOf({ ...item('ULX-D'), profile: figures(125, 75) })).toBeNull();
  });
});

test('only Spectera needs a whole channel', () => {
  expect(catalogue.filter(needsWholeChannel).map((band) => band.series)).toEqual(['Spectera', 'Spectera']);
});
