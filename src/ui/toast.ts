// What the toasts say. It is kept apart from their hosts, which come and go with dialogs.
import { messageOf } from '@/core/base/errors';
import { observable } from '@/core/base/observable';

const BRIEF_MS = 2500;
const ERROR_MS = 8000;
export const UNDO_MS = 8000;

export interface ToastMessage {
  id: number;
  kind: 'success' | 'error';
  text: string;
  showMs: number;
  undo?: () => Promise<unknown>;
  topic?: string;
}

/** Messages and hosts are both oldest first, and take their ids from one count. */
interface Toasts {
  messages: ToastMessage[];
  hosts: number[];
}

export const toasts = observable<Toasts>({ messages: [], hosts: [] });

let lastId = 0;
export const nextToastId = (): number => ++lastId;

function add(message: Omit<ToastMessage, 'id'>, replaces: (older: ToastMessage) => boolean): void {
  const { messages, hosts } = toasts.get();
  if (hosts.length === 0) return;
  toasts.set({
    hosts,
    messages: [...messages.filter((older) => !replaces(older)), { ...message, id: nextToastId() }],
  });
}

export function dismissToasts(isDone: (message: ToastMessage) => boolean): void {
  const { messages, hosts } = toasts.get();
  toasts.set({ hosts, messages: messages.filter((message) => !isDone(message)) });
}

/** Makes `id` the host that shows messages, until the function returned is called. */
export function addToastHost(id: number): () => void {
  toasts.set({ ...toasts.get(), hosts: [...toasts.get().hosts, id] });
  return () => {
    const hosts = toasts.get().hosts.filter((host) => host !== id);
    toasts.set({ hosts, messages: hosts.length > 0 ? toasts.get().messages : [] });
  };
}

/** An Undo from before a dialog opened waits behind it, where it can't change what the dialog is editing. */
export function messagesOf(host: number, { messages, hosts }: Toasts): ToastMessage[] {
  return hosts.at(-1) === host ? messages.filter(({ id, undo }) => !undo || id > host) : [];
}

const hasNoUndo = ({ undo }: ToastMessage): boolean => !undo;

export function notify(text: string): void {
  add({ kind: 'success', text, showMs: BRIEF_MS }, hasNoUndo);
}

/**
 * Undos in a row are offered newest first, one at a time. Give a `topic` when this one also undoes all that
 * earlier ones of that topic would, so that it takes their place.
 */
export function notifyWithUndo(text: string, undo: () => Promise<unknown>, topic?: string): void {
  add(
    { kind: 'success', text, showMs: UNDO_MS, undo, topic },
    (older) => topic !== undefined && older.topic === topic,
  );
}

export function notifyError(error: unknown): void {
  add({ kind: 'error', text: messageOf(error), showMs: ERROR_MS }, hasNoUndo);
}
