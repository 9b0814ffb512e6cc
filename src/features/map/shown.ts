import type { PublicSafetyUser, Station } from '@/core/advisory/advisory';
import type { Outlook } from '@/core/outlook/outlook';

/** What the search finds, or else what passes the channel filter. The map and the list draw the same. */
export interface Shown {
  outlook: Outlook;
  stations: Station[];
  users: PublicSafetyUser[];
}
