import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { InputError } from '@/core/base/errors';
import type { PickedFile } from '@/services/fileTypes';
import { useData } from '@/state/useData';
import type { List, ListProps, Switched } from './list';

type Input = string | PickedFile[];

export interface ListReader {
  /** Kept until its list is used, so that closing a dialog loses nothing. */
  text: string;
  setText(text: string): void;
  read(input: Input): void;
  isReading: boolean;
  error: Error | null;
  /** Set once a list has been read. */
  preview: ListProps | undefined;
  /** Puts away the list, or the error. */
  reset(): void;
  /** Likewise, for a list that has been used. */
  finish(): void;
}

/** `onBackup`, if given, takes a file that turns out to be a backup. */
export function useListReader(onBackup?: (file: PickedFile) => void): ListReader {
  const data = useData();
  const [text, setText] = useState('');
  const [switched, setSwitched] = useState<Switched>(new Map());

  async function open(input: Input): Promise<List | null> {
    const { readList, sortFile } = await import('./readList');
    if (typeof input === 'string') return readList(data, input);
    if (input.length > 1) throw new InputError('Open one file at a time.');
    if (!onBackup) return readList(data, input[0]);
    const { file, isBackup } = await sortFile(input[0]);
    if (!isBackup) return readList(data, file);
    onBackup(file);
    return null;
  }

  const { data: list, error, isPending, mutate, reset } = useMutation({ mutationFn: open, gcTime: 0 });
  const onSwitch: ListProps['onSwitch'] = useCallback(
    (entries, isOn) =>
      setSwitched((before) => new Map([...before, ...entries.map((entry) => [entry, isOn] as const)])),
    [],
  );

  return {
    text,
    error,
    reset,
    isReading: isPending,
    preview: list ? { list, switched, onSwitch, onBack: reset } : undefined,
    setText(typed) {
      if (error) reset();
      setText(typed);
    },
    read(input) {
      if (input.length === 0) return;
      setSwitched(new Map());
      mutate(input);
    },
    finish() {
      if (list?.name === null) setText('');
      reset();
    },
  };
}
