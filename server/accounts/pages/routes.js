import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { publicUrlOf } from '../publicUrl.js';
import { invitationPage } from './invitationPage.js';
import { sendPage } from './layout.js';
import { setPasswordPage } from './passwordPages.js';

const ASSETS = {
  'page.css': ['./assets/page.css', 'text/css; charset=utf-8'],
  'page.js': ['./assets/page.js', 'text/javascript; charset=utf-8'],
  'mark.svg': ['./assets/mark.svg', 'image/svg+xml'],
  'regular.ttf': ['@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf', 'font/ttf'],
  'bold.ttf': ['@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf', 'font/ttf'],
};

const outsideTheApi = { config: { access: 'public' }, schema: { hide: true } };

/** Where mailed links land, and what the hosted pages load. */
export function accountPages(app, platform) {
  app.get('/invite', outsideTheApi, async (request, reply) => {
    const publicUrl = await publicUrlOf(platform);
    const hasWebApp = existsSync(path.join(platform.settings.webDir, 'index.html'));
    return sendPage(reply, invitationPage({ publicUrl, hasWebApp }));
  });

  app.get('/password', outsideTheApi, async (request, reply) => sendPage(reply, setPasswordPage()));

  for (const [name, [file, type]] of Object.entries(ASSETS)) {
    app.get(`/hosted/${name}`, outsideTheApi, async (request, reply) => {
      const content = await readFile(new URL(import.meta.resolve(file)));
      return reply.type(type).header('cache-control', 'public, max-age=3600').send(content);
    });
  }
}
