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
  bytes(): Promise<Uint8Array>;
}

export function fromBrowserFile(file: File): PickedFile {
  return { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
