import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** The native settings that a build would get, after every config plugin has run. */
function nativeSettings(env) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    cwd: path.dirname(require.resolve('./package.json')),
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  return { plist: ios.infoPlist, manifest: android.manifest.manifest };
}

test('a release refuses plain HTTP and asks only for what it uses', () => {
  const { plist, manifest } = nativeSettings();
  expect(plist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');

  const reasons = Object.keys(plist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons).toEqual(['NSFaceIDUsageDescription']);
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual(['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']);
});
