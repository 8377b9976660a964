import { TOPIC_SETTINGS } from '#rules/noticeTopics';
import { pageOf } from '../http/paging.js';
import {
  arrayOf,
  boolean,
  id,
  noContent,
  object,
  oneOf,
  text,
  timestamp,
} from '../http/schemas.js';
import { registerDevice, removeSessionDevices } from './devices.js';
import { FEED_SIZE, markSeen, unseenNotices } from './feed.js';
import { loadPreferences, savePreferences } from './preferences.js';
import { PUSH_PLATFORMS } from './pushChannel.js';

const notice = object({
  id: text,
  topic: oneOf(Object.keys(TOPIC_SETTINGS)),
  title: text,
  body: text,
  data: object({ siteId: text, meterId: text, billId: text }),
  at: timestamp,
});
const toggles = Object.fromEntries(Object.values(TOPIC_SETTINGS).map((name) => [name, boolean]));
const preferences = object({ ...toggles, hasPushRelay: boolean });
const pushToken = { type: 'string', pattern: '^[!-~]+$', maxLength: 1024 };

const forMembers = (schema) => ({ config: { access: 'member' }, schema });

export function noticeRoutes(app, platform) {
  app.get(
    '/notices',
    forMembers({
      summary: `Your newest ${FEED_SIZE} notices that the app has not shown yet`,
      response: { 200: pageOf(notice) },
    }),
    async ({ actor }) => ({ items: await unseenNotices(platform, actor), next: null }),
  );

  app.post(
    '/notices/seen',
    forMembers({
      summary: 'Record that the app has shown these notices',
      body: object({ ids: arrayOf(id, { minItems: 1, maxItems: FEED_SIZE }) }, ['ids']),
      response: { 204: noContent },
    }),
    async ({ actor, body }, reply) => {
      await markSeen(platform, actor.userId, body.ids);
      return reply.code(204).send();
    },
  );

  app.get(
    '/notification-settings',
    forMembers({ summary: 'What you are told about', response: { 200: preferences } }),
    ({ actor }) => loadPreferences(platform, actor.userId),
  );

  app.put(
    '/notification-settings',
    forMembers({
      summary: 'Change what you are told about; what is left out stays',
      body: object(toggles),
      response: { 200: preferences },
    }),
    async ({ actor, body }) => {
      await savePreferences(platform.db, actor.userId, body);
      return loadPreferences(platform, actor.userId);
    },
  );

  app.post(
    '/devices',
    forMembers({
      summary: "Register this phone's push token for as long as the session lasts",
      body: object({ pushToken, platform: oneOf(PUSH_PLATFORMS) }, ['pushToken', 'platform']),
      response: { 201: object({ userId: text, pushToken: text, platform: text }) },
    }),
    async ({ actor, body }, reply) => {
      await registerDevice(platform, actor, body.pushToken, body.platform);
      return reply.code(201).send({ ...body, userId: actor.userId });
    },
  );

  app.delete(
    '/devices',
    forMembers({
      summary: "Stop pushes to this session's phone. Signing out does so too",
      response: { 204: noContent },
    }),
    async ({ actor }, reply) => {
      await removeSessionDevices(platform.db, actor.sessionId);
      return reply.code(204).send();
    },
  );
}
