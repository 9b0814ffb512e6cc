import { randomUUID } from 'node:crypto';
import { runAdvisory } from '@/core/advisory/runAdvisory';
import { venueOf } from '@/core/advisory/venue';
import type { DataSource } from '@/core/base/dataSource';
import { InputError } from '@/core/base/errors';
import { loadCatalogue } from '@/core/gear/catalogue';
import { outlookOf } from '@/core/outlook/outlook';
import { gazetteerGeocoder } from '@/core/places/gazetteerGeocoder';
import { withDoubtNoted } from '@/core/places/place';
import type { SheetInput } from '@/core/sheet/content';
import { EMPTY_SURVEY, withScans, type Survey } from '@/core/survey/survey';
import { print, writeOutput } from '../output';
import type { PlanningFlags } from '../planning/flags';
import { gearFrom, surroundingsFrom } from '../planning/fromFlags';
import { scoutJson, scoutText } from './scoutOutput';

export interface ScoutOptions extends PlanningFlags {
  model?: 'worst-case' | 'terrain';
  scan?: string[];
  trustScan?: boolean;
  plan?: boolean;
}

function checkOptions({ gear, model, indoors, plan, insideContours, spacing }: ScoutOptions): void {
  if (indoors && model === 'worst-case') throw new InputError('--indoors needs --model terrain.');
  if (plan && !gear) throw new InputError('--plan needs --gear. Run "micplan gear <text>" to find an id.');
  if (insideContours && !plan) throw new InputError('--inside-contours needs --plan.');
  if (spacing && !plan) throw new InputError('--spacing needs --plan.');
}

async function surveyOf({ scan, trustScan = false }: ScoutOptions, now: string): Promise<Survey> {
  if (!scan) return EMPTY_SURVEY;
  const { readScanFiles } = await import('../readScanFiles');
  const { toScanFiles } = await import('@/core/scans/toScanFiles');
  const { scans, leftOut } = toScanFiles(await readScanFiles(scan, now), now);
  if (leftOut) process.stderr.write(`${leftOut}\n`);
  return withScans(
    EMPTY_SURVEY,
    scans.map((file) => ({ ...file, confirmed: trustScan })),
  );
}

async function writeSheet(path: string, input: SheetInput): Promise<void> {
  const [{ layOutSheet }, { renderPdf }] = await Promise.all([
    import('@/core/sheet/layOutSheet'),
    import('@/core/sheet/renderPdf'),
  ]);
  const sheet = layOutSheet(input);
  await writeOutput(path, await renderPdf([sheet]));
  if (sheet.planPages.length === 0) return;
  const listPath = `${path.replace(/\.pdf$/i, '')}-frequencies.pdf`;
  await writeOutput(listPath, await renderPdf(sheet.planPages));
  process.stderr.write(`The plan is too long for the sheet, so its list is in ${listPath}.\n`);
}

export async function runScout(data: DataSource, text: string, options: ScoutOptions): Promise<void> {
  checkOptions(options);
  const surroundings = surroundingsFrom(options);
  const now = new Date();
  const createdAt = now.toISOString();
  const [[found], catalogue, survey] = await Promise.all([
    gazetteerGeocoder(data).search(text, 'US'),
    options.gear === undefined ? [] : loadCatalogue(data),
    surveyOf(options, createdAt),
  ]);
  const { indoors, licensed = false, paper } = options;
  const model = indoors || options.model === 'terrain' ? 'terrain' : 'worstCase';
  const venue = {
    ...venueOf(await runAdvisory(data, withDoubtNoted(found), { id: randomUUID(), createdAt })),
    surroundings,
    survey,
  };
  const outlook = outlookOf(venue, { model, licensed, units: 'km' }, gearFrom(options, catalogue));
  const plan = options.plan ? (await import('./scoutPlan')).scoutPlan(options, venue, catalogue) : null;
  if (options.pdf) await writeSheet(options.pdf, { outlook, plan: plan?.review ?? null, paper, now });
  const result = { outlook, plan, now };
  print(options, scoutJson(result), () => scoutText(result));
}
