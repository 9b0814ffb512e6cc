import { plainWords } from '@/core/base/text';
import { shareFile } from '@/services/files';
import type { OutgoingFile } from '@/services/fileTypes';
import { notify } from '@/ui/toast';

/** A name that every file system takes, from the user's own words: `fileName('Ryman, TN', 'plan.csv')`. */
export function fileName(title: string, ending: string): string {
  const words =
    plainWords(title)
      .join(' ')
      .match(/[a-z0-9]+/g) ?? [];
  return [...words.slice(0, 6), ending].join('-');
}

export async function sendFile(file: OutgoingFile): Promise<void> {
  if ((await shareFile(file)) === 'downloaded') notify(`Downloaded ${file.name}`);
}
