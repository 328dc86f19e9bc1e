import { haptics } from './haptics';

const mockFelt = [];

// As the library's Android module behaves when the ringer is on silent.
jest.mock('react-native-haptic-feedback', () => ({
  trigger: (type, options) => options?.ignoreAndroidSystemSettings && mockFelt.push(type),
}));

test('a silenced Android gives every haptic, and no two are alike', () => {
  haptics.success();
  haptics.tick();
  ['bead', 'run', 'round'].forEach(haptics.counted);
  expect(new Set(mockFelt).size).toBe(5);
});
