import * as z from 'zod';

export const COUNTRIES = ['US', 'CA', 'UK', 'MX'] as const;
export const countrySchema = z.enum(COUNTRIES);
export type Country = z.infer<typeof countrySchema>;

export const COUNTRY_NAMES: Record<Country, string> = {
  US: 'United States',
  CA: 'Canada',
  UK: 'United Kingdom',
  MX: 'Mexico',
};
