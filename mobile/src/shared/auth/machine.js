// The whole of signing in, locking and signing out, as one pure state machine. The screens draw
// its phase; the files beside this one do the work and report back with events.

export const MAX_ATTEMPTS = 5;
export const NO_LOCK = { biometric: false, password: false };

export const hasLock = (lock) => Boolean(lock?.biometric || lock?.password);

const NOBODY = {
  user: null, // set only while the account's key is in memory
  lock: null, // the ways to unlock, as in NO_LOCK; null until the user has chosen
  triesLeft: MAX_ATTEMPTS,
  joinedBy: null, // the code of the invitation that began this session
};

export const initialState = (server) => ({
  ...NOBODY,
  phase: 'starting',
  server,
  notice: null, // why the user is at this screen
  invitation: null, // the one being acted on
  waitingInvitation: null, // one that arrived at a bad moment
});

const to = (phase, changes) => ({ phase, notice: null, ...changes });

function homePhase({ user, lock }) {
  if (!user) return 'signedOut';
  if (!user.role) return 'noAccess';
  return lock ? 'open' : 'choosingLock';
}

const goHome = (state, changes) =>
  to(homePhase({ ...state, ...changes }), { invitation: null, ...changes });

const checkServer = ({ invitation, server }) =>
  to(invitation.ownServer || invitation.server === server ? 'redeeming' : 'askingAboutServer');

// While someone is signed in, the server changes only together with the account.
const redeem = ({ user, server, invitation }) =>
  to('redeeming', { server: user ? server : invitation.server });

const startSignIn = ({ user, server, invitation }) =>
  user ? null : to('signingIn', { server: invitation?.server ?? server, invitation: null });

const signedIn = (state, { user, server }) =>
  goHome(state, { ...NOBODY, user, server, joinedBy: state.invitation?.code ?? null });

const end = ({ invitation, waitingInvitation }, { notice = null }) =>
  to('wiping', {
    ...NOBODY,
    notice,
    invitation: null,
    waitingInvitation: waitingInvitation ?? invitation,
  });

const relock = ({ user, lock, invitation, waitingInvitation }) =>
  user && hasLock(lock)
    ? to('locked', {
        user: null,
        invitation: null,
        waitingInvitation: waitingInvitation ?? invitation,
      })
    : null;

const decline = (state) => goHome(state);

const SIGNED_IN = {
  RENEWED: (state, { user }) => goHome(state, { user }),
  LEFT_TOO_LONG: relock,
  ENDED: end,
};

const WEIGHING_INVITATION = {
  DECLINED: decline,
  RENEWED: (state, { user }) => state.user && { user },
  LEFT_TOO_LONG: relock,
  ENDED: end,
};

// Phase → event → the changes that it makes. Any other event is ignored.
export const TRANSITIONS = {
  starting: {
    FOUND_SESSION: (_, { server, lock, triesLeft }) => to('locked', { server, lock, triesLeft }),
    FOUND_NOTHING: (_, { server, notice = null }) => to('signedOut', { server, notice }),
  },
  signedOut: {
    SIGN_IN_STARTED: startSignIn,
    SERVER_CHOSEN: (_, { server }) => to('signedOut', { server }),
  },
  signingIn: {
    SIGNED_IN: signedIn,
    SIGN_IN_FAILED: (_, { notice }) => to('signedOut', { notice }),
  },
  askingToSwitch: { ...WEIGHING_INVITATION, AGREED: checkServer },
  askingAboutServer: { ...WEIGHING_INVITATION, AGREED: redeem },
  redeeming: {
    SIGNED_IN: signedIn,
    INVITATION_FAILED: (_, { notice }) => to('invitationFailed', { notice }),
    ACCOUNT_CLOSED: () => NOBODY,
  },
  invitationFailed: { ...WEIGHING_INVITATION, AGREED: redeem, SIGN_IN_STARTED: startSignIn },
  noAccess: SIGNED_IN,
  choosingLock: { ...SIGNED_IN, LOCK_CHOSEN: (_, { lock }) => to('open', { lock }) },
  open: {
    ...SIGNED_IN,
    LOCK_CHOSEN: (_, { lock }) => ({ lock }),
    ATTEMPTED: (_, { lock, triesLeft }) => ({ lock, triesLeft }),
  },
  locked: { UNLOCK_STARTED: () => to('unlocking'), ENDED: end },
  unlocking: {
    ATTEMPTED: (_, { lock, triesLeft }) => ({ lock, triesLeft }),
    UNLOCK_FAILED: (_, { notice }) => to('locked', { notice }),
    UNLOCKED: (state, { user, server, joinedBy }) => goHome(state, { user, server, joinedBy }),
    ENDED: end,
  },
  wiping: { WIPED: () => ({ phase: 'signedOut' }) },
};

const FREE_FOR_INVITATIONS = new Set([
  'signedOut',
  'askingToSwitch',
  'askingAboutServer',
  'invitationFailed',
  'noAccess',
  'choosingLock',
  'open',
]);

function takeUpInvitation(state) {
  const invitation = state.waitingInvitation;
  if (!invitation || !FREE_FOR_INVITATIONS.has(state.phase)) return state;
  // People tap their invitation again just to open the app, and Android can replay it by itself.
  if (invitation.code === state.joinedBy) return { ...state, waitingInvitation: null };
  const next = { ...state, invitation, waitingInvitation: null };
  return { ...next, ...(state.user ? to('askingToSwitch') : checkServer(next)) };
}

function changesFor(state, event) {
  if (event.type !== 'INVITED') return TRANSITIONS[state.phase][event.type]?.(state, event);
  const underWay = state.phase === 'redeeming' && state.invitation.code === event.invitation.code;
  return underWay ? null : { waitingInvitation: event.invitation };
}

/** The state after an event: the very same object where the event means nothing in this phase. */
export function transition(state, event) {
  const changes = changesFor(state, event);
  return changes ? takeUpInvitation({ ...state, ...changes }) : state;
}
