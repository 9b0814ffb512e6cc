import { elementsAt, findElement, textAt, type XmlElement } from '../containers/xml';
import type { FrequencyEntry, FrequencyFile } from '../frequencyFile';

/**
 * Applies Workbench's matrix of which rules hold between zones. We never count products between zones, so those
 * between which it does count them become one zone, such as `Hall + Foyer`.
 */
export function applyZoneMatrix(
  root: XmlElement,
  entries: FrequencyEntry[],
): Pick<FrequencyFile, 'entries' | 'apart'> {
  const members = new Map(entries.map(({ zone = '' }) => [zone, [zone]]));
  const unspaced = new Map<string, [string, string]>();
  const spaced = new Set<string>();
  for (const from of elementsAt(findElement(root, 'zone_matrix'), 'from')) {
    for (const to of elementsAt(from, 'to')) {
      const pair: [string, string] = [from.attributes.zone?.trim() ?? '', to.attributes.zone?.trim() ?? ''];
      const [first, second] = pair.map((zone) => members.get(zone));
      if (!first || !second || first === second) continue;
      if (textAt(to, 'ch-ch') === '0') unspaced.set(pair.join('\n'), pair);
      else spaced.add(pair.join('\n'));
      if (textAt(to, 'ch-imd') !== '1') continue;
      first.push(...second);
      for (const zone of second) members.set(zone, first);
    }
  }
  const membersOf = (zone: string): string[] => members.get(zone) ?? [];
  const nameOf = (zone: string): string => membersOf(zone).join(' + ');
  const mayShare = (a: string, b: string): boolean => unspaced.has(`${a}\n${b}`) && !spaced.has(`${b}\n${a}`);
  const apart = new Map<string, [string, string]>();
  for (const [a, b] of unspaced.values()) {
    const [low, high] = [nameOf(a), nameOf(b)].sort();
    const allMayShare = membersOf(a).every((one) => membersOf(b).every((other) => mayShare(one, other)));
    if (allMayShare) apart.set(`${low}\n${high}`, [low, high]);
  }
  return {
    entries: entries.map((entry) => ({ ...entry, zone: nameOf(entry.zone ?? '') })),
    apart: [...apart.values()],
  };
}
