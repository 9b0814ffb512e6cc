// There are no streets in the gazetteer. An address resolves to a venue named with it, or to its ZIP or town.
import { ABROAD, type Entry } from './entry';
import { followsStreet, KNOWN_TOWN_POPULATION, type Locality } from './localities';
import { bestOfEachFirst, FAR_BIGGER, type Match, type Search } from './nameSearch';
import { qualifiersEndingAt } from './qualifiers';
import { sitesIn } from './sitesIn';
import { isCode, type Word } from './words';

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
    return rivals.map((entry) => ({ ...noted(entry, CONFLICT_NOTE), orElse: rivals[1] }));
  }
  const placed = (lead.length > 0 || isDoubtful) && (hasStreet ? CITY_NOTE : UNLISTED_NOTE);
  const isRival = ({ entry, score }: Match): boolean =>
    entry.region !== towns[0].entry.region && score * FAR_BIGGER > towns[0].score;
  const doubt = towns.some(isRival) && NO_STATE_NOTE;
  return towns.map(({ entry, note, score }) => ({ ...noted(entry, note, placed, doubt), score }));
}

/** What seems a town may be a state ("Tipitina's, LA"), a name ("George Washington Hall") or abroad ("Nelson, NZ"). */
function areaInstead(words: Word[], { start, end, towns, zip, isDoubtful }: Locality): string | undefined {
  if (zip || towns.length === 0) return undefined;
  const [state] = qualifiersEndingAt(words, end).find((each) => each.start === start)?.regions ?? [];
  if (state?.country === 'US') return `somewhere in the state of ${state.name}`;
  const { endsPart, isCapitals } = words[end - 1];
  const runsOn = isDoubtful && !endsPart && !isCapitals && qualifiersEndingAt(words, end).length > 0;
  if (runsOn) return 'something of that name in another town';
  const isUnknownCode =
    end === words.length - 1 && isCode(words[end]) && qualifiersEndingAt(words, end + 1).length === 0;
  return isUnknownCode ? 'a place abroad' : undefined;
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
      if (sites.length > 0) return sites;
      const orElse = areaInstead(words, locality);
      return centresOf(locality, lead, hasStreet).map((centre) => ({ orElse, ...centre }));
    }),
  );
  const doubtful = addresses.filter((_, index) => localities[index].isDoubtful);
  const firm = addresses.filter((each) => !doubtful.includes(each));
  const second = (firm.length > 0 ? firm : doubtful).at(1)?.[0].entry;
  return bestOfEachFirst([...firm, ...doubtful]).map((match) => ({
    ...match,
    orElse: second ?? match.orElse,
  }));
}
