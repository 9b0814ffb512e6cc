import { advisoryAt } from '../../../tests/support/advisories';

test.each([
  ['San Diego', 32.72, -117.16, ['MX']],
  ['Seattle', 47.61, -122.33, []],
  ['Detroit', 42.33, -83.05, []],
])('the neighbours listed only in part at %s', async (_, lat, lon, borders) => {
  expect((await advisoryAt({ lat, lon })).borders).toEqual(borders);
});

test('Canada’s stations are rated on their licensed channels', async () => {
  const portAngeles = await advisoryAt({ lat: 48.12, lon: -123.43 });
  expect(portAngeles.transmitters.filter(({ callsign }) => callsign === 'CIVI-DT')).toMatchObject([
    { channel: 28, country: 'CA', unconfirmed: false, antennaBasis: 'filed', sharedWith: [] },
  ]);
  expect(portAngeles.terrain.channels.find(({ channel }) => channel === 28).rating).toBe('Avoid');
});

test('a quiet channel near Canada can be Recommended', async () => {
  const minot = await advisoryAt({ lat: 48.23, lon: -101.3 });
  expect(minot.terrain.channels.map(({ rating }) => rating)).toContain('Recommended');
});
