import * as z from 'zod';
import { placeSchema } from '../places/place';
import { countrySchema } from '../regions/countries';

export const MODELS = ['worstCase', 'terrain'] as const;

/** A value that is missing or damaged falls back to its safe default, alone. */
export const settingsSchema = z.object({
  myGearOnly: z.boolean().catch(false),
  units: z.enum(['km', 'mi']).catch('km'),
  lastCountry: countrySchema.catch('US'),
  licensed: z.boolean().catch(false),
  model: z.enum(MODELS).catch('worstCase'),
  paper: z.enum(['letter', 'a4']).catch('letter'),
  searchOnDevice: z.boolean().catch(false),
  recentSearches: z.array(placeSchema).catch([]),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The settings that change how a venue reads. */
export type Viewpoint = Pick<Settings, 'model' | 'licensed' | 'units'>;
