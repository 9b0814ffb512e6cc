import { randomUUID } from 'node:crypto';
import { act, configure, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { runAdvisory } from '@/core/advisory/runAdvisory';
import { venueOf } from '@/core/advisory/venue';
import { gearItemFrom, loadCatalogue } from '@/core/gear/catalogue';
import { gazetteerGeocoder } from '@/core/places/gazetteerGeocoder';
import { bundledData } from '@/services/bundledData';
import { writeGear } from '@/storage/gear';
import { writeShow } from '@/storage/shows';
import { writeSettings } from '@/storage/settings';
import { openStore } from '@/storage/store';
import { writeVenue } from '../../support/venues';
import { disk } from './sqlite';

configure({ asyncUtilTimeout: 5000 });

/** Starts the app on its real routes. Call it again to restart on the same database. */
export async function openApp(url = '/') {
  if (!screen.isDetached) screen.unmount();
  renderRouter('./src/app', { initialUrl: url });
  await screen.findAllByRole('heading');
}

/** Fake timers hold them back, where a device leaves none waiting on either side of a tap. */
const runMicrotasks = () => act(() => jest.runAllTicks());

export async function tap(name: string | RegExp, role = 'button') {
  runMicrotasks();
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
  runMicrotasks();
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** From Scout: searches, picks the suggestion, and waits for the advisory. */
export async function scout(text: string, suggestion: string) {
  await type('Where is the job?', text);
  fireEvent.press(await screen.findByText(suggestion));
  await screen.findByText('My gear only');
}

const write = async (work) => (await openStore()).write(work);
const identity = () => ({ id: randomUUID(), createdAt: new Date().toISOString() });

// The rest put things in the database before the app starts.

export async function seedGear(catalogId: string, fields = {}) {
  const block = (await loadCatalogue(bundledData)).find(({ id }) => id === catalogId);
  const item = { ...gearItemFrom(block, identity()), ...fields };
  await write((db) => writeGear(db, item));
  return item;
}

/** `advisory` overrides fields of the run, such as its date. */
export async function seedVenue(text: string, { advisory = {}, ...fields } = {}) {
  const [place] = await gazetteerGeocoder(bundledData).search(text, 'US');
  const venue = {
    ...venueOf({ ...(await runAdvisory(bundledData, place, identity())), ...advisory }),
    ...fields,
  };
  await write((db) => writeVenue(db, venue));
  return venue;
}

export const seedShow = (show) => write((db) => writeShow(db, show));

export const seedSettings = (changes) => write((db) => writeSettings(db, changes));

/** Lets timers and the work that waits on them run. */
export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export const savedNames = () => disk.rows('SELECT name FROM venues ORDER BY name').map(({ name }) => name);

export const channel = async (number: number) => within(await screen.findByTestId(`channel-${number}`));
