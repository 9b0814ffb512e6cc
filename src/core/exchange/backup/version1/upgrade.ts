// The one way from version 1's JSON to today's, for databases and backups alike. It reads no clock and draws no
// random id, so both give the same records. Import it lazily: most people never need it.
import * as z from 'zod';
import { advisorySchema } from '../../../advisory/advisory';
import { recordNameSchema, type Venue } from '../../../advisory/venue';
import type { Steps } from '../../../base/steps';
import type { Survey } from '../../../survey/survey';
import { knownSettings, type Backup } from '../backup';
import { checked, checkedEach } from '../checks';
import { planSchema, upgradedGearSchema, upgradePlans } from './upgradePlans';
import { upgradedSurveySchema } from './upgradeSurvey';

export { emptyShowAt, type PlannedVenue } from './upgradePlans';
export { planSchema, upgradedGearSchema, upgradedSurveySchema, upgradePlans };

const fileSchema = z.object({
  settings: z.record(z.string(), z.unknown()),
  gear: z.array(upgradedGearSchema),
  jobs: z.array(z.unknown()),
});

const jobSchema = z.compile(
  z.object({
    advisory: advisorySchema.extend({ name: recordNameSchema }),
    survey: upgradedSurveySchema,
    plan: planSchema.nullable(),
  }),
);

/** Version 1 kept no time of editing, so the latest finding gives it. */
export function upgradeVenue(
  { id, name, createdAt }: Record<'id' | 'name' | 'createdAt', string>,
  survey: Survey,
  settings: Record<string, unknown>,
): Omit<Venue, 'advisory'> {
  const editedAt = [
    ...survey.scans.map(({ scannedAt }) => scannedAt),
    ...survey.marks.map(({ markedAt }) => markedAt),
    survey.note?.writtenAt ?? createdAt,
  ].reduce((latest, date) => (date > latest ? date : latest), createdAt);
  // One switch served all places. It was hidden and ignored under Worst case, but stayed stored.
  const wasIndoors = settings.indoors === true && settings.model === 'terrain';
  return { id, name, surroundings: wasIndoors ? 'indoors' : 'open', survey, editedAt };
}

export function* upgradeBackup(json: unknown): Steps<Backup> {
  const { settings, gear, jobs: unchecked } = checked(fileSchema, json, 'the file');
  const jobs = yield* checkedEach(() => jobSchema, unchecked, 'advisory');
  const planned = jobs.flatMap(({ advisory: { id, name }, plan }) => (plan ? { id, name, plan } : []));
  return {
    settings: knownSettings(settings),
    ...upgradePlans(gear, planned),
    venues: jobs.map(({ advisory: { name, ...advisory }, survey }) => ({
      ...upgradeVenue({ ...advisory, name }, survey, settings),
      advisory,
    })),
  };
}
