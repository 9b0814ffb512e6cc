import * as z from 'zod';
import { countrySchema, type Country } from '../regions/countries';

export const placeSchema = z.object({
  id: z.string(),
  label: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  country: countrySchema,
  source: z.literal('geocoder'),
  /** `city` and `zip` are centres: the text named nothing more exact that the gazetteer holds. */
  kind: z.enum(['city', 'zip', 'airport', 'venue', 'coordinates']),
  /** How the text was read, when that is not obvious: an address resolved to its ZIP, or a mended typo. */
  note: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export interface Suggestion extends Place {
  /** On the first, what else the text may as well mean. It must then not be taken in silence. */
  orElse?: string;
}

export const DOUBT_OPENING = 'This may also mean';

/** For where nobody can be asked which place they mean: this one, with its doubt in its note. */
export function withDoubtNoted({ orElse, ...place }: Suggestion): Place {
  if (!orElse) return place;
  return { ...place, note: [`${DOUBT_OPENING} ${orElse}`, place.note].filter(Boolean).join('. ') };
}

export interface Geocoder {
  /** Up to five places, best first. Rejects when nothing matches. */
  search(text: string, country: Country): Promise<Suggestion[]>;
}
