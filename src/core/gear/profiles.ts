import publishedModes from '../../../data/gear-spacing.json';
import type { SpacingProfile } from '../solver/spacingProfile';
import { DEFAULT_PROFILES } from '../solver/defaultProfiles';
import type { Block, GearItem } from './gearItem';

/** What a maker gives for one transmission mode of a series. */
interface PublishedMode {
  maker: string;
  series: string;
  mode: string;
  /** The mode that a unit uses unless its owner changes it. */
  standard: boolean;
  spacingKhz: number;
  margins?: Omit<SpacingProfile, 'spacingKhz'>;
  /** An analogue mode of a digital series. */
  analogue?: boolean;
  evenSpacing: boolean;
  /** Worked out from a channel count, and not stated as a spacing. */
  derived: boolean;
  unconfirmed: boolean;
  note?: string;
}

export interface SourcedProfile {
  profile: SpacingProfile;
  origin: 'user' | 'maker' | 'mixed' | 'ours';
  /** Says whose the figures are. */
  note: string;
}

type Unit = Pick<GearItem, 'block' | 'kind'>;

const PUBLISHED_MODES: PublishedMode[] = publishedModes;
const NO_MARGINS = { im3TwoKhz: 0, im3ThreeKhz: 0, im5TwoKhz: 0 };
const DEFAULT_NAMES = { analogueMic: 'analogue mics', analogueIem: 'analogue IEMs', digital: 'digital gear' };

function modesOf({ maker, series }: Block): PublishedMode[] {
  return PUBLISHED_MODES.filter((mode) => mode.maker === maker && mode.series === series);
}

function defaultKeyOf({ block, kind }: Unit, mode?: PublishedMode): keyof typeof DEFAULT_PROFILES {
  if (block.modulation === 'digital' && !mode?.analogue) return 'digital';
  return kind === 'iem' ? 'analogueIem' : 'analogueMic';
}

function marginsOf(mode: PublishedMode, unit: Unit): SourcedProfile {
  const { spacingKhz, margins } = mode;
  if (margins) {
    return { profile: { spacingKhz, ...margins }, origin: 'maker', note: 'The margins are the maker’s too.' };
  }
  if (mode.evenSpacing) {
    const note = 'It allows even spacing, so no products are checked.';
    return { profile: { spacingKhz, ...NO_MARGINS }, origin: 'maker', note };
  }
  const key = defaultKeyOf(unit, mode);
  const note = `The margins are our own defaults for ${DEFAULT_NAMES[key]}.`;
  return { profile: { ...DEFAULT_PROFILES[key], spacingKhz }, origin: 'mixed', note };
}

function profileOfMode(mode: PublishedMode, unit: Unit): SourcedProfile {
  const { profile, origin, note } = marginsOf(mode, unit);
  const basis = mode.derived ? `worked out from ${mode.maker}’s published figures` : `from ${mode.maker}`;
  const spacing = `The spacing is ${basis}${mode.unconfirmed ? ' (unconfirmed)' : ''}.`;
  return { profile, origin, note: [spacing, note, mode.note].filter(Boolean).join(' ') };
}

/** The spacing that a plan uses for an item: the user's, or else the maker's with our defaults in the gaps. */
export function profileOf(item: Unit & Pick<GearItem, 'profile'>): SourcedProfile {
  if (item.profile) return { profile: item.profile, origin: 'user', note: 'These are your own figures.' };
  const standard = modesOf(item.block).find((mode) => mode.standard);
  if (standard) return profileOfMode(standard, item);
  const key = defaultKeyOf(item);
  const note = `These are our own defaults for ${DEFAULT_NAMES[key]}, not the maker’s figures.`;
  return { profile: DEFAULT_PROFILES[key], origin: 'ours', note };
}

/** The series' other transmission modes, such as High Density, which a user may switch a unit to. */
export function otherModesOf(unit: Unit): (SourcedProfile & { mode: string })[] {
  return modesOf(unit.block)
    .filter((mode) => !mode.standard)
    .map((mode) => ({ mode: mode.mode, ...profileOfMode(mode, unit) }));
}

/** One carrier of a wideband multichannel system fills a TV channel. */
export function needsWholeChannel({ maker, series }: Block): boolean {
  return maker === 'Sennheiser' && series === 'Spectera';
}
