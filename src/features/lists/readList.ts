// Loaded when a list is first opened.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { DataSource } from '@/core/base/dataSource';
import { InputError } from '@/core/base/errors';
import { checkBackupSize, isBackup } from '@/core/exchange/backup/readBackup';
import { checkFrequencyFileSize } from '@/core/exchange/lists/limits';
import { readFrequencyFile } from '@/core/exchange/lists/readFrequencyFile';
import { zonesOf } from '@/core/exchange/takeIn/zones';
import { loadCatalogue } from '@/core/gear/catalogue';
import type { PickedFile } from '@/services/fileTypes';
import type { List } from './list';

export async function readList(data: DataSource, input: PickedFile | string): Promise<List> {
  const isText = typeof input === 'string';
  if (!isText) checkFrequencyFileSize(input.size, input.name);
  const name = isText ? null : input.name;
  const file = await readFrequencyFile(isText ? input : await input.bytes(), name ?? undefined);
  const zones = zonesOf(file.entries);
  const passedOver = file.passedOver.map(({ line, reason, ...figure }) => ({
    ...figure,
    zone: zones.length === 1 ? zones[0] : undefined,
    backup: false,
    passedOver: `${reason}: “${line}”`,
  }));
  const entries = [...file.entries, ...passedOver];
  if (entries.length === 0) {
    const none = `No frequencies were found in ${name ?? 'that text'}. They look like 518.200.`;
    throw new InputError([none, ...file.warnings].join(' '));
  }
  return { name, file, entries, catalogue: await loadCatalogue(data) };
}

/** Tells a backup by its content. Only JSON may be as large as one, so any other huge file is refused unread. */
export async function sortFile(picked: PickedFile): Promise<{ file: PickedFile; isBackup: boolean }> {
  if (/\.json$/i.test(picked.name)) checkBackupSize(picked.size);
  else checkFrequencyFileSize(picked.size, picked.name);
  const bytes = await picked.bytes();
  return { file: { ...picked, bytes: async () => bytes }, isBackup: isBackup(legacyHookDecode(bytes)) };
}
