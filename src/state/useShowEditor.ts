import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Steps } from '@/core/base/steps';
import type { Show } from '@/core/plan/show';
import { isSamePlan, withTicksOf } from '@/core/plan/shows';
import { dismissToasts, notify, notifyWithUndo } from '@/ui/toast';
import { withDraft } from './unfinished';
import { showQuery, useShowActions } from './useShow';
import { useSteps, type StepRunner } from './useSteps';
import { useStore } from './useStore';

const MAX_UNDOS = 30;

/** The part of an edit that lies outside the show, in Gear or a venue. */
export interface Aside {
  make(): Promise<unknown>;
  undo(): Promise<unknown>;
}

interface Done {
  said: string;
  before: Show;
  after: Show;
  aside?: Aside;
}

export interface ShowEditor extends StepRunner {
  /**
   * Runs an edit in slices, stores it, and says so with an Undo. A newer edit cancels one that is still running,
   * which then resolves to false.
   */
  apply(edit: Show | Steps<Show>, say: string | ((after: Show) => string), aside?: Aside): Promise<boolean>;
  /** Takes back the show's latest edit, on whichever screen it was made. Null when there is none. */
  undo: (() => Promise<void>) | null;
}

/** The edits that led to this show. Once something else has changed it, such as an import, there are none. */
function leadingTo(show: Show | undefined, history: Done[] = []): Done[] {
  const last = history.at(-1);
  return show && last && isSamePlan(last.after, show) ? history : [];
}

export function useShowEditor(show: Show): ShowEditor {
  const client = useQueryClient();
  const { queryKey: showKey } = showQuery(useStore(), show.id);
  const { save } = useShowActions();
  const runner = useSteps();
  const historyKey = ['edits', show.id];
  const { data: history } = useQuery<Done[]>({ queryKey: historyKey, queryFn: skipToken, gcTime: Infinity });
  const canUndo = useMemo(() => leadingTo(show, history).length > 0, [show, history]);

  // A toast outlives the render that raised it.
  function latest(): { stored: Show; edits: Done[] } {
    const stored = client.getQueryData<Show>(showKey);
    return { stored: stored ?? show, edits: leadingTo(stored, client.getQueryData(historyKey)) };
  }

  async function undo(): Promise<void> {
    runner.cancel();
    dismissToasts(({ topic }) => topic === show.id);
    const { stored, edits } = latest();
    const last = edits.at(-1);
    if (!last) return;
    await last.aside?.undo();
    const restored = withTicksOf(stored, last.before);
    await withDraft({ kind: 'show', show: restored }, () => save(restored));
    client.setQueryData(historyKey, edits.slice(0, -1));
    notify(`Undone: ${last.said.split('. ')[0]}`);
  }

  const apply: ShowEditor['apply'] = async (edit, say, aside) => {
    runner.cancel();
    const after = 'stops' in edit ? edit : await runner.run(edit);
    if (!after) return false;
    const said = typeof say === 'string' ? say : say(after);
    const { stored: before, edits } = latest();
    await aside?.make();
    await save(withTicksOf(before, after));
    if (!aside && isSamePlan(before, after)) notify(said);
    else {
      client.setQueryData(historyKey, [...edits, { said, before, after, aside }].slice(-MAX_UNDOS));
      notifyWithUndo(said, undo, show.id);
    }
    return true;
  };

  return { ...runner, apply, undo: canUndo ? undo : null };
}
