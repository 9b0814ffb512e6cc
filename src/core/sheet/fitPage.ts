import { stack, stepsOf, transcriptOf, type Box } from './boxes';
import { footer, masthead, titleOf, warningBar, type Masthead } from './frame';
import { MARGIN, PAPERS, type Page, type Paper } from './page';
import { GAP } from './parts';

const FOOT_GAP = 8;

export interface Area {
  width: number;
  height: number;
  scale: number;
}

/** A page's two parts: one hangs from the top margin, the other stands on the bottom margin. */
export interface Draft {
  body: Box;
  foot: Box;
}

/** The room inside the margins, in the units of a drawing that is then multiplied by `scale`. */
export function areaOf(paper: Paper, scale = 1): Area {
  const { width, height } = PAPERS[paper];
  return { width: (width - 2 * MARGIN) / scale, height: (height - 2 * MARGIN) / scale, scale };
}

/** Negative when the draft is too long. */
export function roomLeft({ body, foot }: Draft, area: Area): number {
  return area.height - body.height - FOOT_GAP - foot.height;
}

export function pageOf(title: string, { body, foot }: Draft, paper: Paper, scale: number): Page {
  const { width, height } = PAPERS[paper];
  const footTop = Math.floor(height - MARGIN - foot.height * scale);
  return {
    title,
    width,
    height,
    steps: [...stepsOf(body, MARGIN, MARGIN, scale), ...stepsOf(foot, MARGIN, footTop, scale)],
    transcript: [...transcriptOf(body), ...transcriptOf(foot)],
  };
}

/** What each page of a list repeats, since pages get separated. */
export interface Frame {
  head: Masthead;
  warnings: string[];
  notes: string[];
}

export function framed({ head, warnings, notes }: Frame, body: Box, { width }: Area): Draft {
  return {
    body: stack([masthead(head, width), warningBar(warnings, width), body], GAP),
    foot: footer(notes, width),
  };
}

/** One page of a list. */
export function listPage(
  frame: Frame,
  body: Box,
  [index, count]: [number, number],
  paper: Paper,
  scale = 1,
): Page {
  const { kind } = frame.head;
  const head = { ...frame.head, kind: count > 1 ? `${kind} · page ${index + 1} of ${count}` : kind };
  return pageOf(titleOf(frame.head), framed({ ...frame, head }, body, areaOf(paper, scale)), paper, scale);
}
