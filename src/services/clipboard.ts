import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { failWith } from './failWith';

/** Empty when the clipboard holds no text, and on iOS when the user declines, which it doesn't tell apart. */
export async function readClipboard(): Promise<string> {
  return getStringAsync().catch(failWith('Couldn’t read the clipboard. Paste into the box instead.'));
}

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  if (!copied) throw new Error('Couldn’t copy. Allow this app to use the clipboard, and try again.');
}
