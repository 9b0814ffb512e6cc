import type { GearItem } from './gearItem';

export const ROLES = ['mic', 'iem', 'hop'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = { mic: 'Mic', iem: 'IEM or IFB', hop: 'Camera hop' };

type Use = Pick<GearItem, 'kind' | 'cameraHop'>;

export function roleOf({ kind, cameraHop }: Use): Role {
  return cameraHop ? 'hop' : kind;
}

/** A hop keeps its kind, which decides its spacing. */
export function withRole<Item extends Use>(item: Item, role: Role): Item {
  return { ...item, kind: role === 'hop' ? item.kind : role, cameraHop: role === 'hop' };
}

/** An IEM or a hop transmits from the bag or rack, where it can deafen the mics' receivers. */
export function transmitsBesideReceivers(item: Use): boolean {
  return roleOf(item) !== 'mic';
}
