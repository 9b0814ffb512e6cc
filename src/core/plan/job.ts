import * as z from 'zod';
import { advisorySchema } from '../advisory/advisory';
import { planSchema } from './plan';
import { surveySchema } from '../survey/survey';

/** An advisory with all that the user added to it: the unit that is saved, backed up and sent. */
export const jobSchema = z.object({
  advisory: advisorySchema,
  survey: surveySchema,
  plan: planSchema.nullable(),
});
export type Job = z.infer<typeof jobSchema>;
