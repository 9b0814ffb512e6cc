import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatFrequency } from '@/core/base/format';
import { presetTableOf } from '@/core/gear/presets';
import type { Tuning } from '@/core/plan/review/lines';
import { Column, Panel, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { Verdict } from '@/ui/Verdict';
import type { Member } from '../planner';

function Reading({ label, value, isMain }: { label: string; value: string; isMain?: boolean }): ReactElement {
  return (
    <Column gap="none" align="center">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="figure" maxFontSizeMultiplier={isMain ? 1.1 : 2} style={isMain && styles.main}>
        {value}
      </Text>
    </Column>
  );
}

/** What the unit's display should read. Preset gear is set by group and channel, so those lead. */
function Display({ tuning: { frequencyKhz, preset, switchCode } }: { tuning: Tuning }): ReactElement {
  return (
    <Panel gap="lg" style={styles.display} testID="display">
      {preset && (
        <Row wrap style={styles.pair}>
          <Reading isMain label="Group" value={preset.group} />
          <Reading isMain label="Channel" value={preset.channel} />
        </Row>
      )}
      <Reading isMain={!preset} label="MHz" value={formatFrequency(frequencyKhz)} />
      {switchCode && <Reading label="Switches" value={switchCode} />}
    </Panel>
  );
}

export function UnitCard({ line: { name, tuning, fromKhz, kept, dialled }, group }: Member): ReactElement {
  const task = dialled
    ? 'Ticked off already.'
    : kept
      ? 'No change from its last plan.'
      : `Set its transmitter and receiver to this.${fromKhz ? ` It was on ${formatFrequency(fromKhz)}.` : ''}`;
  return (
    <Column gap="md" aria-live="polite">
      <Column gap="none">
        <Text variant="figure" level={2}>
          {name}
        </Text>
        <Text color="muted">{[group.post, group.title].filter(Boolean).join(' · ')}</Text>
      </Column>
      {tuning ? (
        <>
          {tuning.problem && <Notice kind="warning" title="Not safe" message={tuning.problem.text} />}
          <Display tuning={tuning} />
          <Row wrap style={styles.facts}>
            <Verdict variant="strong" text={tuning.verdict} tone={tuning.problem ? null : tuning.tone} />
            {tuning.permission === 'allowed' && <Text color="muted">{`Limit ${tuning.power}`}</Text>}
          </Row>
          <Text>{tuning.problem ? 'Go back to the plan and move it first.' : task}</Text>
          {tuning.preset && presetTableOf(group.item)?.unconfirmed && (
            <Text variant="small" color="muted">
              This preset is unconfirmed: check its MHz in the manual.
            </Text>
          )}
          {group.tight?.mode && <Notice title={group.tight.mode} message={group.tight.cost} />}
        </>
      ) : (
        <Panel>
          <Text>{group.shortfall?.text}</Text>
        </Panel>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  display: { paddingVertical: SPACE.xl },
  pair: { justifyContent: 'space-evenly' },
  facts: { justifyContent: 'space-between', rowGap: 0 },
  main: { fontSize: 68, lineHeight: 76 },
});
