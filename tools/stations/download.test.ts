import { once } from 'node:events';
import { createServer } from 'node:http';
import { download } from './download';

test('a download that stalls in mid-body is tried again, with its whole time afresh', async () => {
  // The test decides when an attempt's time is up.
  const attempts = [];
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
    attempts.push(new AbortController());
    return attempts.at(-1).signal;
  });
  const onProgress = () => attempts[0].abort(new DOMException('Too slow', 'TimeoutError'));
  const server = createServer((_, response) =>
    attempts.length === 1 ? response.write('half') : response.end('whole'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    const bytes = await download(`http://127.0.0.1:${server.address().port}/`, {
      timeoutMs: 3000,
      onProgress,
    });
    expect(Buffer.from(bytes).toString()).toBe('whole');
    expect(timeout.mock.calls).toEqual([[3000], [3000]]);
  } finally {
    timeout.mockRestore();
    server.close().closeAllConnections();
  }
});
