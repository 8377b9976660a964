import { defaultServer } from '../config/server';
import { invitationIn } from './invitationLink';

const naming = (server) =>
  invitationIn(`app://invite?code=abc&server=${encodeURIComponent(server)}`);

test.each([
  'app://invite?code=aB-9_z',
  'app:///invite?code=aB-9_z',
  'app://invite/?utm=mail&code=aB-9_z',
  'org.energycompanion.app://invite?code=aB-9_z',
  'exp://192.168.1.5:8081/--/invite?code=aB-9_z',
  'https://energy.example/#invite=aB-9_z',
])('%s is an invitation to the build’s own server', (link) => {
  expect(invitationIn(link)).toEqual({ code: 'aB-9_z', server: defaultServer, ownServer: true });
});

test.each([null, '', 'org.energycompanion.app://oauth?code=abc', 'app://invited?code=abc'])(
  '%p is no invitation',
  (link) => expect(invitationIn(link)).toBeNull(),
);

test.each(['app://invite', 'app://invite?code=', 'app://invite?code=a%20b'])(
  '%s is a broken one',
  (link) => expect(invitationIn(link).problem).toBe('invitationBroken'),
);

describe('in a release build', () => {
  let development;
  beforeEach(() => (development = jest.replaceProperty(global, '__DEV__', false)));
  afterEach(() => development.restore());

  test('an https server is taken, in one spelling', () => {
    expect(naming('HTTPS://Energy.Example:8443/')).toMatchObject({
      server: 'https://energy.example:8443',
      ownServer: false,
    });
  });

  test.each([
    'http://energy.example',
    'https://harbour.example@other.example',
    'https://hаrbour.example',
    'https://energy.example/?x=1',
    'energy.example',
  ])('%s is refused as a server', (server) => {
    expect(naming(server)).toEqual({ code: 'abc', problem: 'invitationServer', ownServer: true });
  });
});
