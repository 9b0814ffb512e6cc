import { createFetch } from 'ofetch';
import { InputError } from '@/core/base/errors';
import { version } from '../../package.json';

/** About ten times the whole table. */
export const MAX_QUERY_BYTES = 64e6;
const RETRIES = 2;
const RETRY_DELAY_MS = 1000;

interface DownloadOptions {
  timeoutMs: number;
  onProgress: (bytes: number) => void;
}

// ofetch's own timeout ends when the headers arrive, and its retries reuse the spent signal. So each attempt
// gets a new one and reads its whole body here, which makes a stall or a dropped connection worth a retry.
function fetchWhole({ timeoutMs, onProgress }: DownloadOptions): typeof fetch {
  return async (url, init) => {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
    let bytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, next) {
        bytes += chunk.length;
        if (bytes > MAX_QUERY_BYTES) throw new Error(`it is over ${MAX_QUERY_BYTES / 1e6} MB`);
        onProgress(bytes);
        next.enqueue(chunk);
      },
    });
    return new Response(await new Response(response.body?.pipeThrough(counter)).arrayBuffer(), response);
  };
}

export async function download(url: string, options: DownloadOptions): Promise<Uint8Array> {
  const body = await createFetch({ fetch: fetchWhole(options) })(url, {
    responseType: 'arrayBuffer',
    // The FCC is reported to refuse an agent without a version.
    headers: { 'user-agent': `micplan/${version}` },
    retry: RETRIES,
    retryDelay: RETRY_DELAY_MS,
  }).catch((cause: Error) => {
    throw new InputError(`The download failed: ${cause.message}`, { cause });
  });
  return new Uint8Array(body);
}
