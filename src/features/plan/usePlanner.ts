import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { outlookOf, type Outlook } from '@/core/outlook/outlook';
import { InputError } from '@/core/base/errors';
import { countOf, formatFrequency, listOf } from '@/core/base/format';
import type { Job } from '@/core/plan/job';
import { clashesOf } from '@/core/plan/clashes';
import type { Plan, PlanUnit } from '@/core/plan/plan';
import { retunedUnits } from '@/core/plan/replan';
import { otherSiteOf } from '@/core/plan/sites';
import type { Steps } from '@/core/base/steps';
import { notifyWithUndo } from '@/ui/toast';
import { jobQuery, useChangeJob } from '@/state/useVenue';
import { useOutlook } from '@/state/useOutlook';
import { useSteps, type StepRunner } from '@/state/useSteps';
import { useStore } from '@/state/useStore';

const MAX_NAMED = 4;
const CLASH_TEXT = 'Some units clash: see the top of the plan.';

export interface Planner extends Pick<StepRunner, 'progress' | 'cancel'> {
  /** The stored plan, with what is known now of its other locations. */
  plan: Plan;
  outlook: Outlook;
  /** The units that the last change gave a new frequency. */
  retunedIds: string[];
  /** Stores a change that needs no search. */
  edit(change: (plan: Plan) => Plan): Promise<void>;
  /** Runs a search, stores its plan, says `done` and who must retune, and offers to undo. False if cancelled. */
  apply(steps: Steps<Plan>, done?: string): Promise<boolean>;
  remove(): Promise<void>;
}

/** `Lav 1 and Lav 2`, or when there are many `6 units`, or `6 Lav units` if they are of one gear item. */
export function namesOf(units: readonly { name: string }[], nickname?: string): string {
  if (units.length <= MAX_NAMED) return listOf(units.map(({ name }) => name));
  return countOf(units.length, nickname ? `${nickname} unit` : 'unit');
}

function describeRetuning(retuned: PlanUnit[]): string {
  const moved = retuned.filter(({ tuning }) => tuning);
  const dropped = retuned.filter(({ tuning }) => !tuning);
  const [only] = moved.length === 1 ? moved : [];
  const sentences = [
    only?.tuning
      ? `Tune ${only.name} to ${formatFrequency(only.tuning.frequencyKhz)}.`
      : moved.length > 0 && `New frequencies for ${namesOf(moved)}.`,
    dropped.length > 0 && `No frequency is left for ${namesOf(dropped)}.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'No unit changed frequency.';
}

const jobsOf = (results: { data?: Job }[]): (Job | undefined)[] => results.map(({ data }) => data);

export function usePlanner(job: Job, stored: Plan): Planner {
  const store = useStore();
  const outlook = useOutlook(venue);
  const changeJob = useChangeJob(job.advisory.id);
  const { progress, run, cancel } = useSteps();
  const [retunedIds, setRetunedIds] = useState<string[]>([]);
  const queries = stored.otherSites.map(({ advisoryId }) => jobQuery(store, advisoryId));
  const otherJobs = useQueries({ queries, combine: jobsOf });
  const plan = useMemo(() => {
    const otherSites = stored.otherSites.map((site, index) => {
      const other = otherJobs[index];
      return other ? otherSiteOf(outlookOf(other.advisory, other.survey, outlook.viewpoint)) : site;
    });
    return { ...stored, otherSites };
  }, [stored, otherJobs, outlook.viewpoint]);

  async function replace(next: Plan | null, message: string): Promise<void> {
    await changeJob(() => ({ plan: next }));
    notifyWithUndo(message, async () => {
      cancel();
      await changeJob((latest) => {
        // A deleted plan comes back even over the one that opening this screen has made since.
        if (next && latest.plan !== next)
          throw new InputError('The plan has changed since, so this can’t be undone.');
        return { plan: stored };
      });
      setRetunedIds([]);
    });
  }

  return {
    plan,
    outlook,
    progress,
    cancel,
    retunedIds,
    edit(change) {
      // A search that began before this change would overwrite it.
      cancel();
      return changeJob((latest) => ({ plan: latest.plan && change(latest.plan) }));
    },
    async apply(steps, done) {
      const next = await run(steps);
      if (!next) return false;
      const retuned = retunedUnits(plan, next);
      const outcome =
        retuned.length === 0 && clashesOf(next).length > 0 ? CLASH_TEXT : describeRetuning(retuned);
      await replace(next, done ? `${done} ${outcome}` : outcome);
      setRetunedIds(retuned.map(({ id }) => id));
      return true;
    },
    remove() {
      cancel();
      return replace(null, 'Plan deleted');
    },
  };
}
