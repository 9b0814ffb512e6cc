import type { Venue } from '../../advisory/venue';
import { isAboveTv } from '../../regions/channels';
import { withMark, type Survey } from '../../survey/survey';
import type { FrequencyFile } from '../lists/frequencyFile';

const LOWEST_PLANNED_CHANNEL = 7;

/** The TV channels that the file keeps off and a plan could use. What the user marked on site stands. */
export function busyChannelsOf({ excludedChannels }: FrequencyFile, venue?: Venue): number[] {
  return excludedChannels.filter(
    (channel) =>
      channel >= LOWEST_PLANNED_CHANNEL &&
      !isAboveTv(channel) &&
      !venue?.survey.marks.some((mark) => mark.channel === channel),
  );
}

export function withMarks(
  survey: Survey,
  channels: readonly number[],
  state: 'busy' | null,
  now: string,
): Survey {
  return channels.reduce((marked, channel) => withMark(marked, channel, state, now), survey);
}
