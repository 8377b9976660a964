import { pageOf, pageOfArray, pageQuery } from '../http/paging.js';
import { byId, noContent, object } from '../http/schemas.js';
import {
  checkedRule,
  createRule,
  deleteRule,
  getRule,
  listRules,
  updateRule,
} from './ruleStore.js';
import { rule, ruleInput } from './schemas.js';

const config = { access: 'operator' };

// The editor's own rule goes first: the JSON schema alone would read a null threshold as 0.
async function preValidation(request) {
  request.body = checkedRule(request.body);
}

export function ruleRoutes(app, platform) {
  app.get(
    '/alarm-rules',
    {
      config,
      schema: {
        summary: 'Alarm rules, by name',
        querystring: object(pageQuery),
        response: { 200: pageOf(rule) },
      },
    },
    async ({ actor, query }) => pageOfArray(await listRules(platform, actor.orgId), query),
  );

  app.post(
    '/alarm-rules',
    {
      config,
      preValidation,
      schema: { summary: 'Create an alarm rule', body: ruleInput, response: { 201: rule } },
    },
    async ({ actor, body }, reply) =>
      reply.code(201).send(await createRule(platform, actor.orgId, body)),
  );

  app.get(
    '/alarm-rules/:id',
    { config, schema: { summary: 'An alarm rule', params: byId, response: { 200: rule } } },
    ({ actor, params }) => getRule(platform, actor.orgId, params.id),
  );

  app.put(
    '/alarm-rules/:id',
    {
      config,
      preValidation,
      schema: {
        summary: 'Replace an alarm rule',
        params: byId,
        body: ruleInput,
        response: { 200: rule },
      },
    },
    ({ actor, params, body }) => updateRule(platform, actor.orgId, params.id, body),
  );

  app.delete(
    '/alarm-rules/:id',
    {
      config,
      schema: {
        summary: 'Delete an alarm rule and clear its alarm',
        params: byId,
        response: { 204: noContent },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteRule(platform, actor.orgId, params.id);
      return reply.code(204).send();
    },
  );
}
