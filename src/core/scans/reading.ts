/** Why a channel with levels is neither occupied nor clear. */
export type Doubt = 'faint' | 'partial' | 'coarse' | 'noFloor';

export interface ChannelReading {
  channel: number;
  state: 'occupied' | 'clear' | Doubt;
  /** In dBm if the scan is calibrated. */
  median: number;
  overFloorDb: number;
  /** Occupied by more than uneven noise could explain, which shows that the antenna was on. */
  television: boolean;
}

/** A narrow signal outside the occupied channels, for a plan to keep away from. */
export interface Carrier {
  frequencyKhz: number;
  widthKhz: number;
  levelDbm: number;
}

/** What one sweep says. It is worked out from the levels, and never stored. */
export interface ScanReading {
  /** False when levels are only relative to each other, as from an SDR. */
  calibrated: boolean;
  floorDbm: number;
  /** Only those with levels. */
  channels: ChannelReading[];
  carriers: Carrier[];
}

export const isDecided = ({ state }: ChannelReading): boolean => state === 'occupied' || state === 'clear';
