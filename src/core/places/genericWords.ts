import { keyOf } from './fold';

/** Too common in the names of venues and airports to find one by. */
export const SITE_WORDS = new Set(
  `air airfield airport amphitheater and arena arts at auditorium base center city coliseum convention county
  field for force hall international memorial municipal music national of park performing regional stadium
  station studio studios the theater`.split(/\s+/),
);

/** Things that any town or shoot may have. With other words they do name a venue, as in "Square Garden". */
const FEATURE_WORDS = new Set(
  `area ballroom bay beach boardwalk bowl bridge campus canyon casino cathedral church civic club
  coast college complex country course creek district dome downtown expo fair fairgrounds falls farm festival
  forest garden gardens golf grounds harbor heights high hill hills hotel house island lake library lot main mall
  marina market motor mountain museum north south east west old opera pavilion pier plaza point port ranch resort
  river school shore speedway sports square state strip town trail university valley village
  waterfront zoo basecamp camp gate holding hospital location office parking room set stage venue`.split(
    /\s+/,
  ),
);

export function areGeneric(words: readonly string[]): boolean {
  return words.map((word) => keyOf([word])).every((key) => SITE_WORDS.has(key) || FEATURE_WORDS.has(key));
}

/** Named after the town that they are in. Parks, squares and stations are named after anything. */
const TOWN_FEATURES = new Set(
  `airport area beach boardwalk center city civic convention downtown fairgrounds harbor marina metro midtown
  pier strip uptown waterfront zoo`.split(/\s+/),
);

export function areTownFeatures(words: readonly string[]): boolean {
  return keyOf(words) !== 'center' && words.every((word) => TOWN_FEATURES.has(keyOf([word])));
}

/** After a city's name these mean that city's own: Denver Union Station, but not Madison Square Park. */
export const INSTITUTION_OPENERS = new Set(
  `aquarium art arts athletic ballet botanic botanical childrens city civic convention courthouse downtown film first
  hilton history hyatt marriott masonic municipal museum natural omni opera orchestra philharmonic public repertory
  science sheraton symphony union westin zoo`.split(/\s+/),
);

/** The word after one of these is part of a name, and not a town. */
export const NAME_OPENERS = new Set([
  'camp',
  'cape',
  'fort',
  'ft',
  'hotel',
  'lake',
  'mount',
  'mt',
  'new',
  'point',
  'the',
]);
