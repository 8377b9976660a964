import { fileURLToPath } from 'node:url';
import { createEvaluator } from '../../alarms/jobs.js';
import { applySetup } from '../../estate/applySetup.js';
import { toIso } from '../../support/calendar.js';
import { HIGH_LOAD } from '../../testing/alarmScenes.cjs';
import { harbour } from '../../testing/harbour.js';
import { approvalOf, bodyOf, steadyReadings } from './steadyHarbour.js';

/** The clock for a `testApi` that holds a busy harbour. */
export const NOW = '2020-03-15T12:00:00Z';

async function setUpEstate({ platform, setUp }, ref) {
  const document = harbour({ ref });
  document.meters[0].swaps = [{ at: '2020-03-10', closing: 1700, opening: 0 }];
  const organisation = await setUp(document);
  const plans = [{ building: 'Pontoon A', floor: 'Deck', image: 'plan.svg' }];
  await applySetup(
    platform,
    { organisation: { ref }, sites: [{ ref: 'north', plans }] },
    { baseDir: fileURLToPath(new URL('.', import.meta.url)) },
  );
  return organisation;
}

const post = (caller, path, body) => bodyOf(caller.post(path, body));
const itemsAt = async (caller, path) => (await bodyOf(caller.get(path))).items;

async function billTwoMonths(operator, tenant) {
  const january = await post(operator, '/billing-runs', { period: '2020-01' });
  await post(operator, `/billing-runs/${january.id}/approve`, approvalOf(january));
  await post(operator, `/billing-runs/${january.id}/publish`);
  await post(operator, `/billing-runs/${january.id}/send`);
  const [bill] = await itemsAt(tenant, '/bills');
  await bodyOf(tenant.get(`/bills/${bill.id}/pdf`));

  const run = await post(operator, '/billing-runs', { period: '2020-02' });
  const tenantsDraft = async () =>
    (await itemsAt(operator, `/billing-runs/${run.id}/bills`)).find(
      ({ tenantId }) => tenantId === bill.tenantId,
    );
  const draftBill = await tenantsDraft();
  const credit = { kind: 'credit', amount: 5, reason: 'Goodwill' };
  await post(operator, `/billing-runs/${run.id}/bills/${draftBill.id}/entries`, credit);
  const { entryId } = (await tenantsDraft()).lines.find((line) => line.entryId);
  return { runId: run.id, issuedBillId: bill.id, billId: draftBill.id, entryId };
}

async function raiseAlarm(platform, { operator, gateway }, meter) {
  const rule = await post(operator, '/alarm-rules', { ...HIGH_LOAD, scopeId: meter.id });
  const readings = [{ serial: meter.serial, at: toIso(platform.now()), power: 80 }];
  await post(gateway, '/ingest', { readings });
  await createEvaluator(platform)();
  const [alarm] = await itemsAt(operator, '/alarms');
  return { ruleId: rule.id, alarmId: alarm.id };
}

/**
 * Fills a `testApi` with an organisation that has every kind of record: January sent, February in
 * draft, an alarm. `ids` names one of each, and all that a tenant can own is `tenant`'s.
 */
export async function busyHarbour(api, ref = 'harbour') {
  const organisation = await setUpEstate(api, ref);
  const callers = {
    operator: await organisation.operator(),
    tenant: await organisation.tenant('chandlery'),
    otherTenant: await organisation.tenant('cafe'),
    gateway: await organisation.gateway('north'),
  };
  const readings = ['E-1', 'E-2'].flatMap((serial) =>
    ['2020-01', '2020-02'].flatMap((period) => steadyReadings(serial, period)),
  );
  await post(callers.gateway, '/ingest', { readings });
  await post(callers.tenant, '/devices', { pushToken: `phone-of-${ref}`, platform: 'ios' });
  await bodyOf(callers.tenant.put('/notification-settings', { notifyOutages: false }));

  const meter = await organisation.meter('E-1');
  const [stay] = meter.stays;
  const ids = {
    siteId: meter.siteId,
    buildingId: meter.floor.buildingId,
    floorId: meter.floorId,
    meterId: meter.id,
    stayId: stay.id,
    tenantId: stay.tenantId,
    tariffId: stay.tariffId,
    swapId: (await itemsAt(callers.operator, `/meters/${meter.id}/swaps`))[0].id,
    ...(await billTwoMonths(callers.operator, callers.tenant)),
    ...(await raiseAlarm(api.platform, callers, meter)),
  };
  return { orgId: organisation.orgId, ...callers, ids };
}
