import { stack, type Box } from './boxes';
import type { Content } from './content';
import { areaOf, pageOf, roomLeft, type Draft } from './fitPage';
import { footer, masthead, titleOf, warningBar } from './frame';
import type { Page, Paper } from './page';
import { planTable, type PlanContent } from './planTable';

const KIND = 'Wireless mic frequency list';
const AIR = 2.2;
const GAP = 8;

/** The whole plan, on as many pages as it needs. Each carries the warnings, since pages get separated. */
export function layOutPlanList(content: Content, plan: PlanContent, paper: Paper, scale = 1): Page[] {
  const { outlook, warnings, planNotes } = content;
  const area = areaOf(paper, scale);
  const { head, lines } = planTable(plan, area.width, AIR);
  const foot = footer(planNotes, area.width);
  const draft = (kind: string, some: Box[]): Draft => ({
    body: stack(
      [masthead(kind, outlook, area.width), warningBar(warnings, area.width), stack([head, ...some])],
      GAP,
    ),
    foot,
  });

  const room = roomLeft(draft(KIND, []), area);
  if (lines.some(({ height }) => height > room)) return layOutPlanList(content, plan, paper, scale * 0.9);
  const pages: Box[][] = [];
  let left = 0;
  for (const line of lines) {
    if (line.height > left) {
      pages.push([]);
      left = room;
    }
    pages[pages.length - 1].push(line);
    left -= line.height;
  }
  return pages.map((some, index) =>
    pageOf(
      titleOf(KIND, outlook),
      draft(`${KIND} · page ${index + 1} of ${pages.length}`, some),
      paper,
      scale,
    ),
  );
}
