import { pageOfArray, pageQuery } from '../http/paging.js';
import { byId, object } from '../http/schemas.js';
import { boardOf, entryIn } from './liveBoard.js';
import { meterActivity } from './meterActivity.js';
import { listMeters, meterDetail, visibleMeter } from './meterViews.js';
import { buildingView, floorView, siteList, siteView } from './placeViews.js';
import * as schemas from './schemas.js';
import { sendDashboard } from './sendDashboard.js';
import { sendPlan } from './sendPlan.js';

const route = (access, summary, answer, input) => ({
  config: { access },
  schema: { summary, ...input, response: { 200: answer } },
});

const PLACES = [
  ['/sites/:id', "A site's live figures and its buildings", schemas.site, siteView],
  ['/buildings/:id', "A building's live figures and its floors", schemas.building, buildingView],
  ['/floors/:id', "A floor's live figures and its meters", schemas.floor, floorView],
];

export function dashboardRoutes(app, platform) {
  const live = (answer) => async (request, reply) => {
    const snapshot = await boardOf(platform, request.actor.orgId).read();
    // The clock may have moved on, even past midnight, since the snapshot was judged current.
    const now = Math.min(platform.now(), snapshot.expiresAt - 1);
    return answer(snapshot, now, request, reply);
  };

  app.get(
    '/dashboard',
    {
      ...route('operator', 'Live figures of the organisation and its sites', schemas.dashboard),
      compress: false,
    },
    live((snapshot, now, request, reply) => sendDashboard(request, reply, snapshot, now)),
  );

  app.get(
    '/sites',
    route('operator', 'Sites, by name', schemas.sitePage, { querystring: object(pageQuery) }),
    live((snapshot, now, { query }) => pageOfArray(siteList(snapshot, now), query)),
  );

  for (const [path, summary, answer, view] of PLACES) {
    app.get(
      path,
      route('operator', summary, answer, { params: byId }),
      live((snapshot, now, { params }) => view(snapshot, params.id, now)),
    );
  }

  app.get(
    '/floors/:id/plan',
    route(
      'operator',
      "A floor's plan image",
      { type: 'string', format: 'binary' },
      { params: byId },
    ),
    ({ actor, params }, reply) => sendPlan(platform.db, actor.orgId, params.id, reply),
  );

  app.get(
    '/meters',
    route('member', 'Meters, by name. A tenant gets only their own', schemas.meterPage, {
      querystring: schemas.meterQuery,
    }),
    live((snapshot, now, { actor, query }) => listMeters(snapshot, actor, query, now)),
  );

  app.get(
    '/meters/:id',
    route('member', 'One meter', schemas.meterDetail, { params: byId }),
    live((snapshot, now, { actor, params }) => meterDetail(snapshot, actor, params.id, now)),
  );

  app.get(
    '/meters/:id/activity',
    route('operator', "A meter's last 24 hours, open alarms and recent events", schemas.activity, {
      params: byId,
    }),
    live((snapshot, now, { actor, params }) => {
      const meter = visibleMeter(snapshot, actor, params.id, now);
      return meterActivity(platform, entryIn(snapshot, meter), now);
    }),
  );
}
