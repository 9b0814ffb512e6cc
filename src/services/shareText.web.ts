import { failWith } from './failWith';

async function share(text: string): Promise<void> {
  await navigator.share({ text }).catch((cause: Error) => {
    // Closing the share sheet rejects too.
    if (cause.name !== 'AbortError') failWith('Couldn’t share the text. Copy it instead.')(cause);
  });
}

export const shareText = 'share' in navigator ? share : null;
