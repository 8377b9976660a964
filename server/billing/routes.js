import { RUN_STATUSES } from '#rules/runStates';
import { pageOf, pageQuery } from '../http/paging.js';
import {
  byId,
  id,
  integer,
  nullable,
  object,
  oneOf,
  period,
  text,
  typed,
} from '../http/schemas.js';
import { OUTCOMES } from '../notices/deliveryReport.js';
import { acknowledgeChecks } from './acknowledgements.js';
import { BILL_ORDERS, listIssuedBills, listRunBills, loadBill } from './bills.js';
import { listDeliveries } from './deliveries.js';
import { addEntry, removeEntry, setHeld } from './draftBills.js';
import { listRuns, loadRun } from './runView.js';
import * as schemas from './schemas.js';

const forOperators = (schema) => ({ config: { access: 'operator' }, schema });
const forMembers = (schema) => ({ config: { access: 'member' }, schema });

// Room to acknowledge every check of the largest run by id.
const LONG_LIST_BYTES = 4 * 1024 * 1024;

const byBill = object({ id, billId: id }, ['id', 'billId']);
const byEntry = object({ id, billId: id, entryId: id }, ['id', 'billId', 'entryId']);
const billOf = ({ params }) => ({ runId: params.id, billId: params.billId });

function runRoutes(app, platform, backOffice) {
  app.get(
    '/billing-runs',
    forOperators({
      summary: 'Billing runs, newest month first',
      querystring: object({ status: oneOf(RUN_STATUSES), ...pageQuery }),
      response: { 200: pageOf(schemas.runSummary) },
    }),
    ({ actor, query }) => listRuns(platform, actor, query),
  );
  app.post(
    '/billing-runs',
    forOperators({
      summary: "The month's one run, made or brought up to date if it is a draft",
      body: object({ period }, ['period']),
      response: { 200: schemas.run },
    }),
    async ({ actor, body }) =>
      loadRun(platform, actor, await backOffice.ensureRun(actor, body.period)),
  );
  app.get(
    '/billing-runs/:id',
    forOperators({
      summary: 'A run with its checks and history',
      params: byId,
      response: { 200: schemas.run },
    }),
    ({ actor, params }) => loadRun(platform, actor, params.id),
  );
  app.get(
    '/billing-runs/:id/bills',
    forOperators({
      summary: "A run's bills, held ones included",
      params: byId,
      querystring: object({
        search: typed(200, 0),
        held: { type: 'boolean', description: 'True for the held bills alone' },
        sort: { ...oneOf(Object.keys(BILL_ORDERS)), default: 'name' },
        ...pageQuery,
      }),
      response: { 200: pageOf(schemas.billSummary) },
    }),
    ({ actor, params, query }) => listRunBills(platform, actor, params.id, query),
  );
  app.get(
    '/billing-runs/:id/deliveries',
    forOperators({
      summary: 'Who a sent run reached and how, and who it did not and why',
      params: byId,
      querystring: object({ outcome: oneOf(OUTCOMES), ...pageQuery }),
      response: { 200: pageOf(schemas.delivery) },
    }),
    ({ actor, params, query }) => listDeliveries(platform, actor, params.id, query),
  );
  app.get(
    '/billing-runs/:id/export.csv',
    forOperators({
      summary: 'A run as CSV, a row for each line',
      params: byId,
      response: { 200: { content: { 'text/csv': { schema: text } } } },
    }),
    async ({ actor, params }, reply) => {
      const { filename, content } = await backOffice.exportRun(actor, params.id);
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="${filename}"`);
      return content;
    },
  );
}

// Many HTTP clients name a content type even when they send nothing, which Fastify would refuse.
async function allowNoBody({ headers }) {
  const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
  if (isEmpty) delete headers['content-type'];
}

function runActions(app, platform, backOffice) {
  /** Each action on a run answers the run. */
  const action = (path, { method = 'POST', bodyLimit, ...schema }, act) =>
    app.route({
      method,
      url: `/billing-runs/:id/${path}`,
      bodyLimit,
      preParsing: allowNoBody,
      ...forOperators({ params: byId, response: { 200: schemas.run }, ...schema }),
      async handler(request) {
        await act(request);
        return loadRun(platform, request.actor, request.params.id);
      },
    });
  const onRun = (act) => (request) => act(request.actor, request.params.id, request.body ?? {});

  action('recalculate', { summary: 'Calculate a draft again' }, onRun(backOffice.recalculateRun));
  action(
    'acknowledge',
    {
      summary: 'Acknowledge warnings by id, or all of one kind',
      bodyLimit: LONG_LIST_BYTES,
      body: object({ version: integer, checkIds: schemas.ids, kind: schemas.checkKind }, [
        'version',
      ]),
    },
    onRun(acknowledgeChecks.bind(null, platform)),
  );
  action(
    'approve',
    {
      summary: 'Freeze this version of a draft',
      bodyLimit: LONG_LIST_BYTES,
      body: object({ version: integer, acknowledge: schemas.ids }, ['version']),
    },
    onRun(backOffice.approveRun),
  );
  action(
    'publish',
    { summary: 'Number the bills and show them to tenants' },
    onRun(backOffice.publishRun),
  );
  action('send', { summary: 'Notify the tenants' }, onRun(backOffice.sendRun));
  action(
    'deliveries/retry',
    {
      summary: 'Queue again what did not reach its tenant',
      body: nullable(object({ billIds: schemas.ids })),
    },
    onRun(backOffice.retryRun),
  );
  action(
    'bills/:billId/hold',
    { summary: 'Hold a bill out of a draft', params: byBill },
    (request) => setHeld(platform, request.actor, billOf(request), true),
  );
  action('bills/:billId/release', { summary: 'Put a held bill back', params: byBill }, (request) =>
    setHeld(platform, request.actor, billOf(request), false),
  );
  action(
    'bills/:billId/entries',
    { summary: 'Add a credit or charge to a draft bill', params: byBill, body: schemas.entry },
    (request) => addEntry(platform, request.actor, billOf(request), request.body),
  );
  action(
    'bills/:billId/entries/:entryId',
    { method: 'DELETE', summary: 'Remove a credit or charge from a draft bill', params: byEntry },
    (request) => removeEntry(platform, request.actor, billOf(request), request.params.entryId),
  );
}

function billRoutes(app, platform) {
  app.get(
    '/bills',
    forMembers({
      summary: "Published bills, newest first: a tenant's own, or for an operator everyone's",
      querystring: object({ tenantId: id, ...pageQuery }),
      response: { 200: pageOf(schemas.billSummary) },
    }),
    ({ actor, query }) => listIssuedBills(platform, actor, query),
  );
  app.get(
    '/bills/:id',
    forMembers({
      summary: 'A bill with its parties, reads and change from the last one',
      params: byId,
      response: { 200: schemas.bill },
    }),
    ({ actor, params }) => loadBill(platform, actor, params.id),
  );
}

export function billingRoutes(app, platform, backOffice) {
  runRoutes(app, platform, backOffice);
  runActions(app, platform, backOffice);
  billRoutes(app, platform);
}
