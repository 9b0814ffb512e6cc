import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { gearTitle } from '@/core/gear/coverage';
import { entriesOf, type PlanEntry } from '@/core/plan/planRows';
import { Button } from '@/ui/Button';
import { Row, Section } from '@/ui/Layout';
import { FrequencyDialog } from './FrequencyDialog';
import { FrequencyRow } from './FrequencyRow';
import type { TroubleProps } from './PlanWarnings';
import { ProfileButton } from './ProfileButton';

const FOLDED_ROWS = 28;

/** Each gear item's frequencies, and then its spares. */
export function Frequencies({ planner, staleness, clashes }: TroubleProps): ReactElement {
  const { plan, retunedIds } = planner;
  const [openKhz, setOpenKhz] = useState<number>();
  // The gear below the fold follows the first paint.
  const shownCount = useDeferredValue(Infinity, 1);
  const [unfoldedIds, setUnfoldedIds] = useState<string[]>([]);
  const entries = entriesOf(plan);
  const open = entries.find(({ tuning }) => tuning.frequencyKhz === openKhz);
  const clashingKhz = new Set(clashes.flatMap(({ oursKhz }) => oursKhz));

  function flagsOf({ unit, tuning }: PlanEntry): string[] {
    return [
      staleness.frequencies.has(tuning.frequencyKhz) && 'No longer safe',
      clashingKhz.has(tuning.frequencyKhz) && 'Clashes',
      unit && retunedIds.includes(unit.id) && 'New',
      unit?.locked && 'Locked',
    ].filter((flag) => typeof flag === 'string');
  }

  return (
    <>
      {plan.gear.slice(0, shownCount).map((item) => {
        const own = entries.filter((entry) => entry.item === item);
        const shown = unfoldedIds.includes(item.id) ? own : own.slice(0, FOLDED_ROWS);
        return own.length === 0 ? null : (
          <Section
            key={item.id}
            title={gearTitle(item)}
            aside={
              <Row>
                <ProfileButton planner={planner} item={item} />
              </Row>
            }
            style={{ gap: 0 }}
          >
            <View>
              {shown.map((entry) => (
                <FrequencyRow
                  key={entry.unit?.id ?? entry.name}
                  entry={entry}
                  flags={flagsOf(entry)}
                  onPress={() => setOpenKhz(entry.tuning.frequencyKhz)}
                />
              ))}
              {shown.length < own.length && (
                <Button
                  kind="plain"
                  icon="down"
                  label={`Show all ${own.length}`}
                  onPress={() => setUnfoldedIds([...unfoldedIds, item.id])}
                />
              )}
            </View>
          </Section>
        );
      })}
      {open && <FrequencyDialog planner={planner} entry={open} onClose={() => setOpenKhz(undefined)} />}
    </>
  );
}
