// Why some of a group's units have no frequency.
import { formatRanges, listOf } from '../../base/format';
import { ascending, sortedBy, unique } from '../../base/lists';
import { coverage } from '../../gear/coverage';
import { US_STANDING_TEXT, usStandingOf } from '../../gear/usStanding';
import { usableBy } from '../../outlook/lead';
import { prospectOf, verdictOf } from '../../outlook/prospects';
import { channelRangeKhz, channelRuns, isAboveTv } from '../../regions/channels';
import { describeLegalStatus } from '../../regions/overlap';
import { isInside } from '../airwaves';
import { channelsFor, type Group, type Scene } from '../scene';

export interface Shortfall {
  unitIds: string[];
  /** False for gear that is tuned by hand, which the text then explains. */
  needsChoice: boolean;
  text: string;
  /** The TV channels for gear that finds its own frequencies. */
  channels: number[];
  /** What the band's channels are, when none of them is open. */
  closedAs?: string[];
}

function closures({ airwaves }: Scene, { item }: Group): string[] {
  const conditions = usableBy(item, airwaves.conditions).filter(({ channel }) => !isAboveTv(channel));
  if (conditions.some(({ permission, finding }) => permission === 'allowed' && finding?.state !== 'busy'))
    return [];
  return [
    conditions.some(({ permission }) => permission === 'inside') && 'inside a TV station’s area',
    conditions.some(({ finding }) => finding?.state === 'busy') && 'busy',
    conditions.some(({ permission }) => permission === 'barred') && 'barred',
  ].filter((closure) => closure !== false);
}

function whyNoRoom(scene: Scene, group: Group): Pick<Shortfall, 'text' | 'closedAs'> {
  const { dial, tunable, room } = group;
  const inTv = ascending(unique(room.map(({ channel }) => channel).filter((channel) => !isAboveTv(channel))));
  const places = [
    inTv.length > 0 && `TV ${channelRuns(inTv)}`,
    room.some(({ channel }) => isAboveTv(channel)) && 'the 20 mW spectrum',
  ];
  const where = listOf(places.filter((place) => typeof place === 'string'));
  const lack = dial.kind === 'presets' ? 'No factory group has more free channels' : 'There was no more room';
  if (where) return { text: `${lack} in ${where}.` };
  if (tunable.some((stretch) => scene.stop.choices.insideContours || !isInside(stretch)))
    return { text: 'Signals in the scan, or frequencies marked bad, cover all that it may use.' };
  const closedAs = closures(scene, group);
  return closedAs.length > 0
    ? { closedAs, text: `Nothing is allowed in this band here: each channel is ${closedAs.join(', or ')}.` }
    : { text: 'None of its frequencies lies well inside an allowed channel, on the US 25 kHz grid.' };
}

/** Its best channels, and among equals those that the plan leaves empty. */
function suggestedChannels({ airwaves, tuned }: Scene, group: Group, fillsChannel: boolean): number[] {
  const taken = tuned.flatMap((unit) =>
    unit.group === group ? [] : [airwaves.spotAt(unit.frequencyKhz).channel],
  );
  const open = group.room.filter(
    ({ channel }) => !isAboveTv(channel) && !(fillsChannel && taken.includes(channel)),
  );
  return ascending(
    channelsFor(
      group,
      sortedBy(open, ({ rank, channel }) => [rank, Number(taken.includes(channel))]),
    ),
  );
}

/** The unit may land anywhere in a channel, so it is told the whole channel's reach, as on the advisory. */
function channelAdvice({ airwaves, venue }: Scene, channels: number[], fillsChannel: boolean): string {
  const chosen = airwaves.conditions.filter(({ channel }) => channels.includes(channel));
  const described = chosen.map((condition) => {
    const { channel } = condition;
    const verdict = verdictOf(prospectOf(condition, venue.surroundings));
    return `TV ${channel} (${formatRanges([channelRangeKhz(channel)])}, ${verdict[0].toLowerCase()}${verdict.slice(1)})`;
  });
  return fillsChannel
    ? `Each fills a whole TV channel. Use ${listOf(described)}.`
    : `Run the receiver’s group scan, and take channels of one group in ${described.join(' or ')}.`;
}

/** Null when every unit of the group has a frequency. */
export function shortfallOf(scene: Scene, group: Group): Shortfall | null {
  const { item, dial, units } = group;
  const unitIds = units.flatMap(({ id }) => (id in scene.stop.frequenciesKhz ? [] : id));
  if (unitIds.length === 0) return null;
  const standing = usStandingOf(item);
  if (standing === 'barred' || standing === 'mayBeBarred') {
    return { unitIds, needsChoice: true, text: US_STANDING_TEXT[standing].line, channels: [] };
  }
  if (
    scene.airwaves.conditions.every(
      ({ channel }) => coverage(item.block, [channelRangeKhz(channel)]) === 'none',
    )
  ) {
    return {
      unitIds,
      needsChoice: false,
      text: `Tune it by hand. ${describeLegalStatus(item.block, 'US')}`,
      channels: [],
    };
  }
  if (dial.kind === 'channels') {
    const channels = suggestedChannels(scene, group, dial.fillsChannel);
    const needsChoice = dial.fillsChannel && channels.length < unitIds.length;
    if (channels.length > 0)
      return { unitIds, needsChoice, text: channelAdvice(scene, channels, dial.fillsChannel), channels };
  }
  return { unitIds, needsChoice: true, channels: [], ...whyNoRoom(scene, group) };
}
