export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** A share sheet only `offered` the file: it does not say what the user did with it. */
export type Delivery = 'offered' | 'downloaded';

/** Its size is known before it is read, so that a huge file can be refused at once. */
export interface PickedFile {
  name: string;
  size: number;
  /** When the file was last changed (ISO). Where the system doesn't know, it gives the time of picking. */
  modifiedAt?: string;
  bytes(): Promise<Uint8Array>;
}

/** Some of Android's file providers give zero for a date that they don't know. */
export function modifiedAt(lastModifiedMs: number): string | undefined {
  return lastModifiedMs > 0 ? new Date(lastModifiedMs).toISOString() : undefined;
}

export function fromBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    modifiedAt: modifiedAt(file.lastModified),
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
