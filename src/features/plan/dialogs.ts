import type { ComponentType } from 'react';
import type { DialogProps } from './planner';
import { RetuneDialog } from './RetuneDialog';
import { BadMarksDialog } from './settings/BadMarksDialog';
import { GearDialog } from './settings/GearDialog';
import { SpacingDialog } from './settings/SpacingDialog';
import { ShareDialog } from './ShareDialog';
import { TroubleDialog } from './Trouble';

/** What the plan's buttons and menu can open, by name. */
export const DIALOGS = {
  badMarks: BadMarksDialog,
  gear: GearDialog,
  retunes: RetuneDialog,
  share: ShareDialog,
  spacing: SpacingDialog,
  trouble: TroubleDialog,
} satisfies Record<string, ComponentType<DialogProps>>;

export type DialogName = keyof typeof DIALOGS;
