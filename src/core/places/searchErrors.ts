import { InputError } from '../base/errors';

export const PLACE_NOT_FOUND = "Couldn't find that place — try a city or full address";

/** Ends the note on a town that has the name of a far bigger city abroad. */
export const NAMESAKE_ABROAD = 'which isn’t covered';

/** The place exists, but in none of the countries that the planner has data or rules for. */
export class OutsideCoverageError extends InputError {
  override name = 'OutsideCoverageError';

  constructor(hint?: string) {
    super(`That place is outside the US, Canada, the UK and Mexico${hint ? `. ${hint}` : ''}`);
  }
}
