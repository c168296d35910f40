import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { build, createServer, mergeConfig, preview, type Connect } from 'vite';
import type { StandIn } from '../netbox/server';
import { trustingAgent } from '../node/transport';
import { bundlerConfig } from './bundler';
import { relay } from './relay';
import { RELAY_PATH, STAND_IN_PATH } from './routes';

/** Turns away other sites' pages, also those that have pointed their own name at loopback. */
const isOwnPage = ({ headers }: IncomingMessage) =>
  /^(localhost|127\.0\.0\.1):\d+$/.test(headers.host ?? '') &&
  headers['sec-fetch-site'] === 'same-origin' &&
  headers['sec-fetch-dest'] === 'empty';

function devRoutes(standIn: StandIn) {
  const agent = trustingAgent(standIn.ca);
  const handlers = {
    [RELAY_PATH]: (incoming: IncomingMessage, response: ServerResponse) =>
      relay(agent, incoming, response),
    async [STAND_IN_PATH](incoming: IncomingMessage, response: ServerResponse) {
      if (incoming.method === 'POST') Object.assign(standIn.behaviour, await json(incoming));
      response.end(JSON.stringify({ url: standIn.url, behaviour: standIn.behaviour }));
    },
  };
  return ({ middlewares }: { middlewares: Connect.Server }) => {
    for (const [path, handle] of Object.entries(handlers)) {
      middlewares.use(path, (incoming, response, next) => {
        if (isOwnPage(incoming)) handle(incoming, response).catch(next);
        else response.writeHead(403).end();
      });
    }
  };
}

export async function buildPreview(outDir: string) {
  await build(mergeConfig(bundlerConfig('production'), { build: { outDir } }));
}

interface PreviewOptions {
  standIn: StandIn;
  /** Default: any free one. */
  port?: number;
  /** A folder that `buildPreview` has filled. Without one, the source is served as it changes. */
  built?: string;
}

export async function startPreview({ standIn, port = 0, built }: PreviewOptions) {
  const addRoutes = devRoutes(standIn);
  const listening = { host: '127.0.0.1', port, strictPort: true, cors: false };
  const config = mergeConfig(bundlerConfig(built ? 'production' : 'development'), {
    server: listening,
    preview: listening,
    build: { outDir: built },
    plugins: [
      { name: 'dev-routes', configureServer: addRoutes, configurePreviewServer: addRoutes },
    ],
  });
  const server = built ? await preview(config) : await (await createServer(config)).listen();
  return {
    url: `http://localhost:${(server.httpServer?.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
