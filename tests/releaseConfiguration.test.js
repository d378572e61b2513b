import { execFileSync } from 'node:child_process';

/** Returns the native project files that `expo prebuild` would generate. */
function introspectConfiguration({ isDebugBuild }) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ROLLSIDE_DEBUG_BUILD: isDebugBuild ? '1' : '',
    },
  });
  return JSON.parse(output)._internal.modResults;
}

function listRemovedPermissions({ android }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
}

let release;

beforeAll(() => {
  release = introspectConfiguration({ isDebugBuild: false });
});

test('builds SQLCipher on iOS', () => {
  expect(release.ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
});

test('builds SQLCipher on Android', () => {
  expect(release.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.sqlite.useSQLCipher',
    value: 'true',
  });
});

test('turns Android backup off', () => {
  expect(release.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each(['INTERNET', 'SYSTEM_ALERT_WINDOW', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO'])(
  'removes the %s permission',
  (name) => {
    expect(listRemovedPermissions(release)).toContain(`android.permission.${name}`);
  },
);

test('keeps the INTERNET permission in a debug build', () => {
  const debug = introspectConfiguration({ isDebugBuild: true });

  expect(listRemovedPermissions(debug)).not.toContain('android.permission.INTERNET');
});
