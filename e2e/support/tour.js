import { button, choose, field, goBack, openTab, press } from './app.js';

// Every signed-in screen of the demo organisation, as a tree of stops. A stop says how it is opened
// from the one above it, and how it is left.

const first = (name) => (page) => button(page, name).first().click();
const stay = async () => {};

const tab = (name, ...stops) => ({ name, open: (page) => openTab(page, name), leave: stay, stops });
const screen = (name, opener, ...stops) => ({ name, open: first(opener), leave: goBack, stops });
const sheet = (name, open) => ({ name, open, leave: first('Close') });
const dialog = (name, opener) => ({ name, open: first(opener), leave: first('Cancel') });
const state = (name, open) => ({ name, open, leave: stay });

const occupancy = screen(
  'Occupancy',
  'Move a tenant in or out',
  screen('Move out', 'Move the tenant out'),
  screen('Move in', 'Move a tenant in', sheet('Tenant picker', first('Choose an existing tenant'))),
  screen(
    'Stay',
    /Here now/,
    screen(
      'Invitation',
      'Invite to the app',
      state('Invitation link', async (page) => {
        await field(page, 'Their email').fill('skipper@demo.example');
        await press(page, 'Make invitation link');
      }),
    ),
  ),
);

const device = screen(
  'Device',
  /^Berth B3/,
  screen('Hand read', 'Enter a hand read', state('Hand read refused', first('Save read'))),
  screen('Meter swap', 'Record a meter swap'),
  occupancy,
);

const dashboard = tab(
  'Dashboard',
  screen(
    'Site',
    /^Demo Marina/,
    screen(
      'Building',
      /^Pontoon B/,
      screen('Floor', /^Deck/, screen('Floor plan', 'Floor plan'), device),
    ),
  ),
  screen('Search', 'Search meters'),
);

const compare = tab(
  'Compare',
  sheet('Meter picker', first('Add a meter')),
  sheet('Site picker', first('Add a site')),
  sheet('Dates', (page) => choose(page, 'Dates')),
  state('Comparison', async (page) => {
    await press(page, 'Add a site');
    await press(page.getByRole('dialog'), /Demo Marina/);
    await press(page, 'Add a period');
  }),
);

const billing = tab(
  'Billing',
  screen('New run', 'New run'),
  screen(
    'Draft run',
    /Draft/,
    screen('Checks', /^Estimated use/, state('Remedies', first('Put right'))),
    screen(
      'Run bills',
      /^See all/,
      screen(
        'Draft bill',
        /^Corner Grocer/,
        dialog('Hold dialog', 'Hold bill'),
        screen('Credit or charge', 'Add a credit or charge'),
      ),
    ),
  ),
  screen('Sent run', /Sent/, screen('Deliveries', /tenants reached/)),
);

const more = tab(
  'More',
  screen('System health', /^System health/),
  screen('Event history', /^Event history/),
  screen('Notifications', /^Notification settings/),
  screen('Unlock method', /^Unlock method/, state('New app password', first(/^Use a password/))),
  screen('Organisation password', /^Organisation password/),
);

export const TOURS = {
  dashboard: { who: 'operator', stops: [dashboard] },
  billing: { who: 'operator', stops: [billing] },
  other: {
    who: 'operator',
    stops: [compare, tab('Alarms', screen('Rule editor', 'New rule')), more],
  },
  tenant: {
    who: { email: 'tenant@demo.example' },
    stops: [
      tab('Usage'),
      tab('Bills', screen('Bill', /£/, screen('PDF', 'View PDF'))),
      tab('Account'),
    ],
  },
};

/** Goes to each stop in turn. `visit` is given the stop, and opens it. */
export async function walk(page, stops, visit) {
  for (const stop of stops) {
    await visit(stop);
    await walk(page, stop.stops ?? [], visit);
    await stop.leave(page);
  }
}
