import * as z from 'zod';
import { EMPTY_SURVEY, isEmptySurvey, surveySchema } from '../survey/survey';
import { advisorySchema, type Advisory } from './advisory';

/** From the least sheltered, which is the cautious case. */
export const SURROUNDINGS = ['open', 'street', 'indoors'] as const;
export type Surroundings = (typeof SURROUNDINGS)[number];

export const SURROUNDINGS_NAMES: Record<Surroundings, string> = {
  open: 'Open air',
  street: 'Street',
  indoors: 'Indoors',
};

export const MAX_NAME_LENGTH = 120;

/** The name of a venue or a show. */
export const recordNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

/** What Saved lists: an advisory, with all that the user added to it. */
export const venueSchema = z.object({
  id: z.uuid(),
  name: recordNameSchema,
  surroundings: z.enum(SURROUNDINGS),
  advisory: advisorySchema,
  survey: surveySchema,
  editedAt: z.iso.datetime(),
});
export type Venue = z.infer<typeof venueSchema>;

const defaultName = ({ place }: Advisory): string => place.label.slice(0, MAX_NAME_LENGTH).trim();

/** A venue takes the id of its first run, and keeps it through later ones. */
export function venueOf(advisory: Advisory): Venue {
  return {
    id: advisory.id,
    name: defaultName(advisory),
    surroundings: 'open',
    advisory,
    survey: EMPTY_SURVEY,
    editedAt: advisory.createdAt,
  };
}

/** The user has not named it, set its surroundings or surveyed it. */
export function isUntouched({ name, surroundings, advisory, survey }: Venue): boolean {
  return name === defaultName(advisory) && surroundings === 'open' && isEmptySurvey(survey);
}
