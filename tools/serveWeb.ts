// Serves the exported web build on loopback, as a static host would.
import { createServer } from 'node:http';
import sirv from 'sirv';

const port = Number(process.env.PORT ?? 8080);
// `ignores: false` sends any unknown path to the app, even one with a dot in it.
createServer(sirv('dist', { single: true, etag: true, ignores: false })).listen(port, '127.0.0.1', () => {
  console.log(`Serving the web build at http://127.0.0.1:${port}`);
});
