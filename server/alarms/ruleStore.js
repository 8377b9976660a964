import { alarmRuleSchema } from '#rules/alarmRule';
import { conflict, invalid, notFound } from '../support/errors.js';
import { newId } from '../support/ids.js';
import { changeAlarms, clearAlarms, touchSites, updateAlarms } from './alarmChanges.js';
import { loadOpenAlarms } from './openAlarms.js';

const MOST_RULES = 5000;

const SUBJECT = ['scopeType', 'scopeId', 'metric'];
const CONDITION = [...SUBJECT, 'op', 'threshold', 'enabled'];
const byName = new Intl.Collator('en', { numeric: true }).compare;

/** The site or meter that a rule watches. */
export const scopeOf = (estate, { scopeType, scopeId }) =>
  (scopeType === 'site' ? estate.sites : estate.meters).get(scopeId);

/** A rule's fields, cleaned, or a refusal that says what is wrong with them. */
export function checkedRule(input) {
  if (input?.constructor !== Object) throw invalid('Send the rule as a JSON object.');
  // Only the known fields: yup takes a key such as "toString" for one of its own.
  const fields = Object.keys(alarmRuleSchema.fields).map((field) => [field, input[field]]);
  const nested = fields.find(([, value]) => value instanceof Object);
  if (nested) throw invalid(`"${nested[0]}" must be a single value.`);
  try {
    return alarmRuleSchema.validateSync(Object.fromEntries(fields));
  } catch (error) {
    throw error.name === 'ValidationError' ? invalid(error.message) : error;
  }
}

function present(estate, rule) {
  const scope = scopeOf(estate, rule);
  return { ...rule, enabled: Boolean(rule.enabled), scopeName: scope.name, meterUnit: scope.unit };
}

function rowOf(estate, fields) {
  if (!scopeOf(estate, fields)) throw notFound(fields.scopeType === 'site' ? 'Site' : 'Meter');
  return { ...fields, enabled: Number(fields.enabled) };
}

const rulesOf = (db, orgId) => db.selectFrom('alarmRules').where('orgId', '=', orgId);

const findRule = (db, orgId, id) =>
  rulesOf(db, orgId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Alarm rule'));

export const loadRules = (db, orgId) => rulesOf(db, orgId).selectAll().execute();

export async function listRules({ db, estates }, orgId) {
  const rules = await loadRules(db, orgId);
  const estate = await estates.get(orgId);
  return rules
    .sort((a, b) => byName(a.name, b.name) || byName(a.id, b.id))
    .map((rule) => present(estate, rule));
}

export async function getRule({ db, estates }, orgId, id) {
  const rule = await findRule(db, orgId, id);
  return present(await estates.get(orgId), rule);
}

export async function createRule(platform, orgId, fields) {
  const estate = await platform.estates.get(orgId);
  const rule = { ...rowOf(estate, fields), id: newId(), orgId };
  await changeAlarms(platform, orgId, async (trx) => {
    const counted = rulesOf(trx, orgId).select((row) => row.fn.countAll().as('count'));
    if ((await counted.executeTakeFirst()).count >= MOST_RULES) {
      throw conflict(`There can be ${MOST_RULES} rules. Delete one first.`, 'too_many_rules');
    }
    await trx.insertInto('alarmRules').values(rule).execute();
  });
  return present(estate, rule);
}

async function openAlarmOf(trx, ruleId) {
  const alarms = await loadOpenAlarms(trx, { openFor: ruleId });
  await touchSites(trx, alarms);
  return alarms;
}

async function withdrawAlarm(trx, ruleId, reason, at) {
  const alarms = await openAlarmOf(trx, ruleId);
  const explained = alarms.map((alarm) => ({ ...alarm, why: `${alarm.name}: ${reason}` }));
  await clearAlarms(trx, explained, at);
}

/** An open alarm outlives an edit that leaves its subject alone; the next round judges it anew. */
export async function updateRule(platform, orgId, id, fields) {
  const estate = await platform.estates.get(orgId);
  return changeAlarms(platform, orgId, async (trx) => {
    const before = await findRule(trx, orgId, id);
    const rule = rowOf(estate, fields);
    const changes = (names) => names.some((name) => rule[name] !== before[name]);
    await trx
      .updateTable('alarmRules')
      .set({ ...rule, heldSince: changes(CONDITION) ? null : before.heldSince })
      .where('id', '=', id)
      .execute();
    if (!rule.enabled || changes(SUBJECT)) {
      const reason = rule.enabled ? 'the rule was changed.' : 'the rule was switched off.';
      await withdrawAlarm(trx, id, reason, platform.now());
    } else {
      const { name, severity } = rule;
      await updateAlarms(trx, await openAlarmOf(trx, id), { name, severity });
    }
    return present(estate, { ...rule, id });
  });
}

export const deleteRule = (platform, orgId, id) =>
  changeAlarms(platform, orgId, async (trx) => {
    await findRule(trx, orgId, id);
    await trx.deleteFrom('alarmRules').where('id', '=', id).execute();
    await withdrawAlarm(trx, id, 'the rule was deleted.', platform.now());
  });
