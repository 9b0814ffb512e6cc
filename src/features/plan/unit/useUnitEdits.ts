import { formatFrequency } from '@/core/base/format';
import { withStar, withUnitName } from '@/core/gear/units';
import type { Unit } from '@/core/plan/groups';
import { markBad, type Replacement } from '@/core/plan/markBad';
import { describeMoves, unitsNamed } from '@/core/plan/moves';
import type { Line } from '@/core/plan/review/lines';
import type { Show } from '@/core/plan/show';
import { serveStar } from '@/core/plan/star';
import { stopOf } from '@/core/plan/today';
import { withMoves, type Planner } from '../planner';
import { useItemEdit } from '../useItemEdit';

interface UnitEdits {
  markBad(line: Line, onDone: () => void): Promise<void>;
  setStar(unit: Unit, starred: boolean): Promise<void>;
  rename(unit: Unit, name: string): Promise<void>;
}

function agreementTo({ moves: [own, ...others] }: Replacement): string {
  if (others.length > 0) return `Retune ${unitsNamed(others.map(({ name }) => name))} as well`;
  return own.toKhz ? `Move ${own.name} anyway` : 'Mark bad anyway';
}

/** The edits to one unit that reach beyond it: into Gear, or to other units' frequencies. */
export function useUnitEdits(planner: Planner): UnitEdits {
  const { at, run, apply, ask } = planner;
  const editItem = useItemEdit(at);

  async function replace({ id, name, tuning }: Line, onDone: () => void): Promise<void> {
    const replacement = tuning && (await run(markBad(at, tuning.frequencyKhz, id)));
    if (!replacement) return;
    const { show, moves, drawback, needsAsking } = replacement;
    const bad = formatFrequency(tuning.frequencyKhz);
    const { toKhz, display } = moves.at(0) ?? {};
    const outcome =
      moves.length === 1 && toKhz
        ? `Retune ${name} to ${formatFrequency(toKhz)}${display ? `, ${display}` : ''}.`
        : describeMoves(moves);
    async function agree(): Promise<void> {
      onDone();
      await apply(show, `Marked ${bad} bad. ${outcome}`.trim());
    }
    if (!needsAsking) return agree();
    ask({
      title: `Mark ${bad} bad?`,
      moves,
      drawback,
      message: toKhz ? undefined : `No other frequency is free for ${name}. The plan will offer options.`,
      answers: [{ label: agreementTo(replacement), onPress: agree }],
    });
  }

  async function setStar({ id, name, owner, number }: Unit, starred: boolean): Promise<void> {
    const edit = editItem(
      owner,
      (item) => withStar(item, number, starred),
      (item) => withStar(item, number, !starred),
    );
    async function store(show: Show): Promise<void> {
      const { spares, frequenciesKhz } = stopOf({ ...at, show });
      const lacksSpare = starred && id in frequenciesKhz && spares.every(({ unitId }) => unitId !== id);
      const done = `${starred ? 'Starred' : 'Unstarred'} ${name}.${lacksSpare ? ' There is no room for its spare.' : ''}`;
      await apply(show, withMoves(planner, done), edit.aside);
    }
    const served = starred ? await run(serveStar(edit.at, id)) : { show: edit.at.show, offer: null };
    if (!served) return;
    const { show, offer } = served;
    if (!offer) return store(show);
    ask({
      title: `Retune for ${name}?`,
      message: offer.gain,
      drawback: offer.drawback,
      moves: offer.moves,
      answers: [
        { label: 'Star and retune', onPress: () => store(offer.show) },
        { label: 'Star only', onPress: () => store(show) },
      ],
    });
  }

  async function rename({ name, owner, number }: Unit, text: string): Promise<void> {
    if (text.trim() === name) return;
    const given = owner.units.find((unit) => unit.number === number)?.name ?? '';
    const edit = editItem(
      owner,
      (item) => withUnitName(item, number, text),
      (item) => withUnitName(item, number, given),
    );
    await apply(edit.at.show, `Renamed ${name}.`, edit.aside);
  }

  return { markBad: replace, setStar, rename };
}
