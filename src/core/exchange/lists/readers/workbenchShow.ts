// Shure Wireless Workbench's shows (.shw) and coordination workspaces (.cws): XML, in kHz.
import { spacingProfileSchema, type SpacingProfile } from '../../../solver/spacingProfile';
import { elementsAt, findElement, numberAt, parseXml, textAt, type XmlElement } from '../containers/xml';
import type { Findings, FrequencyEntry } from '../frequencyFile';
import { checkCount } from '../limits';
import { isFrequency, rangeBetween } from '../text/figures';
import { kindNamedBy } from '../text/words';
import { shortfallWarning } from '../tidyFindings';
import { passOverReplaced } from './replacedFrequency';
import { applyZoneMatrix } from './workbenchZones';

const BACKUP_ROLES = [3, 9];
/** What the other types of filter mean is not known, so every product counts for them. */
const TRACKING_FILTER = '1';
const US_CHANNEL_MHZ = 6;

/** Finds a profile by series, band, zone, mode and inclusion group, or by as many of the first as are given. */
type ProfileFinder = (key: string[]) => SpacingProfile | undefined;

function readProfile(profile: XmlElement): SpacingProfile | undefined {
  const [spacing] = elementsAt(profile, 'compat_profile/spacing');
  const [filter] = elementsAt(profile, 'compat_profile/filter');
  const filterKhz = Math.max(-numberAt(filter, 'filter_start'), numberAt(filter, 'filter_end'));
  return spacingProfileSchema.safeParse({
    spacingKhz: numberAt(spacing, 'ch_ch') || undefined,
    im3TwoKhz: numberAt(spacing, 'imd_2t3o'),
    im3ThreeKhz: numberAt(spacing, 'imd_3t3o'),
    im5TwoKhz: numberAt(spacing, 'imd_2t5o'),
    im7TwoKhz: numberAt(spacing, 'imd_2t7o'),
    im9TwoKhz: numberAt(spacing, 'imd_2t9o'),
    ...(filter?.attributes.type === TRACKING_FILTER && filterKhz > 0 && { filterKhz }),
  }).data;
}

function readProfiles(root: XmlElement): ProfileFinder {
  const byKey = new Map<string, SpacingProfile | undefined>();
  const keysOf = (parts: string[]): string[] => [5, 4, 3].map((length) => parts.slice(0, length).join('\n'));
  for (const element of elementsAt(findElement(root, 'compatibility_profile_settings'), 'profile')) {
    const parts = ['series', 'band', 'zone', 'tx_profile', 'incl_group'].map((tag) => textAt(element, tag));
    const profile = readProfile(element);
    for (const key of keysOf(parts)) byKey.set(key, byKey.get(key) ?? profile);
  }
  return (parts) =>
    keysOf(parts)
      .map((key) => byKey.get(key))
      .find(Boolean);
}

function readCoordinated(element: XmlElement, profileFor: ProfileFinder): FrequencyEntry {
  const [compatibility] = elementsAt(element, 'compat_key');
  const key = ['series', 'band', 'zone', 'mode', 'incl_group'].map((tag) => textAt(compatibility, tag));
  const [series, band, zone] = key;
  const kind = kindNamedBy(
    elementsAt(element, 'dev_category/dev_type')
      .map(({ text }) => text)
      .join(),
  );
  return {
    name: textAt(element, 'source_name'),
    frequencyKhz: numberAt(element, 'value'),
    zone,
    backup: BACKUP_ROLES.includes(numberAt(element, 'context_role')),
    profile: profileFor(key),
    gear: { maker: textAt(element, 'manufacturer'), series, model: textAt(element, 'model'), band, kind },
  };
}

/** Each channel as its device has it, with the ids by which the coordination may know it. */
function readInventory(
  root: XmlElement,
  profileFor: ProfileFinder,
): { ids: string[]; own: FrequencyEntry }[] {
  return elementsAt(root, 'inventory/device').flatMap((device) => {
    const tags = ['id', 'manufacturer', 'series', 'model', 'band', 'zone'];
    const [id, maker, series, model, band, zone] = tags.map((tag) => textAt(device, tag));
    const gear = {
      maker,
      series,
      model,
      band,
      rangesKhz: rangeBetween(numberAt(device, 'start'), numberAt(device, 'end')),
    };
    const profile = profileFor([series, band, zone]);
    return elementsAt(device, 'channel').map((channel) => ({
      ids: [`${id}-${Number(channel.attributes.number) - 1}`, id],
      own: {
        name: textAt(channel, 'channel_name'),
        frequencyKhz: numberAt(channel, 'frequency'),
        zone,
        backup: false,
        profile,
        gear,
      },
    }));
  });
}

function withCoordination(own: FrequencyEntry, coordinated: FrequencyEntry): FrequencyEntry {
  return {
    name: own.name || coordinated.name,
    frequencyKhz: isFrequency(coordinated.frequencyKhz) ? coordinated.frequencyKhz : own.frequencyKhz,
    zone: coordinated.zone || own.zone,
    backup: false,
    profile: coordinated.profile ?? own.profile,
    gear: { ...own.gear, kind: coordinated.gear?.kind },
  };
}

/** A show made abroad numbers channels of another width, which say nothing about ours. */
function readExcludedChannels(exclusions: XmlElement | undefined): number[] {
  return elementsAt(exclusions, 'channel_avoidance_info/channel')
    .filter((channel) => {
      const [low, high] = ['tv_chann_start_freq', 'tv_chann_end_freq'].map((tag) =>
        parseFloat(textAt(channel, tag)),
      );
      return (
        /^(true|1)$/.test(textAt(channel, 'exclude')) && (high - low || US_CHANNEL_MHZ) === US_CHANNEL_MHZ
      );
    })
    .map((channel) => numberAt(channel, 'number'))
    .filter((number) => Number.isInteger(number) && number > 0);
}

function readPlace(root: XmlElement, exclusions: XmlElement | undefined): string {
  const [city, state, zip] = ['city', 'state', 'zipcode'].map((tag) =>
    textAt(exclusions, `location_info/${tag}`),
  );
  const venue = ['name', 'address'].map((tag) => textAt(root, `show_properties/venue_info/${tag}`));
  const searched = [city, `${state} ${zip}`.trim()];
  return (searched.some(Boolean) ? searched : venue)
    .filter(Boolean)
    .join(', ')
    .replace(/[\r\n]+/g, ', ');
}

export async function readWorkbenchShow(xml: string): Promise<Findings> {
  const root = await parseXml(xml);
  const profileFor = readProfiles(root);
  const list = findElement(root, 'mic_channels');
  const elements = elementsAt(list, 'freq_entry');
  checkCount(elements.length, 'frequencies');

  const unclaimed = new Set<FrequencyEntry>();
  const bySource = new Map<string, FrequencyEntry[]>();
  for (const element of elements) {
    const [id, entry] = [textAt(element, 'source_id'), readCoordinated(element, profileFor)];
    unclaimed.add(entry);
    if (id && !entry.backup) bySource.set(id, [...(bySource.get(id) ?? []), entry]);
  }
  const channels = readInventory(root, profileFor).map(({ ids: [channelId, deviceId], own }) => {
    const coordinated = bySource.get(channelId)?.shift() ?? bySource.get(deviceId)?.shift();
    if (coordinated) unclaimed.delete(coordinated);
    return { own, entry: coordinated ? withCoordination(own, coordinated) : own };
  });

  const exclusions = findElement(root, 'channel_exclusions');
  return {
    format: root.name === 'show' ? 'Wireless Workbench show' : 'Wireless Workbench workspace',
    ...applyZoneMatrix(root, [...channels.map(({ entry }) => entry), ...unclaimed]),
    passedOver: channels.flatMap(({ own, entry }) => passOverReplaced(own.frequencyKhz, entry)),
    warnings: shortfallWarning(Number(list?.attributes.count), elements.length),
    excludedChannels: readExcludedChannels(exclusions),
    place: readPlace(root, exclusions),
    title: textAt(root, 'show_properties/show_info/name'),
  };
}
