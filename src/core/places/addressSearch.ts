// There are no streets in the gazetteer. An address resolves to a venue named with it, or to its ZIP or town.
import { ABROAD, type Entry } from './entry';
import { followsStreet, KNOWN_TOWN_POPULATION, type Locality } from './localities';
import { bestOfEachFirst, FAR_BIGGER, type Match, type Search } from './nameSearch';
import { sitesIn } from './sitesIn';
import type { Word } from './words';

const ZIP_NOTE = 'Address placed at the center of its ZIP code';
const CITY_NOTE = 'Address placed at the center of its city';
const NO_STATE_NOTE = 'It names no state or country';
const CONFLICT_NOTE = 'The town and the ZIP code are far apart, so check which is right';
export const UNLISTED_NOTE = 'That exact place isn’t listed, so this is the center of its town';

const noted = (entry: Entry, ...notes: (string | false | undefined)[]): Match => ({
  entry,
  score: entry.weight,
  note: notes.filter(Boolean).join('. ') || undefined,
});

function centresOf(
  { towns, zip, rivalZip, isDoubtful }: Locality,
  lead: Word[],
  hasStreet: boolean,
): Match[] {
  if (zip) return [noted(zip, lead.length > 0 && ZIP_NOTE)];
  // "100 Main St, Paris" is written the American way, and "10 Rue de Rivoli, Paris" is not.
  if (towns[0].entry.region === ABROAD && !lead.some(({ inStreet }) => inStreet)) return [towns[0]];
  if (rivalZip) {
    // A village's name beside a far ZIP is more often a district that isn't listed.
    const [{ entry: town }] = towns;
    const rivals = town.weight >= KNOWN_TOWN_POPULATION ? [town, rivalZip] : [rivalZip, town];
    return rivals.map((entry) => noted(entry, CONFLICT_NOTE));
  }
  const placed = (lead.length > 0 || isDoubtful) && (hasStreet ? CITY_NOTE : UNLISTED_NOTE);
  const isRival = ({ entry, score }: Match): boolean =>
    entry.region !== towns[0].entry.region && score * FAR_BIGGER > towns[0].score;
  const doubt = towns.some(isRival) && NO_STATE_NOTE;
  return towns.map(({ entry, note }) => noted(entry, note, placed, doubt));
}

/** The places at these localities, in the order written. */
export async function matchAddresses(
  search: Search,
  words: Word[],
  localities: Locality[],
): Promise<Match[]> {
  const addresses = await Promise.all(
    localities.map(async (locality, index) => {
      const previous = localities
        .slice(0, index)
        .filter((each) => !each.isDoubtful || locality.isDoubtful)
        .pop();
      const lead = words.slice(previous?.end ?? 0, locality.start);
      const hasStreet = followsStreet(words, locality.start) || lead.some(({ inStreet }) => inStreet);
      // An itinerary may put the town first. After a street or a ZIP, what follows is only a remark.
      const isTownFirst = localities.length === 1 && !hasStreet && !locality.zip;
      const before = await sitesIn(search, lead, locality);
      const sites =
        isTownFirst && before.length === 0
          ? await sitesIn(search, words.slice(locality.end), locality)
          : before;
      return sites.length > 0 ? sites : centresOf(locality, lead, hasStreet);
    }),
  );
  const doubtful = addresses.filter((_, index) => localities[index].isDoubtful);
  return bestOfEachFirst([...addresses.filter((each) => !doubtful.includes(each)), ...doubtful]);
}
