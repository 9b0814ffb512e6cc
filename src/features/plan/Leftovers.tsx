import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CONTOUR_EXCEPTIONS } from '@/core/outlook/cautions';
import type { GearItem } from '@/core/gear/gearItem';
import { tunesAlike, withItem } from '@/core/plan/edits';
import type { PlanUnit } from '@/core/plan/plan';
import { changeGear, setInsideContours } from '@/core/plan/replan';
import { outsideContours, roomFor, wouldGainInside, type Room } from '@/core/plan/room';
import { LEGAL_ALTERNATIVES } from '@/core/plan/shortfall';
import type { Spectrum } from '@/core/plan/sites';
import { Button } from '@/ui/Button';
import { Column, Panel, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { NoteLink } from '../shared/NoteLink';
import { useGear } from '@/state/useGear';
import { ProfileButton } from './ProfileButton';
import { namesOf, type Planner } from './usePlanner';

interface Props {
  planner: Planner;
  spectrum: Spectrum;
}

interface Group {
  room: Room;
  units: PlanUnit[];
  /** The channels inside the contours, which the plan doesn't use yet, might serve it. */
  couldGoInside: boolean;
}

function groupsOf({ planner: { plan, outlook }, spectrum }: Props): Group[] {
  return plan.gear.flatMap((item) => {
    const units = plan.units.filter(({ gearId, tuning }) => gearId === item.id && !tuning);
    if (units.length === 0) return [];
    const room = roomFor(item, outlook, spectrum);
    return { room, units, couldGoInside: !plan.insideContours && wouldGainInside(room) };
  });
}

/** Stands above the frequencies, so that a plan with gaps never looks whole. */
export function LeftoversSummary(props: Props): ReactElement | null {
  const { plan, outlook, apply } = props.planner;
  const groups = groupsOf(props);
  if (groups.length === 0) return null;
  const couldGoInside = groups.some((group) => group.couldGoInside);
  return (
    <Panel>
      <Text variant="strong">{`No frequency for ${namesOf(groups.flatMap(({ units }) => units))}`}</Text>
      <Text variant="small">
        {couldGoInside
          ? 'The channels left are probably inside TV stations’ service areas, where FCC rules bar mics. See the legal alternatives and the licensees’ exceptions on this screen.'
          : 'The reason, or the channels to use, is listed after the frequencies.'}
      </Text>
      {couldGoInside && (
        <Button
          label="Plan the rest on the quietest channels"
          onPress={() => apply(setInsideContours(plan, outlook, true))}
        />
      )}
    </Panel>
  );
}

function GroupItem({ planner, group: { room, units } }: { planner: Planner; group: Group }): ReactElement {
  const { plan, outlook } = planner;
  const { item } = room;
  const current = useGear().items.find(({ id }) => id === item.id);
  const replaceWith = (next: GearItem): Promise<unknown> =>
    planner.apply(changeGear(plan, outlook, withItem(plan.gear, next)));
  // Gear that has any frequency has the button beside those.
  const lacksProfileButton =
    units.length === item.quantity &&
    room.grid !== null &&
    (plan.insideContours ? room : outsideContours(room)).stretches.length > 0;
  const isNewer = current && !tunesAlike(current, item);
  return (
    <ListItem
      title={namesOf(units, item.nickname)}
      detail={units[0].shortfall ?? undefined}
      testID={`leftover-${item.nickname}`}
    >
      {isNewer && (
        <Button
          kind="plain"
          icon="refresh"
          label="Use my changes from Gear"
          onPress={() => replaceWith({ ...current, quantity: item.quantity })}
        />
      )}
      {current && room.advice.barred && (
        <Button
          kind="plain"
          icon="edit"
          label={`Edit ${item.nickname} in Gear`}
          onPress={() => router.navigate(`/gear/${item.id}`)}
        />
      )}
      {lacksProfileButton && <ProfileButton planner={planner} item={item} />}
    </ListItem>
  );
}

/** Why each unit has no frequency, and the lawful ways out of a full band. */
export function Leftovers(props: Props): ReactElement {
  const { plan, outlook } = props.planner;
  const groups = groupsOf(props);
  const isFull =
    groups.some(({ couldGoInside }) => couldGoInside) ||
    plan.units.some(({ tuning }) => tuning?.grade === 'inside');
  return (
    <>
      {groups.length > 0 && (
        <Section title="No frequency">
          <View>
            {groups.map((group) => (
              <GroupItem key={group.room.item.id} planner={props.planner} group={group} />
            ))}
          </View>
        </Section>
      )}
      {isFull && (
        <>
          <Section title="Legal alternatives">
            <Text variant="small">
              These need no licence. The plan already uses VHF and the 600 MHz pieces where your gear tunes
              them.
            </Text>
            <Column gap="xs">
              {LEGAL_ALTERNATIVES.map((line) => (
                <Text key={line} variant="small" color="muted">
                  {line}
                </Text>
              ))}
            </Column>
            <Button
              kind="plain"
              icon="gear"
              label="Which band should I bring?"
              onPress={() => router.navigate(`/advisory/${outlook.advisory.id}/bands`)}
            />
          </Section>
          <Section title="Licensees’ exceptions">
            <Text variant="small">{CONTOUR_EXCEPTIONS}</Text>
            <NoteLink note="contours" label="The contour rule" />
          </Section>
        </>
      )}
    </>
  );
}
