import type { RangeKhz } from '../../base/ranges';
import type { SpacingProfile } from '../../solver/spacingProfile';

export type FileFormat =
  | 'Wireless Workbench show'
  | 'Wireless Workbench workspace'
  | 'Wireless Workbench report'
  | 'WSM project'
  | 'WSM report'
  | 'WSM list'
  | 'IAS report'
  | 'SoundBase export'
  | 'SoundBase report'
  | 'Mic Planner list'
  | 'Table'
  | 'Text';

/** Gear in the file's own words. */
export interface ListedGear {
  maker?: string;
  series?: string;
  model?: string;
  band?: string;
  kind?: 'mic' | 'iem';
  rangesKhz?: RangeKhz[];
}

export interface FrequencyEntry {
  name?: string;
  frequencyKhz: number;
  zone?: string;
  backup: boolean;
  profile?: SpacingProfile;
  gear?: ListedGear;
}

/** A figure that looks like a frequency, and was not taken for one. */
export interface PassedOver {
  frequencyKhz: number;
  name?: string;
  /** The text around it. */
  line: string;
  reason: string;
}

export interface FrequencyFile {
  format: FileFormat;
  entries: FrequencyEntry[];
  passedOver: PassedOver[];
  /** Sentences on what the file seems to lack, such as a unit whose frequency is `#REF!`. */
  warnings: string[];
  /** Pairs of the entries' zones that may share frequencies. */
  apart: [string, string][];
  /** The US TV channels that the file keeps off. */
  excludedChannels: number[];
  /** Text for the geocoder. */
  place?: string;
  title?: string;
}

/** What a reader finds. Its text may be empty, and its lists may repeat themselves. */
export type Findings = Pick<FrequencyFile, 'format' | 'entries'> & Partial<FrequencyFile>;
