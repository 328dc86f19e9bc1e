import { I18nManager } from 'react-native';
import { languages } from './languages';

jest.mock('react-native', () => ({ I18nManager: { allowRTL: jest.fn(), forceRTL: jest.fn() } }));
jest.mock('expo-localization', () => ({}));

test.each([
  ['rtl', false],
  ['rtl', true],
  ['ltr', false],
  ['ltr', true],
])('the root runs %s, whether or not the phone is right to left (%s)', (direction, phoneIsRtl) => {
  languages.declare('und', direction);
  const [[forced], [allowed]] = [I18nManager.forceRTL, I18nManager.allowRTL].map(
    ({ mock }) => mock.lastCall,
  );
  // React Native's own rule, in RCTI18nUtil.m and I18nUtil.kt.
  expect(forced || (allowed && phoneIsRtl)).toBe(direction === 'rtl');
});
