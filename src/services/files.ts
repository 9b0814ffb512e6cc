import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { modifiedAt, type Delivery, type OutgoingFile, type PickedFile } from './fileTypes';

/** Opens the share sheet, from which the user sends or saves the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<Delivery> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return 'offered';
}

/** Lets the user choose files of any type, as scanners invent their own. Empty when they cancel. */
export async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple });
  return (assets ?? []).map(({ name, uri, lastModified }) => {
    const file = new File(uri);
    return { name, size: file.size, modifiedAt: modifiedAt(lastModified), bytes: () => file.bytes() };
  });
}
