import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, setNetwork } from '../../testing';
import { launchByLink, openLink } from '../../testing/doubles/linking';
import { browser } from '../../testing/doubles/webBrowser';
import {
  countRequests,
  PASSWORD,
  press,
  startSignedIn,
  storedInTheOpen,
  typePassword,
  withOwnServer,
  withServer,
} from '../../testing/session';
import { relaunch } from '../../testing/signIn';
import { api } from '../shared/api/client';
import { signOut, useSession } from '../shared/auth';

const standIn = withOwnServer();

const linkFor = async (who) => `app://invite?code=${(await standIn.invite(who)).code}`;
const tap = (link) => act(() => openLink(link));

async function launchBy(link) {
  await relaunch();
  launchByLink(link);
  await renderApp();
}

async function spentLink() {
  const { code } = await standIn.invite('tenant');
  await api.post('/auth/invite/exchange', { code }, { anonymous: true, baseURL: standIn.apiUrl });
  return `app://invite?code=${code}`;
}

test('acceptance 1: invitation sign-in', async () => {
  await launchBy(await linkFor('operator'));

  await screen.findByText('Set up unlock');
  expect(screen.getByText(/You are signed in to Harbour Estates/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(App|Repeat) password$/)).toBeNull();
  await press('Skip for now');
  await screen.findByLabelText('Dashboard');
  expect(await storedInTheOpen()).toEqual({});

  await launchBy(null);
  await screen.findByText('Accounts are created by your organisation.');
});

test('acceptance 2: expired invitation', async () => {
  await launchBy(await spentLink());

  await screen.findByText('This invitation has expired or has already been used.');
  browser.credentials = await standIn.setPassword('tenant', 'a long password');
  await press('Sign in normally');
  await screen.findByText('Set up unlock');
});

test('an invitation opened with no network can be tried again', async () => {
  const link = await linkFor('operator');
  await setNetwork(false);
  await launchBy(link);
  await screen.findByText(/The server cannot be reached/);
  await setNetwork(true);
  await press('Try again');
  await screen.findByText('Set up unlock');
});

test('a user with no role is told so, and can sign out', async () => {
  await launchBy(await linkFor({ role: null }));
  await screen.findByText('No access assigned. Contact your site operator.');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(await storedInTheOpen()).toEqual({});
});

describe('the hosted page', () => {
  test('opens with PKCE in a private browser, and closing it is no error', async () => {
    await renderApp();
    await press('Sign in');
    await waitFor(() => expect(browser.visits).toHaveLength(1));
    await screen.findByRole('button', { name: 'Sign in', disabled: false });

    const [{ url, options }] = browser.visits;
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      redirect_uri: 'org.energycompanion.app://oauth',
      code_challenge_method: 'S256',
    });
    expect(options).toEqual({ preferEphemeralSession: true });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a redirect that answers another request signs nobody in', async () => {
    browser.credentials = await standIn.setPassword('operator', 'a long password');
    browser.alterRedirect = (url) => url.replace('state=', 'state=other');
    await renderApp();
    await press('Sign in');
    await screen.findByText('Signing in did not finish. Try again.');
  });
});

describe('an invitation opened while someone is signed in', () => {
  test('waits for the unlock, asks, and is not spent by staying', async () => {
    await startSignedIn(standIn, { password: PASSWORD });
    const link = await linkFor('tenant');
    await launchBy(link);
    await screen.findByText('Your invitation will open once you unlock.');
    await typePassword(PASSWORD);
    await press('Stay signed in');
    await screen.findByLabelText('Dashboard');

    tap(link);
    await press('Switch account');
    await screen.findByText('Set up unlock');
    expect(await storedInTheOpen()).toEqual({});
    await press('Skip for now');
    await screen.findByLabelText('Usage');
  });

  test('leaves them signed in if it turns out to be spent', async () => {
    await startSignedIn(standIn, { password: PASSWORD });
    await renderApp();
    tap(await spentLink());
    await press('Switch account');
    await screen.findByText('This invitation has expired or has already been used.');
    await press('Stay signed in');
    await screen.findByLabelText('Dashboard');
    expect(await api.get('/me')).toMatchObject({ role: 'operator' });
  });
});

describe('an invitation that names another server', () => {
  const other = withServer({ ref: 'arcade', name: 'Arcade Centre' });
  const foreignLink = async () =>
    `app://invite?code=${(await other.invite('operator')).code}&server=${other.url}`;

  test('shows the host, asks once, and sends no token of one server to the other', async () => {
    await startSignedIn(standIn, { password: PASSWORD });
    await renderApp();
    tap(await foreignLink());
    await press('Switch account');
    await screen.findByText(new URL(other.url).host);
    expect(await other.requests()).toEqual([]);

    await press('Use this server');
    await press('Skip for now');
    expect((await api.get('/me')).organisation.name).toBe('Arcade Centre');
    expect(await countRequests(other, '/auth/sign-out')).toBe(0);
    expect(await countRequests(other, '/auth/refresh')).toBe(0);

    await signOut();
    await launchBy(await foreignLink());
    await screen.findByText('Set up unlock');

    await launchBy(null);
    await screen.findByText(new URL(other.url).host);
    await press(`Use ${new URL(standIn.url).host} instead`);
    expect(useSession.getState().apiUrl).toBe(standIn.apiUrl);
  });
});
