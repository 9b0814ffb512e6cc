import { Share } from 'react-native';
import { failWith } from './failWith';

/** Opens the share sheet with a message. Null where the device has none. */
export const shareText: ((message: string) => Promise<unknown>) | null = (message) =>
  Share.share({ message }).catch(failWith('Couldn’t share the text. Copy it instead.'));
