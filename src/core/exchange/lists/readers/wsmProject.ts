// A project of Sennheiser's Wireless Systems Manager (.wsm): XML, in kHz.
import { spacingProfileSchema, type SpacingProfile } from '../../../solver/spacingProfile';
import { elementsAt, findElement, numberAt, parseXml, textAt, type XmlElement } from '../containers/xml';
import type { Findings, FrequencyEntry, ListedGear } from '../frequencyFile';
import { checkCount } from '../limits';
import { isFrequency, rangeBetween } from '../text/figures';
import { kindNamedBy } from '../text/words';
import { passOverReplaced } from './replacedFrequency';

const IEM_DEVICE_TYPE = 2;
const RANGE_TAGS = [
  ['DeviceObjectMinFrequency', 'DeviceObjectMaxFrequency'],
  ['MinFrequency', 'MaxFrequency'],
  ['LowerFrequencyLimit', 'UpperFrequencyLimit'],
  ['LowerFrequency', 'UpperFrequency'],
];

function rangesOf(unit: XmlElement): ListedGear['rangesKhz'] {
  return RANGE_TAGS.map(([low, high]) => rangeBetween(numberAt(unit, low), numberAt(unit, high))).find(
    Boolean,
  );
}

function profileOf(device: XmlElement): SpacingProfile | undefined {
  const [spacing] = elementsAt(device, 'SpacingParams');
  return spacingProfileSchema.safeParse({
    spacingKhz: numberAt(spacing, 'Carriers') || undefined,
    im3TwoKhz: numberAt(spacing, 'Device2TxIM3'),
    im3ThreeKhz: numberAt(spacing, 'Device3TxIM3'),
    im5TwoKhz: numberAt(spacing, 'Device2TxIM5'),
  }).data;
}

/** WSM counts no products between independent system regions, so they are zones. */
function zonesByDevice(root: XmlElement): Map<string | undefined, string | undefined> {
  return new Map(
    elementsAt(root, 'FrequencyManager/SystemRegions/SystemRegion')
      .filter((region) => textAt(region, 'Independant') === '1')
      .flatMap((region) =>
        elementsAt(region, 'DeviceList/DeviceId').map(
          ({ text }) => [text.trim(), region.attributes.Name] as const,
        ),
      ),
  );
}

function readAllocation(device: XmlElement, zone: string | undefined): FrequencyEntry {
  const model = textAt(device, 'StationaryDeviceType');
  const kind = numberAt(device, 'DeviceType') === IEM_DEVICE_TYPE ? 'iem' : kindNamedBy(model);
  return {
    name: textAt(device, 'Name'),
    frequencyKhz: numberAt(device, 'AllocatedFrequency'),
    zone,
    backup: false,
    profile: profileOf(device),
    gear: { model, kind, rangesKhz: rangesOf(device) },
  };
}

function readReceivers(root: XmlElement): { id?: string; entry: FrequencyEntry }[] {
  return elementsAt(root, 'Device').flatMap((device) =>
    elementsAt(device, 'Receiver').map((receiver) => {
      const model = device.attributes.Type ?? '';
      const gear = { model, kind: kindNamedBy(model), rangesKhz: rangesOf(receiver) };
      const frequencyKhz = numberAt(receiver, 'CurrentFrequency');
      return {
        id: receiver.attributes.UniqueId,
        entry: { name: textAt(receiver, 'Name'), frequencyKhz, backup: false, gear },
      };
    }),
  );
}

/** A spare keeps the zone and profile of the devices that it stands by for. */
function readSpares(
  root: XmlElement,
  devicesById: Map<string | undefined, FrequencyEntry>,
): FrequencyEntry[] {
  const owners = new Map(
    elementsAt(root, 'FrequencyManager/SpareGroups/SpareGroup').flatMap((group) =>
      elementsAt(group, 'SparesList/Spare').map(
        (spare) =>
          [
            numberAt(spare, 'AllocatedFrequency'),
            devicesById.get(textAt(group, 'DeviceList/DeviceId')),
          ] as const,
      ),
    ),
  );
  return (findElement(root, 'SpareFrequencyPool')?.children ?? []).map((spare) => {
    const frequencyKhz = numberAt(spare, 'AllocatedFrequency');
    return { ...owners.get(frequencyKhz), name: undefined, frequencyKhz, backup: true };
  });
}

export async function readWsmProject(xml: string): Promise<Findings> {
  const root = await parseXml(xml);
  const zones = zonesByDevice(root);
  const receivers = readReceivers(root);
  const devices = elementsAt(root, 'FrequencyManager/Devices/Device');
  checkCount(Math.max(receivers.length, devices.length), 'frequencies');
  const units = devices.map((device) => {
    const id = device.attributes.UniqueId;
    const allocated = readAllocation(device, zones.get(id));
    const index = receivers.findIndex((other) =>
      id && other.id ? other.id === id : other.entry.name === allocated.name,
    );
    const own = index < 0 ? undefined : receivers.splice(index, 1)[0].entry;
    const frequencyKhz = isFrequency(allocated.frequencyKhz)
      ? allocated.frequencyKhz
      : (own?.frequencyKhz ?? NaN);
    return { id, own, entry: { ...allocated, frequencyKhz } };
  });
  const spares = readSpares(root, new Map(units.map(({ id, entry }) => [id, entry])));
  return {
    format: 'WSM project',
    entries: [...[...units, ...receivers].map(({ entry }) => entry), ...spares],
    passedOver: units.flatMap(({ own, entry }) => (own ? passOverReplaced(own.frequencyKhz, entry) : [])),
  };
}
