import { build, createServer, mergeConfig, preview } from 'vite';
import { viteConfig } from './viteConfig.js';

// The page and the API share an origin, so the server needs no CORS, which tablets do not use.
const hosting = ({ apiUrl, mailbox, apiHeaders, https }) => {
  const proxy = {
    '/api': {
      target: apiUrl,
      ws: true,
      rewrite: path => path.slice('/api'.length),
      headers: apiHeaders,
    },
  };
  const serveMail = ({ middlewares }) => {
    middlewares.use('/mailbox', (request, response) =>
      response.end(JSON.stringify(mailbox.messages)),
    );
  };
  return {
    plugins: [{ name: 'mailbox', configureServer: serveMail, configurePreviewServer: serveMail }],
    server: { host: '127.0.0.1', proxy },
    preview: { port: 0, https },
  };
};

/** Serves the app from source, reloading as it changes, and gives its address. */
export const startLivePreview = async services => {
  const server = await createServer(mergeConfig(viteConfig('development'), hosting(services)));
  await server.listen();
  return server.resolvedUrls.local[0];
};

export const buildPreview = (outDir, mode) =>
  build(mergeConfig(viteConfig(mode), { build: { outDir } }));

export const serveBuiltPreview = async (outDir, services) => {
  const server = await preview({
    ...hosting(services),
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
  });
  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
};
