import { randomText, newKey } from './cipher';
import { openHostedPage } from './device/hostedPage';
import { currentAccount, openAccount } from './openAccount';
import { exchangeCode, exchangeInvitation } from './requests';
import { send, useSession } from './sessionStore';
import { discardAccount } from './signOut';
import { holdAccessToken, storeUser } from './tokens';

const failure = (error) => ({ reason: 'failed', message: error.message });

/** Begins a session from a token answer. Nothing is stored until the user chooses a lock. */
export async function beginSession(server, answer, joinedBy = null) {
  const account = openAccount({
    id: randomText(9),
    key: newKey(),
    server,
    refreshToken: answer.refresh_token,
    joinedBy,
    stored: false,
  });
  holdAccessToken(account, answer);
  await storeUser(answer.user);
  send('SIGNED_IN', { user: answer.user, server });
}

/** `getGrant(server)` gives the hosted page's code with its verifier, or null for a cancel. */
export async function signInBy(getGrant) {
  if (!send('SIGN_IN_STARTED')) return;
  const { server } = useSession.getState();
  try {
    const grant = await getGrant(server);
    if (grant) await beginSession(server, await exchangeCode(server, grant));
    else send('SIGN_IN_FAILED', { notice: null });
  } catch (error) {
    send('SIGN_IN_FAILED', { notice: failure(error) });
  }
}

export const signIn = () => signInBy(openHostedPage);

/** Whoever is signed in stays so until the invitation has proved good. */
export async function redeemInvitation(invitation) {
  if (invitation.problem) {
    send('INVITATION_FAILED', { notice: { reason: invitation.problem } });
    return;
  }
  try {
    const answer = await exchangeInvitation(invitation);
    if (currentAccount()) {
      send('ACCOUNT_CLOSED');
      await discardAccount();
    }
    await beginSession(invitation.server, answer, invitation.code);
  } catch (error) {
    const spent = error.status >= 400 && error.status < 500 && error.status !== 429;
    send('INVITATION_FAILED', { notice: spent ? { reason: 'invitationSpent' } : failure(error) });
  }
}

export const agree = () => send('AGREED');

export const decline = () => send('DECLINED');

export const chooseServer = (server) => send('SERVER_CHOSEN', { server });
