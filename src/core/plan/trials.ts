// What the searches for options share.
import type { Steps } from '../base/steps';
import type { Change } from './choices';
import { shortfallOf } from './review/shortfall';
import type { Group, Scene } from './scene';
import type { Show } from './show';

export type Try = (change: Change) => Steps<Show>;

export interface Found {
  /** `retune` gives nothing up: it moves units that an edit had left alone. */
  kind: 'retune' | 'tighter' | 'otherBand' | 'insideContours';
  title: string;
  /** What it costs, in a line. */
  detail: string;
  /** The result: storing it applies the option. */
  show: Show;
}

export interface LeftOut {
  group: Group;
  unitIds: string[];
}

/** For each group that has some, the units that need a choice. */
export function leftOut(scene: Scene): LeftOut[] {
  return scene.groups.flatMap((group) => {
    const shortfall = shortfallOf(scene, group);
    return shortfall?.needsChoice ? { group, unitIds: shortfall.unitIds } : [];
  });
}

export const countLeftOut = (scene: Scene): number => leftOut(scene).flatMap(({ unitIds }) => unitIds).length;
