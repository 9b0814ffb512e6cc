import type { Outlook } from '../outlook/outlook';
import type { GearItem } from '../gear/gearItem';
import type { Steps } from '../base/steps';
import { withGear } from './edits';
import { placeUnits } from './placeUnits';
import type { Plan } from './plan';
import { otherSiteOf } from './sites';

interface PlanInput {
  /** This place first, then any others across which the plan must hold. */
  outlooks: Outlook[];
  gear: GearItem[];
  insideContours: boolean;
  createdAt: string;
  seed?: number;
}

export function* makePlan({ outlooks, gear, insideContours, createdAt, seed = 1 }: PlanInput): Steps<Plan> {
  const [outlook, ...elsewhere] = outlooks;
  const empty: Plan = {
    createdAt,
    seed,
    licensed: outlook.viewpoint.licensed,
    insideContours,
    marginScale: 1,
    gear: [],
    units: [],
    spares: [],
    others: [],
    badKhz: [],
    otherSites: elsewhere.map(otherSiteOf),
  };
  return yield* placeUnits(withGear(empty, gear), outlook);
}
