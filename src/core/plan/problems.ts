// What can be wrong with one frequency by itself. Clashes, which take several, are in clashes.ts.
import { US_STANDING_TEXT, usStandingOf } from '../gear/usStanding';
import { describeFinding } from '../outlook/rows';
import { whyUntunable } from './dial';
import { keepOutKhz, type Group, type Scene } from './scene';

export interface Problem {
  kind: 'gearBarred' | 'barred' | 'untunable' | 'busy' | 'signal' | 'bad' | 'inside' | 'clash';
  /** A word or two, for the unit's line. */
  mark: string;
  text: string;
}

/** The gravest thing wrong with this frequency for this gear, here and now. */
export function problemAt(
  { airwaves, stop }: Scene,
  { item, dial, profile }: Group,
  frequencyKhz: number,
): Problem | null {
  const standing = usStandingOf(item);
  if (standing === 'barred' || standing === 'mayBeBarred') {
    const { mark } = US_STANDING_TEXT[standing];
    return {
      kind: 'gearBarred',
      mark,
      text: `The gear ${standing === 'barred' ? 'is' : 'may be'} barred in the US`,
    };
  }
  const { bar, finding, permission } = airwaves.spotAt(frequencyKhz);
  if (bar) return { kind: 'barred', mark: 'Barred', text: bar };
  const untunable = whyUntunable(dial, item.block, frequencyKhz);
  if (untunable) return { kind: 'untunable', mark: 'Can’t tune', text: untunable };
  if (finding?.state === 'busy') return { kind: 'busy', mark: 'Busy', text: describeFinding(finding) };
  const isNear = (signal: { frequencyKhz: number }): boolean => {
    const [low, high] = keepOutKhz(signal, profile.spacingKhz);
    return frequencyKhz > low && frequencyKhz < high;
  };

  if (airwaves.signals.some(isNear))
    return { kind: 'signal', mark: 'Signal', text: 'Too near a signal in the scan' };
  if (stop.badKhz.some((khz) => isNear({ frequencyKhz: khz })))
    return { kind: 'bad', mark: 'Bad', text: 'On or near a frequency marked bad' };
  const isUnasked = permission === 'inside' && !stop.choices.insideContours;
  return isUnasked ? { kind: 'inside', mark: 'Inside TV area', text: 'Inside a TV station’s area' } : null;
}
