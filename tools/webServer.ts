import { createServer, type Server } from 'node:http';
import sirv from 'sirv';

/** Serves the exported web build on loopback, as a static host would. Port 0 takes any free one. */
export function serveWeb(port: number): Promise<Server> {
  // `ignores: false` sends any unknown path to the app, even one with a dot in it.
  const server = createServer(sirv('dist', { single: true, etag: true, ignores: false }));
  return new Promise((resolve) => server.listen(port, '127.0.0.1', () => resolve(server)));
}
