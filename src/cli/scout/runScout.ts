import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { adviseOn } from '@/core/outlook/gearOutlook';
import { outlookOf, type Outlook } from '@/core/outlook/outlook';
import { runAdvisory } from '@/core/advisory/runAdvisory';
import type { DataSource } from '@/core/base/dataSource';
import { InputError } from '@/core/base/errors';
import { gearFromSpec, loadCatalogue } from '@/core/gear/catalogue';
import type { GearItem } from '@/core/gear/gearItem';
import { gazetteerGeocoder } from '@/core/places/gazetteerGeocoder';
import type { Plan } from '@/core/plan/plan';
import type { SheetInput } from '@/core/sheet/content';
import type { Paper } from '@/core/sheet/page';
import { finish } from '@/core/base/steps';
import { EMPTY_SURVEY, withScans, type Survey } from '@/core/survey/survey';
import { print, type OutputOptions } from '../output';
import { scoutJson, scoutText } from './scoutOutput';

export interface ScoutOptions extends OutputOptions {
  gear?: string[];
  model?: 'worst-case' | 'terrain';
  indoors?: boolean;
  licensed?: boolean;
  compliant?: boolean;
  scan?: string[];
  trustScan?: boolean;
  plan?: boolean;
  insideContours?: boolean;
  pdf?: string;
  paper: Paper;
}

function checkOptions({ gear, model, indoors, plan, insideContours }: ScoutOptions): void {
  if (indoors && model === 'worst-case') throw new InputError('--indoors needs --model terrain.');
  if (plan && !gear) throw new InputError('--plan needs --gear. Run "micplan gear <text>" to find an id.');
  if (insideContours && !plan) throw new InputError('--inside-contours needs --plan.');
}

async function gearOf(data: DataSource, { gear, compliant = false }: ScoutOptions): Promise<GearItem[]> {
  if (!gear) return [];
  return gearFromSpec(await loadCatalogue(data), gear.join(',')).map((item) => ({
    ...item,
    usCompliant: compliant,
  }));
}

async function surveyOf({ scan, trustScan = false }: ScoutOptions, now: string): Promise<Survey> {
  if (!scan) return EMPTY_SURVEY;
  const { readScanFiles } = await import('../readScanFiles');
  const { toScanFiles } = await import('@/core/scans/toScanFiles');
  const { scans } = toScanFiles(await readScanFiles(scan), now);
  return withScans(
    EMPTY_SURVEY,
    scans.map((file) => ({ ...file, confirmed: trustScan })),
  );
}

async function planOf(
  outlook: Outlook,
  gear: GearItem[],
  { plan, insideContours = false }: ScoutOptions,
): Promise<Plan | null> {
  if (!plan) return null;
  const { makePlan } = await import('@/core/plan/makePlan');
  return finish(
    makePlan({ outlooks: [outlook], gear, insideContours, createdAt: outlook.advisory.createdAt }),
  );
}

async function writeSheet(path: string, input: SheetInput): Promise<void> {
  const [{ layOutSheet }, { renderPdf }] = await Promise.all([
    import('@/core/sheet/layOutSheet'),
    import('@/core/sheet/renderPdf'),
  ]);
  const sheet = layOutSheet(input);
  await writeFile(path, await renderPdf([sheet]));
  if (sheet.planPages.length === 0) return;
  const listPath = `${path.replace(/\.pdf$/i, '')}-frequencies.pdf`;
  await writeFile(listPath, await renderPdf(sheet.planPages));
  process.stderr.write(`The plan is too long for the sheet, so its list is in ${listPath}.\n`);
}

export async function runScout(data: DataSource, text: string, options: ScoutOptions): Promise<void> {
  checkOptions(options);
  const now = new Date();
  const createdAt = now.toISOString();
  const [[place], gear, survey] = await Promise.all([
    gazetteerGeocoder(data).search(text, 'US'),
    gearOf(data, options),
    surveyOf(options, createdAt),
  ]);
  const { indoors = false, licensed = false } = options;
  const model = indoors || options.model === 'terrain' ? 'terrain' : 'worstCase';
  const advisory = await runAdvisory(data, place, { id: randomUUID(), createdAt });
  const outlook = outlookOf(advisory, survey, { model, indoors, licensed, units: 'km' });
  const plan = await planOf(outlook, gear, options);
  if (options.pdf) await writeSheet(options.pdf, { outlook, gear, plan, paper: options.paper, now });
  const result = { outlook, advice: gear.map((item) => adviseOn(item, outlook)), plan, now };
  print(options, scoutJson(result), () => scoutText(result));
}
