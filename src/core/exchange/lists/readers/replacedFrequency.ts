import { formatFrequency } from '../../../base/format';
import type { FrequencyEntry, PassedOver } from '../frequencyFile';

/** The coordinated frequency wins, since an offline device's own is often just its band's lowest. */
export function passOverReplaced(ownKhz: number, { name, frequencyKhz }: FrequencyEntry): PassedOver[] {
  if (ownKhz === frequencyKhz) return [];
  const line = `${name || 'A unit'}: set to ${formatFrequency(ownKhz)}, coordinated to ${formatFrequency(frequencyKhz)}`;
  return [{ frequencyKhz: ownKhz, name, line, reason: 'The coordination gives this unit another frequency' }];
}
