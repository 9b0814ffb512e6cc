import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { failWith } from './failWith';
import { modifiedAt, type Delivery, type OutgoingFile, type PickedFile } from './fileTypes';

async function offer({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Opens the share sheet, from which the user sends or saves the file. */
export async function shareFile(file: OutgoingFile): Promise<Delivery> {
  await offer(file).catch(
    failWith('Couldn’t share the file. Check that this device has free space, and try again.'),
  );
  return 'offered';
}

/** Lets the user choose files of any type, as scanners invent their own. Empty when they cancel. */
export async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  // Android's original can always be read, where Expo Go puts a copy outside the folders that it lets us read.
  const { assets } = await getDocumentAsync({
    multiple,
    copyToCacheDirectory: Platform.OS !== 'android',
  }).catch(failWith('Couldn’t open that file. Save it to this device and try again.'));
  return (assets ?? []).map(({ name, uri, size, lastModified }) => {
    const file = new File(uri);
    return {
      name,
      size: size ?? file.size,
      modifiedAt: modifiedAt(lastModified),
      bytes: () =>
        file.bytes().catch(failWith(`Couldn’t read ${name}. Save it to this device and try again.`)),
    };
  });
}
