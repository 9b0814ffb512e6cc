import { useMemo } from 'react';
import { adviseOn, type GearAdvice } from '@/core/outlook/gearOutlook';
import { outlookOf, type Outlook } from '@/core/outlook/outlook';
import type { Viewpoint } from '@/core/outlook/settings';
import type { Job } from '@/core/plan/job';
import { useGear } from './useGear';
import { useSettings } from './useSettings';

export function useViewpoint(): Viewpoint {
  const { model, indoors, licensed, units } = useSettings();
  return useMemo(() => ({ model, indoors, licensed, units }), [model, indoors, licensed, units]);
}

export function useOutlook({ advisory, survey }: Job): Outlook {
  const viewpoint = useViewpoint();
  return useMemo(() => outlookOf(advisory, survey, viewpoint), [advisory, survey, viewpoint]);
}

/** Always from the current gear, never from the gear at the time of the run. */
export function useGearAdvice(outlook: Outlook): GearAdvice[] {
  const { items } = useGear();
  return useMemo(() => items.map((item) => adviseOn(item, outlook)), [items, outlook]);
}
