import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';

const isFingerprinted = (file) => /[.-][0-9a-f]{32}[.@]/.test(path.basename(file));

/** Serves the app's web build, where there is one. Any page address opens the app. */
export async function serveWebApp(app, { settings }) {
  const built = existsSync(path.join(settings.webDir, 'index.html'));
  if (built) {
    await app.register(fastifyStatic, {
      root: path.resolve(settings.webDir),
      cacheControl: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'cache-control',
          isFingerprinted(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      !request.url.startsWith('/api/') && request.headers.accept?.includes('text/html');
    if (built && isPage && request.method === 'GET') return reply.sendFile('index.html');
    const message = isPage && !built ? 'The web app has not been built.' : 'No such address.';
    return reply.code(404).send({ code: 'not_found', message });
  });
}
