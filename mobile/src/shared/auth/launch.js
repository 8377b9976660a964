import { runLockCleanUps } from './cleanUps';
import { returnFromHostedPage } from './device/hostedPage';
import { takeLaunchLink, watchLinks } from './device/links';
import { isMarkedInstalled, recallServer, rememberServer } from './installation';
import { invitationIn } from './invitationLink';
import { MAX_ATTEMPTS } from './machine';
import { watchForAbsence } from './relock';
import { send, useSession } from './sessionStore';
import { redeemInvitation, signInBy } from './signIn';
import { wipeDevice } from './signOut';
import { lockOf, readAttempts, readLockRecord } from './vault';

function receiveLink(url) {
  const invitation = invitationIn(url);
  if (invitation) send('INVITED', { invitation });
}

async function findSession() {
  const [server, installed, record, attempts] = await Promise.all([
    recallServer(),
    isMarkedInstalled(),
    readLockRecord(),
    readAttempts(),
  ]);
  const stored = installed && record;
  if (stored && attempts < MAX_ATTEMPTS) {
    send('FOUND_SESSION', { server, lock: lockOf(record), triesLeft: MAX_ATTEMPTS - attempts });
    return;
  }
  // This also finishes a wipe that was cut short, and clears up after a session under Skip.
  await wipeDevice();
  send('FOUND_NOTHING', { server, notice: stored ? { reason: 'tooManyAttempts' } : null });
}

async function launch() {
  // An app that was killed while open had no chance to run these.
  runLockCleanUps();
  const link = await takeLaunchLink();
  receiveLink(link);
  // A keychain that cannot be read just now is no reason to erase it.
  await findSession().catch(() => {
    const { server } = useSession.getState();
    send('FOUND_NOTHING', { server, notice: { reason: 'storageFailed' } });
  });
  const getGrant = returnFromHostedPage(link);
  if (getGrant) await signInBy(getGrant);
}

function followState(state, before) {
  // Failing to remember costs only the question about this server another time.
  if (state.server !== before.server) rememberServer(state.server).catch(() => {});
  if (state.phase === 'redeeming' && state.invitation !== underWay(before)) {
    redeemInvitation(state.invitation);
  }
}

const underWay = ({ phase, invitation }) => (phase === 'redeeming' ? invitation : null);

/** Connects the machine to the device, and gives the function that disconnects it. */
export function runSession() {
  const stops = [useSession.subscribe(followState), watchLinks(receiveLink), watchForAbsence()];
  if (useSession.getState().phase === 'starting') launch();
  return () => stops.forEach((stop) => stop());
}
