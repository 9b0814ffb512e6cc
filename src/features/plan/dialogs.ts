import type { ComponentType } from 'react';
import { festivalDialog } from './festival/FestivalDialogs';
import type { DialogProps } from './planner';
import { RetuneDialog } from './RetuneDialog';
import { BadMarksDialog } from './settings/BadMarksDialog';
import { GearDialog } from './settings/GearDialog';
import { SpacingDialog } from './settings/SpacingDialog';
import { TroubleDialog } from './Trouble';

/** What the plan's buttons and menu can open, by name. */
export const DIALOGS = {
  acts: festivalDialog({ name: 'acts' }),
  addAct: festivalDialog({ name: 'act' }),
  badMarks: BadMarksDialog,
  gear: GearDialog,
  retunes: RetuneDialog,
  share: festivalDialog({ name: 'whose' }),
  spacing: SpacingDialog,
  trouble: TroubleDialog,
  zones: festivalDialog({ name: 'zones' }),
} satisfies Record<string, ComponentType<DialogProps>>;

export type DialogName = keyof typeof DIALOGS;
