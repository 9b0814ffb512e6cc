import { useState } from 'react';
import { InputError } from '@/core/base/errors';
import { readActName } from '@/core/plan/festival/acts';
import { kitsOf, type Kit } from '@/core/plan/festival/kits';
import { dayOf, describeSet, readSet, type SetTime } from '@/core/plan/festival/setTimes';
import { kitAsText, kitFromText, withPlainNames, type TypedKit } from '@/core/plan/festival/typedKits';
import type { Act } from '@/core/plan/show';
import type { At } from '@/core/plan/today';
import { newIdentity } from '@/state/identity';

interface Typed {
  name: string;
  zone: string;
  set: string;
  kits: TypedKit[];
}

interface ActDraft {
  typed: Typed;
  change(changes: Partial<Typed>): void;
  isDirty: boolean;
  /** Undefined while it can't be read. */
  set: SetTime | null | undefined;
  errors: { name?: string; set?: string };
  /** Null while anything is wrong. */
  values: { act: Act; kits: Kit[] } | null;
}

function tried<Value>(read: () => Value): { value?: Value; error?: string } {
  try {
    return { value: read() };
  } catch (error) {
    if (error instanceof InputError) return { error: error.message };
    throw error;
  }
}

/** A new act starts in the zone and on the day of the last one added. */
function asText(at: At, act: Act | undefined): Typed {
  const { zone = at.show.zones[0], set } = act ?? at.show.acts.at(-1) ?? {};
  if (!act) return { name: '', zone, set: set && dayOf(set) > 1 ? `Day ${dayOf(set)}, ` : '', kits: [] };
  return { name: act.name, zone, set: set ? describeSet(set) : '', kits: kitsOf(at, act.id).map(kitAsText) };
}

export function useActDraft(at: At, act: Act | undefined): ActDraft {
  const [{ id, start }] = useState(() => ({ id: act?.id ?? newIdentity().id, start: asText(at, act) }));
  const [typed, setTyped] = useState(start);
  const name = tried(() => readActName(at.show, id, typed.name));
  const set = tried(() => readSet(typed.set));
  const kits = typed.kits.flatMap((kit) => kitFromText(kit) ?? []);
  return {
    typed,
    change: (changes) =>
      setTyped({ ...typed, ...changes, ...(changes.kits && { kits: withPlainNames(changes.kits) }) }),
    isDirty: JSON.stringify(typed) !== JSON.stringify(start),
    set: set.value,
    errors: { name: name.error, set: set.error },
    values:
      name.value && set.value !== undefined && kits.length === typed.kits.length
        ? { act: { id, name: name.value, zone: typed.zone, set: set.value }, kits }
        : null,
  };
}
