import publishedModes from '../../../data/gear-spacing.json';
import { DISTANCES, NO_PRODUCTS, type SpacingProfile } from '../solver/spacingProfile';
import { DEFAULT_PROFILES } from '../solver/defaultProfiles';
import type { Block, GearItem } from './gearItem';

/** What a maker gives for one transmission mode of a series. */
interface PublishedMode {
  maker: string;
  series: string;
  /** Set where a series has other figures for its mics than for its IEMs. */
  kind?: string;
  mode: string;
  /** The mode that a unit uses unless its owner changes it. */
  standard: boolean;
  /** Set on the mode that Tight spacing uses. */
  tightCost?: string;
  spacingKhz: number;
  /** Set where the figures are those of a Wireless Workbench profile. */
  margins?: Omit<SpacingProfile, 'spacingKhz'>;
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

export interface TightProfile {
  profile: SpacingProfile;
  /** The maker's name for the mode or level, or null where only the A+B−C margin is dropped. */
  mode: string | null;
  /** One sentence: what it costs, and what to switch the units to, if anything. */
  cost: string;
}

type Unit = Pick<GearItem, 'block' | 'kind'>;

const PUBLISHED_MODES: PublishedMode[] = publishedModes;
const THREE_TONE_COST = 'Three transmitters close together may disturb a fourth, so keep them apart.';
const DEFAULT_NAMES = { analogueMic: 'analogue mics', analogueIem: 'analogue IEMs', digital: 'digital gear' };

const doubtOf = (mode: PublishedMode): string => (mode.unconfirmed ? ' (unconfirmed)' : '');

function modesOf({ block: { maker, series }, kind }: Unit): PublishedMode[] {
  return PUBLISHED_MODES.filter(
    (mode) => mode.maker === maker && mode.series === series && (mode.kind ?? kind) === kind,
  );
}

function defaultKeyOf({ block, kind }: Unit): keyof typeof DEFAULT_PROFILES {
  if (block.modulation === 'digital') return 'digital';
  return kind === 'iem' ? 'analogueIem' : 'analogueMic';
}

function marginsOf(mode: PublishedMode, unit: Unit): SourcedProfile {
  const { spacingKhz } = mode;
  if (mode.evenSpacing) {
    const note = 'It allows even spacing, so no products are checked.';
    return { profile: { spacingKhz, ...NO_PRODUCTS }, origin: 'maker', note };
  }
  const key = defaultKeyOf(unit);
  const note = `The margins are our own defaults for ${DEFAULT_NAMES[key]}.`;
  return { profile: { ...DEFAULT_PROFILES[key], spacingKhz }, origin: 'mixed', note };
}

function profileOfMode(mode: PublishedMode, unit: Unit): SourcedProfile {
  if (mode.margins) {
    const note = `These are Wireless Workbench’s ${mode.mode} figures for this series.`;
    return { profile: { spacingKhz: mode.spacingKhz, ...mode.margins }, origin: 'maker', note };
  }
  const { profile, origin, note } = marginsOf(mode, unit);
  const basis = mode.derived ? `worked out from ${mode.maker}’s published figures` : `from ${mode.maker}`;
  const spacing = `The spacing is ${basis}${doubtOf(mode)}.`;
  return { profile, origin, note: [spacing, note, mode.note].filter(Boolean).join(' ') };
}

function standardProfileOf(unit: Unit): SourcedProfile {
  const standard = modesOf(unit).find((mode) => mode.standard);
  if (standard) return profileOfMode(standard, unit);
  const key = defaultKeyOf(unit);
  const note = `These are our own defaults for ${DEFAULT_NAMES[key]}, not the maker’s figures.`;
  return { profile: DEFAULT_PROFILES[key], origin: 'ours', note };
}

/** The spacing that a plan uses for an item: the user's, or else the maker's with our defaults in the gaps. */
export function profileOf(item: Unit & Pick<GearItem, 'profile'>): SourcedProfile {
  if (item.profile) return { profile: item.profile, origin: 'user', note: 'These are your own figures.' };
  const standard = standardProfileOf(item);
  // No plan chooses these modes, so an owner who uses one needs its figure to type in.
  const otherModes = modesOf(item)
    .filter((mode) => !mode.standard && !mode.tightCost)
    .flatMap((mode) => [`${mode.mode} needs ${mode.spacingKhz} kHz${doubtOf(mode)}.`, mode.note]);
  return { ...standard, note: [standard.note, ...otherModes].filter(Boolean).join(' ') };
}

/** The series' dense mode, or else the item's profile without the A+B−C margin. Null if neither is tighter. */
export function tightProfileOf(item: Unit & Pick<GearItem, 'profile'>): TightProfile | null {
  const usual = profileOf(item).profile;
  const dense = modesOf(item).flatMap((mode) =>
    mode.tightCost
      ? { profile: profileOfMode(mode, item).profile, mode: mode.mode, cost: mode.tightCost }
      : [],
  );
  const twoToneOnly = { profile: { ...usual, im3ThreeKhz: 0 }, mode: null, cost: THREE_TONE_COST };
  const isTighter = ({ profile }: TightProfile): boolean =>
    DISTANCES.every((name) => profile[name] <= usual[name]) &&
    DISTANCES.some((name) => profile[name] < usual[name]);
  return [...dense, twoToneOnly].find(isTighter) ?? null;
}

/** One carrier of a wideband multichannel system fills a TV channel. */
export function needsWholeChannel({ maker, series }: Block): boolean {
  return maker === 'Sennheiser' && series === 'Spectera';
}
