import { realData } from '../../../tests/support/data';
import { COUNTRIES } from '../regions/countries';
import { gearFromSpec, loadCatalogue } from './catalogue';
import { isBarredInUs } from './usStanding';
import { verdictOn } from './verdict';

const item = async (id: string) => gearFromSpec(await loadCatalogue(realData), id)[0];

test.each([
  ['shure-ulx-d-g50', 'US', false, 'No licence needed', /^Vacant TV channels only, at up to 50 mW\.$/],
  [
    'shure-ulx-d-g50',
    'US',
    true,
    'Permitted with your licence',
    /^Vacant TV channels only, at up to 250 mW\.$/,
  ],
  ['shure-ulx-d-l50a', 'US', false, 'Part needs no licence', /^653–657 MHz: Part 74 .*\n657–663 MHz: /],
  ['shure-ulx-d-l50a', 'US', true, 'Permitted with your licence', /20 mW/],
  ['shure-psm1000-x1', 'US', false, 'Needs a licence', /Part 74 .* coordination/],
  ['shure-psm1000-x1', 'US', true, 'Permitted with your licence', /coordination/],
  ['shure-psm1000-x55', 'US', true, 'Part is permitted with your licence', /Keep off the rest\.$/],
  ['shure-ulx-d-j50', 'US', true, 'May be barred', /mobile bands/],
  ['sennheiser-ew-g3-e', 'US', true, 'Barred', /^Nothing/],
  ['deity-theos-global', 'US', false, 'No licence needed in 550–608 MHz', /mobile bands/],
  ['comtek-216-series-216', 'US', false, 'Other FCC rules apply', /Part 95/],
  ['comtek-72-series-72', 'US', false, 'Other FCC rules apply', /Part 15/],
  ['comtek-216-series-216', 'CA', false, 'Not a mic band here', /other ISED rules/],
  ['shure-ulx-d-g50', 'CA', false, 'No licence needed', /certified for Canada/],
  ['shure-ulx-d-g50', 'UK', false, 'Needs a licence', /^A coordinated licence/],
  [
    'sennheiser-ew-g3-gb',
    'UK',
    false,
    'Needs a licence',
    /^606.5–613.5 MHz: The shared .*\n614–648 MHz: A coord/,
  ],
  [
    'sennheiser-ew-g3-e',
    'UK',
    false,
    'Part needs no licence',
    /^823–832, 863–865 MHz: .*\nKeep off the rest/,
  ],
  ['lectrosonics-digital-941', 'UK', false, 'Can’t be used here', /^$/],
  ['shure-ulx-d-x52', 'UK', false, 'Can’t be used here', /unconfirmed/],
  ['sound-devices-a20-mini-spectraband', 'UK', false, 'Needs a licence in 470–608 MHz', /coordinated/],
  ['shure-ulx-d-g50', 'MX', false, 'May need a licence', /^Unconfirmed/],
  ['shure-ulx-d-x52', 'MX', false, 'May need no licence', /^Unconfirmed/],
] as const)('%s in %s, licensed %s: %s', async (id, country, licensed, headline, conditions) => {
  const verdict = verdictOn(await item(id), country, licensed);
  expect(verdict.headline).toBe(headline);
  expect(verdict.conditions.join('\n')).toMatch(conditions);
});

test('every band’s answer agrees with its standing, and a US licence counts only in the US', async () => {
  for (const block of await loadCatalogue(realData)) {
    const unit = { block, usCompliant: false };
    expect(verdictOn(unit, 'US', true).status === 'restricted').toBe(isBarredInUs(unit));
    for (const country of COUNTRIES.filter((each) => each !== 'US')) {
      expect(verdictOn(unit, country, true)).toEqual(verdictOn(unit, country, false));
    }
  }
});
