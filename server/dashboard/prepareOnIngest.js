import { boardOf } from './liveBoard.js';

/**
 * While dashboards are open, an ingest takes its readings into the live figures before it answers:
 * a gateway does not mind the wait, and a person might. Call it before the routes are added.
 */
export function prepareOnIngest(app, platform) {
  app.addHook('onRoute', (route) => {
    if (route.config?.access !== 'gateway') return;
    const prepare = async ({ actor }, reply, payload) => {
      // The readings are stored, so a failure here is for the next reader to meet.
      if (reply.statusCode === 200)
        await boardOf(platform, actor.orgId)
          .prepare()
          .catch(() => {});
      return payload;
    };
    route.preSerialization = [route.preSerialization ?? [], prepare].flat();
  });
}
