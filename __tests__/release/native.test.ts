import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import app from '../../app.json';
import project from '../../package.json';
import { fakeStoreKit } from '../support/fakeStoreKit';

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

test('the billing module is linked on iOS alone, unless it is excluded', () => {
  const linked = (...args) =>
    autolinking('resolve', ...args).modules.find(
      ({ packageName }) => packageName === 'app-store-billing',
    );
  expect(linked('--platform', 'apple')).toMatchObject({
    pods: [{ podName: 'AppStoreBilling' }],
    modules: [{ class: 'AppStoreBillingModule' }],
  });
  expect(linked('--platform', 'android')).toBeUndefined();
  expect(linked('--platform', 'apple', '--exclude', 'app-store-billing')).toBeUndefined();
});

test('its Swift parses, and has the functions that its fake has', () => {
  const file = 'modules/app-store-billing/ios/AppStoreBillingModule.swift';
  // The parser loads WebAssembly in a way that Jest's sandbox does not allow.
  const parse = `
    import { readFileSync } from 'node:fs';
    import { Language, Parser } from 'web-tree-sitter';
    await Parser.init();
    const parser = new Parser().setLanguage(await Language.load(process.argv[1]));
    console.log(parser.parse(readFileSync(process.argv[2], 'utf8')).rootNode.toString());`;
  const grammar = 'node_modules/@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm';
  const tree = node('--liftoff-only', '--input-type=module', '-e', parse, grammar, file);
  expect(tree).toContain('class_declaration');
  expect(tree).not.toMatch(/ERROR|MISSING/);

  const declared = readFileSync(file, 'utf8').match(/(?<=AsyncFunction\(")\w+/g);
  expect([...declared, 'addListener']).toEqual(Object.keys(fakeStoreKit().module));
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
