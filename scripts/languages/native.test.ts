import { readFileSync } from 'node:fs';
import { en } from '../../libs/localization/en';
import { nativeFiles } from './native';

test.each(Object.entries(nativeFiles()))('%s is as generate:languages writes it', (path, text) => {
  expect(readFileSync(path, 'utf8')).toBe(text);
});

test('every permission prompt on iOS is in the catalogue', () => {
  const prompts = readFileSync('ios/Daywick/Info.plist', 'utf8').matchAll(
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g,
  );
  expect(Object.fromEntries([...prompts].map(([, key, text]) => [key, text]))).toEqual(
    en.system.permissions,
  );
});
