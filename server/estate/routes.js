import { invitationSchema, moveInSchema, stayChangeSchema, swapSchema } from '#rules/estateForms';
import { checkedBody } from '../http/checkedBody.js';
import { pageOfArray } from '../http/paging.js';
import { found } from './editEstate.js';
import * as routes from './schemas.js';
import { changeStay, moveIn, removeStay, stayView } from './stays.js';
import { recordSwap, removeSwap, swapView } from './swaps.js';
import { inviteTenant, searchTenants } from './tenants.js';

function pageAs(view, records, query) {
  const { items, next } = pageOfArray(records, query);
  return { items: items.map(view), next };
}

export function estateRoutes(app, platform) {
  const estateOf = ({ orgId }) => platform.estates.get(orgId);
  const meterOf = async (actor, id) => found((await estateOf(actor)).meters, id, 'Meter');

  app.get('/tenants', routes.listTenants, async ({ actor, query }) =>
    pageOfArray(searchTenants(await estateOf(actor), query.search), query),
  );
  app.get('/tenants/:id', routes.getTenant, async ({ actor, params }) =>
    found((await estateOf(actor)).tenants, params.id, 'Tenant'),
  );
  app.post('/tenants/:id/invitations', routes.inviteTenant, ({ actor, params, body }) =>
    inviteTenant(platform, actor, params.id, checkedBody(invitationSchema, body)),
  );
  app.get('/tariffs', routes.listTariffs, async ({ actor, query }) => {
    const tariffs = [...(await estateOf(actor)).tariffs.values()];
    return pageOfArray(
      tariffs.sort((a, b) => a.ref.localeCompare(b.ref)),
      query,
    );
  });

  app.get('/meters/:id/stays', routes.listStays, async ({ actor, params, query }) => {
    const { stays } = await meterOf(actor, params.id);
    return pageAs((stay) => stayView(stay, platform.now()), stays.toReversed(), query);
  });
  app.post('/meters/:id/stays', routes.moveIn, ({ actor, params, body }) =>
    moveIn(platform, actor, params.id, checkedBody(moveInSchema, body)),
  );
  app.put('/stays/:id', routes.changeStay, ({ actor, params, body }) =>
    changeStay(platform, actor, params.id, checkedBody(stayChangeSchema, body)),
  );
  app.delete('/stays/:id', routes.removeStay, async ({ actor, params }, reply) => {
    await removeStay(platform, actor, params.id);
    return reply.code(204).send();
  });

  app.get('/meters/:id/swaps', routes.listSwaps, async ({ actor, params, query }) => {
    const meter = await meterOf(actor, params.id);
    return pageAs((swap) => swapView(meter, swap), meter.swaps.toReversed(), query);
  });
  app.post('/meters/:id/swaps', routes.recordSwap, ({ actor, params, body }) =>
    recordSwap(platform, actor, params.id, checkedBody(swapSchema, body)),
  );
  app.delete('/meters/:id/swaps/:swapId', routes.removeSwap, async ({ actor, params }, reply) => {
    await removeSwap(platform, actor, params.id, params.swapId);
    return reply.code(204).send();
  });
}
