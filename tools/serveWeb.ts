import { serveWeb } from './webServer';

const port = Number(process.env.PORT ?? 8080);

void serveWeb(port).then(() => console.log(`Serving the web build at http://127.0.0.1:${port}`));
