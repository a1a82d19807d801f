import { execFileSync } from 'node:child_process';

let android;
let ios;

beforeAll(() => {
    const resolved = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    ({ android, ios } = JSON.parse(resolved)._internal.modResults);
});

test('Android asks only for the network and vibration', () => {
    const asked = android.manifest.manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name']);
    expect(asked.sort()).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

test('Android has backups and over-the-air updates off', () => {
    const [application] = android.manifest.manifest.application;
    expect(application.$).toMatchObject({
        'android:allowBackup': 'false',
        'android:fullBackupContent': 'false',
        'android:dataExtractionRules': '@xml/without_backups',
    });
    expect(application['meta-data']).toContainEqual({
        $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
});

test('iOS asks for no permission and has no entitlement', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
        [],
    );
    expect(ios.infoPlist.UIFileSharingEnabled).toBeUndefined();
    expect(ios.entitlements).toEqual({});
});
