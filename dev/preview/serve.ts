import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import connect from 'connect';
import { createConnectMiddleware, loadConfig } from 'metro';
import serveStatic from 'serve-static';
import { PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL } from './previewAddress';
import { waitForBundle } from './waitForBundle';

const STATIC_DIRECTORIES = {
  '/': path.join(__dirname, 'public'),
  '/fonts': path.join(__dirname, '../../assets/fonts'),
  '/sounds': path.join(__dirname, '../../assets/sounds'),
  '/canvaskit': path.dirname(require.resolve('canvaskit-wasm/full')),
};

async function servePreview(): Promise<void> {
  const app = connect();
  for (const [route, directory] of Object.entries(STATIC_DIRECTORIES)) {
    app.use(route, serveStatic(directory));
  }

  const metroConfig = await loadConfig(
    { config: path.join(__dirname, 'metro.config.js') },
    {},
  );
  const metro = await createConnectMiddleware({
    ...metroConfig,
    // Metro's own reporter prints a banner and key bindings that do not apply.
    reporter: { update: () => {} },
  });
  app.use(metro.middleware);

  const server = createServer(app).listen(PREVIEW_PORT, PREVIEW_HOST);
  await once(server, 'listening');
  console.log(`Tactus preview: ${PREVIEW_URL}`);
  console.log('Building. The first build takes about a minute.');

  // A failed build leaves the server running: the next reload builds again.
  await waitForBundle().then(
    () => console.log('Ready. Reload the page to see source changes.'),
    (error: Error) => console.error(error.message),
  );
}

servePreview().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${PREVIEW_PORT} is in use. Set PORT to a free port.`
      : error,
  );
  // Metro's file watcher would keep the process alive.
  process.exit(1);
});
