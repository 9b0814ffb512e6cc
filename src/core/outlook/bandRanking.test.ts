import { marked, NOW, surveyed, venueAt, view } from '../../../tests/support/advisories';
import { realData } from '../../../tests/support/data';
import { loadCatalogue } from '../gear/catalogue';
import { channelsBetween } from '../regions/bandPlans';
import { bandAnswer, cautionsFor, describeRoom, rankBands } from './bandRanking';
import { cautionsOf, VHF_CAVEAT } from './cautions';

const bandsOf = async (maker, outlook) =>
  rankBands(await loadCatalogue(realData), outlook).filter(({ blocks }) => blocks[0].maker === maker);
const named = (bands, name) => bands.find(({ blocks }) => blocks[0].blockName === name);

test('in Los Angeles the bands to bring are those that hold TV 17 and 19', async () => {
  const bands = await bandsOf('Shure', view(await venueAt('Los Angeles', { surroundings: 'indoors' })));
  expect([bands[0], named(bands, 'G50')].map(describeRoom)).toEqual(Array(2).fill('12 MHz with full reach'));
  expect(named(bands, 'H50').outlook.line).toMatchObject({ where: 'Nothing allowed here', tone: 'poor' });
  expect(bandAnswer([named(bands, 'G50'), named(bands, 'G10'), named(bands, 'H50')])).toBe(
    'G50 and G10 (IEM): full reach',
  );
  const hasRoom = bands.map(({ outlook }) => Number(outlook.line.verdict !== null));
  expect(hasRoom.join('')).toMatch(/^1+0+$/);
});

test('a wider IEM band does not keep the mics out of the sentence', async () => {
  const bands = await bandsOf('Shure', view(await venueAt('Marfa')));
  expect(bandAnswer([named(bands, 'G10'), named(bands, 'G50')])).toBe('G50: full reach');
});

test('a band whose channels are all busy stays in the list, with nothing allowed', async () => {
  const venue = surveyed(await venueAt('Moab'), { marks: marked('busy', ...channelsBetween(7, 51)) });
  const bands = await bandsOf('Shure', view(venue));
  expect(named(bands, 'G50').allowed).toEqual([]);
  expect(bandAnswer(bands)).toBe('No Shure band has room here');
});

test('workable UHF comes before VHF, however wide', async () => {
  const venue = surveyed(await venueAt('Marfa', { surroundings: 'indoors' }), {
    marks: marked('busy', ...channelsBetween(15, 36)),
  });
  const bands = await bandsOf('Shure', view(venue));
  expect(named(bands, 'V50').allowed.length).toBeGreaterThan(1);
  expect(bands[0].outlook.line.where).toBe('TV 14');
});

test.each([
  ['San Diego', /of Mexico/],
  ['Moab', /permits? to build on TV/],
  ['Chicago', VHF_CAVEAT],
])('in %s the bands carry the advisory’s cautions', async (place, caution) => {
  const outlook = view(await venueAt(place));
  const cautions = cautionsFor(await bandsOf('Lectrosonics', outlook), outlook, new Date(NOW));
  expect(cautions).toEqual(expect.arrayContaining(cautionsOf(outlook, new Date(NOW))));
  expect(cautions.join()).toMatch(caution);
});
