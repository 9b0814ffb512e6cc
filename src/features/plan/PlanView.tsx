import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { cautionsOf, DISCLAIMER } from '@/core/outlook/cautions';
import { countOf, formatDate } from '@/core/base/format';
import { clashesOf } from '@/core/plan/clashes';
import type { Plan } from '@/core/plan/plan';
import { planNotes } from '@/core/plan/planRows';
import { changeGear } from '@/core/plan/replan';
import { spectrumOf } from '@/core/plan/sites';
import { stalenessOf } from '@/core/plan/staleUnits';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useIsWide } from '@/ui/theme';
import type { VenueProps } from '../shared/VenueRoute';
import { Frequencies } from './Frequencies';
import { GearDialog } from './GearDialog';
import { Leftovers, LeftoversSummary } from './Leftovers';
import { PlanSetup } from './PlanSetup';
import { PlanTools } from './PlanTools';
import { PlanWarnings } from './PlanWarnings';
import { usePlanner } from './usePlanner';

export function PlanView({ job, stored }: VenueProps & { stored: Plan }): ReactElement {
  const { id, name } = job.advisory;
  const planner = usePlanner(job, stored);
  const { plan, outlook, progress } = planner;
  const isWide = useIsWide();
  const [openedAt] = useState(() => new Date());
  const [choosingGear, setChoosingGear] = useState(false);
  const spectrum = useMemo(() => spectrumOf(outlook, plan.otherSites), [outlook, plan.otherSites]);
  const staleness = useMemo(() => stalenessOf(plan, spectrum), [plan, spectrum]);
  const clashes = useMemo(() => clashesOf(plan), [plan]);
  const tunedCount = plan.units.filter(({ tuning }) => tuning).length;
  const [powerLimit, ...notes] = planNotes(plan);
  const cautions = [...notes, ...cautionsOf(outlook, openedAt)];

  const frequencies = (
    <Column gap="lg" style={isWide && styles.pane}>
      <Column>
        <Text variant="small" color="muted">
          {`${name} · ${tunedCount} of ${countOf(plan.units.length, 'unit')} · ${formatDate(plan.createdAt)}\n${powerLimit}`}
        </Text>
        <PlanWarnings planner={planner} staleness={staleness} clashes={clashes} />
        <LeftoversSummary planner={planner} spectrum={spectrum} />
      </Column>
      <Frequencies planner={planner} staleness={staleness} clashes={clashes} />
    </Column>
  );
  const details = (
    <Column gap="xl" style={isWide && styles.pane}>
      {cautions.length > 0 && <Notice message={cautions.join('\n')} />}
      <Leftovers planner={planner} spectrum={spectrum} />
      <PlanSetup planner={planner} onChooseGear={() => setChoosingGear(true)} />
      <Text variant="small" color="muted">
        {`Each verdict is the Terrain estimate, or what you found on site, when the unit was planned. ${DISCLAIMER}`}
      </Text>
    </Column>
  );

  return (
    <Screen
      title="Plan"
      back={`/advisory/${id}`}
      wide={isWide}
      action={<Button kind="plain" label="Choose gear" onPress={() => setChoosingGear(true)} />}
      footer={
        <>
          {progress ? (
            <Row gap="lg" style={styles.progress}>
              <Column grow>
                <ProgressBar label="Finding frequencies…" done={progress} />
              </Column>
              <Button label="Cancel" onPress={planner.cancel} />
            </Row>
          ) : null}
          <PlanTools planner={planner} />
        </>
      }
    >
      <Column gap="xl" style={isWide && styles.panes}>
        {frequencies}
        {details}
      </Column>
      {choosingGear && (
        <GearDialog
          planned={plan.gear}
          onSave={(gear) => planner.apply(changeGear(plan, outlook, gear), 'Gear changed.')}
          onClose={() => setChoosingGear(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', width: '100%', maxWidth: 1200, alignSelf: 'center' },
  pane: { flex: 1 },
  progress: { width: '100%' },
});
