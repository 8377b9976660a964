import * as fc from 'fast-check';
import { initialState, NO_LOCK, transition, TRANSITIONS } from './machine';

const HOME = 'https://home.example';
const AWAY = 'https://away.example';
const user = { id: 'u1', role: 'operator' };
const roleless = { id: 'u2', role: null };
const lock = { biometric: true, password: true };
const local = { code: 'local', server: HOME, ownServer: true };
const foreign = { code: 'foreign', server: AWAY, ownServer: false };
const notice = { reason: 'cancelled' };

const EVENTS = {
  FOUND_SESSION: { server: HOME, lock, triesLeft: 5 },
  FOUND_NOTHING: { server: HOME },
  SERVER_CHOSEN: { server: AWAY },
  SIGN_IN_STARTED: {},
  SIGN_IN_FAILED: { notice },
  SIGNED_IN: { user, server: HOME },
  INVITED: { invitation: { ...local, code: 'another' } },
  AGREED: {},
  DECLINED: {},
  INVITATION_FAILED: { notice },
  ACCOUNT_CLOSED: {},
  LOCK_CHOSEN: { lock },
  RENEWED: { user },
  LEFT_TOO_LONG: {},
  UNLOCK_STARTED: {},
  ATTEMPTED: { lock, triesLeft: 4 },
  UNLOCK_FAILED: { notice },
  UNLOCKED: { user, server: HOME, joinedBy: null },
  ENDED: { notice },
  WIPED: {},
};

// A step is an event's name, or its name with other details than the usual.
const eventOf = (step) => {
  const [type, details] = [step].flat();
  return { type, ...EVENTS[type], ...details };
};
const after = (...steps) => steps.map(eventOf).reduce(transition, initialState(HOME));
const invited = (invitation) => ['INVITED', { invitation }];

const SIGNING_IN = ['FOUND_NOTHING', 'SIGN_IN_STARTED'];
const OPEN = [...SIGNING_IN, 'SIGNED_IN', 'LOCK_CHOSEN'];
const WEIGHING = { INVITED: 'askingToSwitch', DECLINED: 'open', LEFT_TOO_LONG: 'locked' };

// Each situation: its phase, the way there, and where every event that it heeds leads.
const SITUATIONS = [
  ['starting', [], { FOUND_SESSION: 'locked', FOUND_NOTHING: 'signedOut', INVITED: 'starting' }],
  [
    'signedOut',
    ['FOUND_NOTHING'],
    { SIGN_IN_STARTED: 'signingIn', SERVER_CHOSEN: 'signedOut', INVITED: 'redeeming' },
  ],
  [
    'signingIn',
    SIGNING_IN,
    { SIGNED_IN: 'choosingLock', SIGN_IN_FAILED: 'signedOut', INVITED: 'signingIn' },
  ],
  [
    'askingAboutServer',
    ['FOUND_NOTHING', invited(foreign)],
    { AGREED: 'redeeming', DECLINED: 'signedOut', INVITED: 'redeeming', ENDED: 'wiping' },
  ],
  [
    'redeeming',
    ['FOUND_NOTHING', invited(local)],
    {
      SIGNED_IN: 'choosingLock',
      INVITATION_FAILED: 'invitationFailed',
      ACCOUNT_CLOSED: 'redeeming',
      INVITED: 'redeeming',
    },
  ],
  [
    'invitationFailed',
    ['FOUND_NOTHING', invited(local), 'INVITATION_FAILED'],
    {
      AGREED: 'redeeming',
      SIGN_IN_STARTED: 'signingIn',
      DECLINED: 'signedOut',
      INVITED: 'redeeming',
      ENDED: 'wiping',
    },
  ],
  [
    'askingToSwitch',
    [...OPEN, invited(foreign)],
    { ...WEIGHING, AGREED: 'askingAboutServer', RENEWED: 'askingToSwitch', ENDED: 'wiping' },
  ],
  [
    'askingAboutServer',
    [...OPEN, invited(foreign), 'AGREED'],
    { ...WEIGHING, AGREED: 'redeeming', RENEWED: 'askingAboutServer', ENDED: 'wiping' },
  ],
  [
    'invitationFailed',
    [...OPEN, invited(local), 'AGREED', 'INVITATION_FAILED'],
    { ...WEIGHING, AGREED: 'redeeming', RENEWED: 'invitationFailed', ENDED: 'wiping' },
  ],
  [
    'noAccess',
    [...SIGNING_IN, ['SIGNED_IN', { user: roleless }]],
    { RENEWED: 'choosingLock', INVITED: 'askingToSwitch', ENDED: 'wiping' },
  ],
  [
    'choosingLock',
    [...SIGNING_IN, 'SIGNED_IN'],
    { LOCK_CHOSEN: 'open', RENEWED: 'choosingLock', INVITED: 'askingToSwitch', ENDED: 'wiping' },
  ],
  [
    'open',
    OPEN,
    {
      LEFT_TOO_LONG: 'locked',
      LOCK_CHOSEN: 'open',
      ATTEMPTED: 'open',
      RENEWED: 'open',
      INVITED: 'askingToSwitch',
      ENDED: 'wiping',
    },
  ],
  [
    'locked',
    ['FOUND_SESSION'],
    { UNLOCK_STARTED: 'unlocking', INVITED: 'locked', ENDED: 'wiping' },
  ],
  [
    'unlocking',
    ['FOUND_SESSION', 'UNLOCK_STARTED'],
    {
      UNLOCKED: 'open',
      UNLOCK_FAILED: 'locked',
      ATTEMPTED: 'unlocking',
      INVITED: 'unlocking',
      ENDED: 'wiping',
    },
  ],
  ['wiping', [...OPEN, 'ENDED'], { WIPED: 'signedOut', INVITED: 'wiping' }],
];

test.each(SITUATIONS)('%s heeds its own events and no other (%#)', (phase, way, expected) => {
  const state = after(...way);
  expect(state.phase).toBe(phase);
  const heeded = Object.keys(EVENTS)
    .map((type) => [type, transition(state, eventOf(type))])
    .filter(([, next]) => next !== state)
    .map(([type, next]) => [type, next.phase]);
  expect(Object.fromEntries(heeded)).toEqual(expected);
});

test('the situations above reach every phase, and try every event', () => {
  expect(new Set(SITUATIONS.map(([phase]) => phase))).toEqual(new Set(Object.keys(TRANSITIONS)));
  const known = Object.values(TRANSITIONS).flatMap(Object.keys);
  expect(new Set(Object.keys(EVENTS))).toEqual(new Set([...known, 'INVITED']));
});

test('an invitation waits through the lock, and through a wipe', () => {
  const locked = ['FOUND_SESSION', invited(local)];
  expect(after(...locked, 'UNLOCK_STARTED', 'UNLOCKED').phase).toBe('askingToSwitch');
  expect(after(...locked, 'ENDED', 'WIPED').phase).toBe('redeeming');
  expect(after(...OPEN, invited(local), 'LEFT_TOO_LONG').waitingInvitation).toBe(local);
});

test('the invitation that began the session only opens the app', () => {
  const joined = ['FOUND_NOTHING', invited(local), invited(local), 'SIGNED_IN', 'LOCK_CHOSEN'];
  expect(after(...joined, invited(local))).toMatchObject({
    phase: 'open',
    waitingInvitation: null,
  });
});

test('a server is asked about once, and an open account keeps its own', () => {
  const agreed = ['FOUND_NOTHING', invited(foreign), 'AGREED', 'INVITATION_FAILED'];
  expect(after(...agreed, invited(foreign)).phase).toBe('redeeming');
  expect(after(...OPEN, invited(foreign), 'AGREED', 'AGREED').server).toBe(HOME);
});

test('losing the role closes the app to the user', () => {
  expect(after(...OPEN, ['RENEWED', { user: roleless }]).phase).toBe('noAccess');
});

test('no order of events opens the app without a role, or leaves a user behind the lock', () => {
  const step = fc.constantFrom(
    ...Object.keys(EVENTS),
    invited(foreign),
    ['SIGNED_IN', { user: roleless }],
    ['RENEWED', { user: roleless }],
    ['LOCK_CHOSEN', { lock: NO_LOCK }],
  );
  const userless = ['starting', 'signedOut', 'signingIn', 'locked', 'unlocking', 'wiping'];
  const holds = ({ phase, user: who, lock: ways }) =>
    (phase !== 'open' || Boolean(who.role && ways)) &&
    (phase !== 'locked' || ways.password) &&
    (!userless.includes(phase) || who === null);
  const walk = (steps) => {
    let state = initialState(HOME);
    return steps.every((next) => holds((state = transition(state, eventOf(next)))));
  };
  fc.assert(fc.property(fc.array(step, { minLength: 200 }), walk), { seed: 5, numRuns: 100 });
});
