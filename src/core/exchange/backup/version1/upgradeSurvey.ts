import * as z from 'zod';
import { listOf } from '../../../base/format';
import { pointsOf } from '../../../scans/bins';
import { packLevels, unpackTenths } from '../../../scans/packedLevels';
import { mergedFromSchema, scanIdOf, type ScanFile } from '../../../scans/scanFile';
import { surveySchema, type Survey } from '../../../survey/survey';

const { carriers, files } = mergedFromSchema.shape;

const scanV1Schema = z.object({
  sources: z.array(files.element.extend({ name: z.string(), format: z.string(), note: z.string() })).min(1),
  reading: z.object({
    calibrated: z.boolean(),
    channels: z.array(z.object({ channel: z.int(), state: z.string() })),
    carriers,
  }),
  /** A level for every bin of `bins.ts`. */
  trace: z.string().regex(/^[A-Za-z\d+/]{28805}[AQgw]==$/),
  importedAt: z.iso.datetime(),
  confirmed: z.boolean(),
});

/** The files were merged as they came, so they stay one, under all their names. */
function upgradeScan({
  sources,
  reading,
  trace,
  importedAt,
  confirmed,
}: z.infer<typeof scanV1Schema>): ScanFile {
  const levels = packLevels(pointsOf(unpackTenths(trace)));
  const every = (key: 'name' | 'format' | 'note'): string[] => [...new Set(sources.map((each) => each[key]))];
  return {
    id: scanIdOf(levels),
    name: listOf(every('name')),
    format: listOf(every('format')),
    note: every('note').join('. '),
    scannedAt: importedAt,
    calibrated: reading.calibrated,
    confirmed,
    levels,
    mergedFrom: {
      occupied: reading.channels.filter(({ state }) => state === 'occupied').map(({ channel }) => channel),
      carriers: reading.carriers,
      files: sources.map(({ television, clear }) => ({ television, clear })),
    },
  };
}

export const upgradedSurveySchema = surveySchema
  .omit({ scans: true })
  .extend({ scan: scanV1Schema.nullable() })
  .transform(({ scan, ...rest }): Survey => ({ scans: scan ? [upgradeScan(scan)] : [], ...rest }));
