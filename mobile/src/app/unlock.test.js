import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, setNetwork } from '../../testing';
import { setAppState } from '../../testing/doubles/appState';
import { appWindow } from '../../testing/doubles/screenCapture';
import { keychain } from '../../testing/doubles/secureStore';
import { sensor } from '../../testing/doubles/sensor';
import {
  BIOMETRIC,
  IOS,
  leaveFor,
  PASSWORD,
  press,
  startSignedIn,
  storedInTheOpen,
  type,
  typeNewPassword,
  typePassword,
  withOwnServer,
} from '../../testing/session';
import { relaunch } from '../../testing/signIn';
import { openLink } from '../../testing/doubles/linking';
import { sealedStorage } from '../shared/auth';
import { disk } from '../shared/files/disk';
import { keptOrFetched } from '../shared/files/keptFiles';
import { openScreen } from '../shared/navigation/navigationRef';
import { confirm } from '../shared/ui';

const standIn = withOwnServer();
const BOTH = { password: PASSWORD, biometric: true };
const WELCOME = 'Accounts are created by your organisation.';
const onIos = IOS ? test : test.skip;

const dashboard = () => screen.findByLabelText('Dashboard');
const saying = (words) => screen.findByText(new RegExp(words, 'i'));
const open = (name) => act(() => void openScreen(name));

async function launch(changes) {
  await relaunch();
  Object.assign(sensor, { prompts: 0 }, changes);
  await renderApp();
}

async function reachSetup() {
  const { code } = await standIn.invite('operator');
  await renderApp();
  act(() => openLink(`app://invite?code=${code}`));
  await screen.findByText('Skip for now');
}

test('acceptance 3: unlock lockout', async () => {
  await startSignedIn(standIn, { password: PASSWORD });
  await sealedStorage.setItem('queries', 'cached');
  await keptOrFetched('bill', async () => Uint8Array.of(1));
  expect(await disk.read('bill')).toBeTruthy();
  await launch();
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await typePassword('wrong-one');
    await saying(`^${left} left`);
    await screen.findByText('That password is not right.');
    // The count survives killing the app.
    await launch();
    await saying(`^${left} left`);
  }
  await typePassword('wrong-one');

  await screen.findByText(WELCOME);
  await saying('After 5 failed attempts');
  expect(await disk.read('bill')).toBeFalsy();
  expect(await storedInTheOpen()).toEqual({});
});

test('an empty password costs no attempt, and the right one restores all five', async () => {
  await startSignedIn(standIn, { password: PASSWORD });
  await launch();
  await press('Unlock');
  await screen.findByText('Enter your app password.');
  await typePassword('wrong-one');
  await saying('^4 attempts left');
  await typePassword(PASSWORD);
  await dashboard();
  expect(keychain.items.get('app/emc.attempts').value).toBe('0');
});

describe('setup', () => {
  test('the biometric prompts once, then by itself at each launch, even offline', async () => {
    await reachSetup();
    await press(new RegExp(`^Use ${BIOMETRIC}(?! and)`));
    await dashboard();
    expect(sensor.prompts).toBe(1);

    await setNetwork(false);
    await launch();
    await dashboard();
    expect(sensor.prompts).toBe(1);
  });

  test('a password needs six characters, twice, and a cancelled prompt stores nothing', async () => {
    await reachSetup();
    await press(new RegExp(`^Use ${BIOMETRIC} and a password`));
    await typeNewPassword('12345', '54321');
    await screen.findByText('Use 6 or more characters.');
    await screen.findByText('The two passwords differ. Type it again.');

    sensor.answers = ['cancel'];
    await typeNewPassword('123456');
    await saying('was cancelled');
    expect(await storedInTheOpen()).toEqual({});
    await press('Save password');
    await dashboard();
  });

  test('a phone with nothing enrolled is offered the password, and told why', async () => {
    sensor.enrolled = false;
    await reachSetup();
    await saying(`${BIOMETRIC} is not set up`);
    expect(screen.queryByText(`Use ${BIOMETRIC}`)).toBeNull();
    expect(screen.getByText('Use a password')).toBeOnTheScreen();
  });
});

describe('when the biometric lets the user down', () => {
  const CAUSES = [
    ['was cancelled', () => ({ answers: ['cancel'] })],
    ['is locked after too many tries', () => ({ lockedOut: true })],
    ['has changed on this phone', () => ({ enrolment: 2 })],
    ['is not set up', () => ({ enrolled: false })],
    ['is not available on this phone', () => ({ types: [] })],
    IOS
      ? ['is turned off for this app', () => ({ answers: ['deny'] })]
      : ['cannot be used just now', () => ({ strong: false })],
  ];

  test.each(CAUSES)('one that %s leads to the password, uncounted', async (cause, changes) => {
    await startSignedIn(standIn, BOTH);
    await launch(changes());
    await saying(`${cause}.* Enter your app password`);
    expect(screen.queryByText(/attempts left/)).toBeNull();
    await typePassword(PASSWORD);
    await dashboard();
  });

  test('with no password, a lockout leads to a full sign-in', async () => {
    await startSignedIn(standIn, { biometric: true });
    await launch({ lockedOut: true });
    await saying('is locked after too many tries. Sign in instead.');
    await press('Sign in instead');
    await press('Erase and continue');
    await screen.findByText(WELCOME);
    expect(await storedInTheOpen()).toEqual({});
  });

  test('with no password, a changed enrolment ends the session', async () => {
    await startSignedIn(standIn, { biometric: true });
    await launch({ enrolment: 2 });
    await screen.findByText(WELCOME);
    await saying(`${BIOMETRIC} has changed on this phone`);
    expect(await storedInTheOpen()).toEqual({});
  });

  // Android's prompt never ends as a failed match: it stays up until a cancel or a lockout.
  onIos('failed matches and wrong passwords count together', async () => {
    await startSignedIn(standIn, BOTH);
    await launch({ answers: ['noMatch', 'noMatch', 'cancel', 'noMatch', 'noMatch'] });
    await saying('^4 attempts left');
    await typePassword('wrong-one');
    await saying('^3 attempts left');
    for (const words of ['^2 attempts left', 'was cancelled', '^1 attempt left', WELCOME]) {
      await press('Use Face ID');
      await saying(words);
    }
  });
});

describe('leaving the app', () => {
  test('hides it from the app switcher', async () => {
    await startSignedIn(standIn, BOTH);
    await renderApp();
    await dashboard();
    await waitFor(() => expect(appWindow.secure).toBe(!IOS));
    act(() => setAppState(IOS ? 'inactive' : 'background'));
    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    act(() => setAppState('active'));
    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });

  test('locks after five minutes, declines an open question, and resumes where it was', async () => {
    await startSignedIn(standIn, { password: PASSWORD });
    await renderApp();
    await dashboard();
    open('OrganisationPassword');
    await screen.findByLabelText('New password');
    leaveFor(4.9);
    expect(screen.getByLabelText('New password')).toBeOnTheScreen();

    let answer;
    act(() => void (answer = confirm({ title: 'Send?', confirmLabel: 'Send' })));
    leaveFor(5);
    expect(await answer).toBe(false);
    expect(screen.queryByLabelText('New password')).toBeNull();
    expect(await sealedStorage.getItem('user')).toBeNull();

    await typePassword(PASSWORD);
    await screen.findByLabelText('New password');
  });

  test('does not lock for its own prompt, however long that stays up', async () => {
    await startSignedIn(standIn, BOTH);
    await renderApp();
    await dashboard();
    let answerPrompt;
    sensor.answers = [new Promise((resolve) => (answerPrompt = resolve))];
    open('UnlockSettings');
    await waitFor(() => expect(sensor.answers).toEqual([]));
    leaveFor(10);
    answerPrompt('match');
    await screen.findByText('Change to');
    expect(sensor.prompts).toBe(2);
  });

  test('locks when the clock was set back meanwhile', async () => {
    await startSignedIn(standIn, BOTH);
    await renderApp();
    await dashboard();
    sensor.answers = ['cancel'];
    leaveFor(-60);
    await saying('was cancelled');
  });

  test('for five minutes under Skip means signing in again', async () => {
    await startSignedIn(standIn);
    await renderApp();
    await dashboard();
    leaveFor(5);
    await saying('away for five minutes');
  });

  test('a launch in the background keeps its prompt until the app is in front', async () => {
    await startSignedIn(standIn, BOTH);
    setAppState('background');
    await launch();
    await screen.findByText(`Use ${BIOMETRIC}`);
    expect(sensor.prompts).toBe(0);
    act(() => setAppState('active'));
    await dashboard();
  });
});

describe('later on', () => {
  test('changing the method takes the present one, and retires it', async () => {
    await startSignedIn(standIn, BOTH);
    await renderApp();
    await dashboard();
    sensor.answers = ['cancel'];
    open('UnlockSettings');
    await typePassword('wrong-one', 'Continue');
    await saying('^4 attempts left');
    expect(screen.queryByText('Use a password')).toBeNull();
    await typePassword(PASSWORD, 'Continue');
    await press(/^Use a password/);
    await typeNewPassword('spring-tide');
    await screen.findByText('Unlock method changed.');
    expect(keychain.items.has('emc.gated/emc.key')).toBe(false);

    await launch();
    await typePassword(PASSWORD);
    await screen.findByText('That password is not right.');
    await typePassword('spring-tide');
    await dashboard();
    expect(sensor.prompts).toBe(0);
  });

  test('turning the lock off erases what was stored', async () => {
    await startSignedIn(standIn, { biometric: true });
    await renderApp();
    await dashboard();
    open('UnlockSettings');
    await press('Turn off unlock');
    await press('Turn off');
    await screen.findByText('Unlock method changed.');
    expect(await storedInTheOpen()).toEqual({});
  });

  test('an invited person sets an organisation password, and needs it to change it', async () => {
    await startSignedIn(standIn, {}, 'tenant');
    await renderApp();
    await screen.findByLabelText('Usage');
    open('OrganisationPassword');
    await type('New password', 'a long password');
    await type('Repeat password', 'a long password');
    await press('Save password');
    await screen.findByText('Password saved.');
    await waitFor(() => expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen());

    open('OrganisationPassword');
    await screen.findByLabelText('Current password');
  });
});
