import { getDocumentAsync } from 'expo-document-picker';
import { fromBrowserFile, type Delivery, type OutgoingFile, type PickedFile } from './fileTypes';

const DOWNLOAD_GRACE_MS = 60_000;

/** Uses the browser's file sharing where it takes this file, and otherwise downloads it. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<Delivery> {
  const file = new File([content as BlobPart], name, { type: mimeType });
  if (navigator.canShare?.({ files: [file] })) {
    const offered = await navigator.share({ files: [file] }).then(
      () => true,
      (error: Error) => error.name === 'AbortError',
    );
    if (offered) return 'offered';
  }
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return 'downloaded';
}

export async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ multiple, base64: false });
  return Array.from(output ?? [], fromBrowserFile);
}
