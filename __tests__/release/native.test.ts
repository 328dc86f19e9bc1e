import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import app from '../../app.json';
import project from '../../package.json';

const node = (...args) => execFileSync(process.execPath, args, { encoding: 'utf8' });
const autolinking = (...args) =>
  JSON.parse(node(require.resolve('expo/bin/autolinking'), ...args, '--json'));

const hasNativeCode = name =>
  readdirSync(`node_modules/${name}`).some(file =>
    /\.podspec$|^expo-module\.config\.json$/.test(file),
  );

test.each([
  ['android', 'android'],
  ['ios', 'apple'],
])('autolinking finds every native library for %s', (platform, expoPlatform) => {
  const linked = [
    ...Object.keys(autolinking('react-native-config', '--platform', platform).dependencies),
    ...autolinking('resolve', '--platform', expoPlatform).modules.map(module => module.packageName),
  ];
  const native = Object.keys(project.dependencies).filter(hasNativeCode);
  expect(native.filter(name => !linked.includes(name))).toEqual(['react-native']);
});

test('codegen writes both platforms’ interfaces', () => {
  rmSync('build/codegen', { recursive: true, force: true });
  node(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    '.',
    '-t',
    'all',
    '-o',
    'build/codegen',
  );
  const files = readdirSync('build/codegen', { recursive: true }).join();
  expect(files).toContain('RCTAppDependencyProvider.mm');
  expect(files).toContain('NativeRNPermissionsSpec.java');
});

test('the native projects carry the app’s id and version', () => {
  const { version, ios } = app.expo;
  const xcode = readFileSync('ios/Daywick.xcodeproj/project.pbxproj', 'utf8');
  expect(
    new Set(xcode.match(/(?<=MARKETING_VERSION = |PRODUCT_BUNDLE_IDENTIFIER = )[^;]+/g)),
  ).toEqual(new Set([version, ios.bundleIdentifier]));
  expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(
    `applicationId "${ios.bundleIdentifier}"`,
  );
});

test('Gradle takes Notifee’s core only from the copy in its package', () => {
  const [, folder] = /exclusiveContent[^]*?"\$rootDir\/(.+?)"/.exec(
    readFileSync('android/build.gradle', 'utf8'),
  );
  expect(readdirSync(`android/${folder}/app/notifee/core`)).toContain('maven-metadata.xml');
});
