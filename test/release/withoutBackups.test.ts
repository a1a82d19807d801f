import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync, XML } from 'expo/config-plugins';

import withoutBackups from '../../plugins/withoutBackups';

const TEMPLATE = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
const APP_DELEGATE = 'ios/HelloWorld/AppDelegate.swift';

let projectRoot;
const inProject = (file) => path.join(projectRoot, file);
const readXml = (file) => XML.readXMLAsync({ path: inProject(`android/app/src/main/${file}`) });

function applyPlugin(platform) {
    const config = withoutBackups({
        name: 'HelloWorld',
        slug: 'hello',
        _internal: { projectRoot },
    });
    return compileModsAsync(config, { projectRoot, platforms: [platform] });
}

beforeEach(() => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'native-template-'));
    execFileSync('tar', ['-xzf', TEMPLATE, '-C', projectRoot, '--strip-components=1']);
});
afterEach(() => rmSync(projectRoot, { recursive: true }));

test('iOS marks the data folders once, before the app starts', async () => {
    await applyPlugin('ios');
    await applyPlugin('ios');

    const swift = readFileSync(inProject(APP_DELEGATE), 'utf8');
    expect(swift.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
    expect(swift).toMatch(
        /didFinishLaunching.*documentDirectory.*setResourceValues.*startReactNative/s,
    );
});

test('an iOS template that it cannot change stops the build', async () => {
    writeFileSync(inProject(APP_DELEGATE), 'class AppDelegate {}');
    await expect(applyPlugin('ios')).rejects.toThrow('Failed to match');
});

test('Android has cloud backup and device transfer off', async () => {
    await applyPlugin('android');

    const { manifest } = await readXml('AndroidManifest.xml');
    const application = manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('false');
    const rules = await readXml(`res/${application['android:dataExtractionRules'].slice(1)}.xml`);
    for (const route of ['cloud-backup', 'device-transfer']) {
        const excluded = rules['data-extraction-rules'][route][0].exclude.map((rule) => rule.$);
        for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
            expect(excluded).toContainEqual({ domain, path: '.' });
        }
    }
});
