import { ensureAccount, findAccount, setDisabled } from '../accounts/accounts.js';
import { withRef } from '../accounts/commands/refs.js';
import { createGatewayKey } from '../accounts/gatewayKeys.js';
import { createInvitation } from '../accounts/invitations.js';
import { setPassword } from '../accounts/passwords.js';
import { startSession } from '../accounts/sessions.js';
import { chosenEstate } from '../cli/command.js';
import { applySetup } from '../estate/applySetup.js';
import { storeReadings } from '../metering/storeReadings.js';
import { MINUTE } from '../support/calendar.js';

const idsBy = (records, key) =>
  Object.fromEntries([...records.values()].map((record) => [record[key], record.id]));

const idsOf = ({ organisation, sites, tenants, meters }) => ({
  orgId: organisation.id,
  sites: idsBy(sites, 'ref'),
  tenants: idsBy(tenants, 'ref'),
  meters: idsBy(meters, 'serial'),
});

function storedForm({ serial, at, start, minutes, ...values }, { metersBySerial }) {
  const meter = metersBySerial.get(serial);
  if (!meter) throw new Error(`The stand-in has no meter "${serial}".`);
  const when = at
    ? { at: new Date(at).getTime() }
    : { start: new Date(start).getTime(), duration: minutes * MINUTE };
  return { meter, ...when, ...values };
}

/** What a test may ask of the stand-in's platform. Arguments and results are plain JSON. */
export function platformControls(platform) {
  const estateOf = (org) => chosenEstate(platform, { org });

  async function account(who = 'operator') {
    const given = typeof who === 'string' ? { role: who } : who;
    const estate = await estateOf(given.org);
    const { id: orgId, ref } = estate.organisation;
    const known = given.email && (await findAccount(platform.db, orgId, given.email));
    if (known) return known;
    const { role = given.tenant ? 'tenant' : 'operator' } = given;
    let tenant = null;
    if (role === 'tenant') {
      tenant = given.tenant
        ? withRef(estate.tenants, given.tenant, 'tenant')
        : [...estate.tenants.values()][0];
    }
    return ensureAccount(platform.db, {
      orgId,
      role,
      tenantId: tenant?.id,
      email: given.email ?? `${tenant?.ref ?? role ?? 'newcomer'}@${ref}.example`,
      name: given.name ?? tenant?.name ?? 'Sam Example',
    });
  }

  return {
    async setUp(document, options) {
      const { orgId } = await applySetup(platform, document, options);
      return idsOf(await platform.estates.get(orgId));
    },
    async seedDemo({ months = 3 } = {}) {
      const { seedDemo } = await import('../demo/seedDemo.js');
      await seedDemo(platform, { months });
      return idsOf(await estateOf());
    },
    async storeReadings(readings, { org, live = false } = {}) {
      const estate = await estateOf(org);
      const stored = readings.map((reading) => storedForm(reading, estate));
      return storeReadings(platform, stored, { live });
    },
    async invite(who) {
      const user = await account(who);
      return { ...(await createInvitation(platform, user)), email: user.email };
    },
    session: async (who) => startSession(platform, await account(who)),
    key: async (site, { org } = {}) =>
      createGatewayKey(platform, withRef((await estateOf(org)).sites, site, 'site')),
    async setPassword(who, password) {
      const user = await account(who);
      await setPassword(platform, user, password);
      return { email: user.email, password };
    },
    async disable(who) {
      await setDisabled(platform.db, await account(who), true);
    },
  };
}
