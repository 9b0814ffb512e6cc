import type { FrequencyEntry, FrequencyFile } from '@/core/exchange/lists/frequencyFile';
import type { CatalogBlock } from '@/core/gear/catalogue';

export interface ListEntry extends FrequencyEntry {
  /** For a figure that was passed over: why, and the text around it. */
  passedOver?: string;
}

/** A file or pasted text that has been read, and is waiting in the preview. */
export interface List {
  /** Null for pasted text. */
  name: string | null;
  file: FrequencyFile;
  /** What was read, and then what was passed over. */
  entries: ListEntry[];
  catalogue: CatalogBlock[];
}

/** What the user has switched on or off. */
export type Switched = ReadonlyMap<ListEntry, boolean>;

export interface ListProps {
  list: List;
  switched: Switched;
  onSwitch: (entries: readonly ListEntry[], isOn: boolean) => void;
  onBack: () => void;
}
