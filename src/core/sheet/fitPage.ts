import { stepsOf, transcriptOf, type Box } from './boxes';
import { MARGIN, PAPERS, type Page, type Paper } from './page';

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
