import { Platform } from 'react-native';
import { orientation } from 'react-native-sensors';
import { compass } from './compass';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-sensors', () => ({
  orientation: { subscribe: jest.fn() },
  setUpdateIntervalForType: jest.fn(),
}));

const AT_REST = { qx: 0, qy: 0, qz: 0, qw: 1 };
const QUARTER_LEFT = { qx: 0, qy: 0, qz: Math.SQRT1_2, qw: Math.SQRT1_2 };

// At rest, Android's frame has the phone's top edge to the north, and iOS's its right edge.
test.each([
  ['android', [0, 270]],
  ['ios', [270, 180]],
])('headings on %s count clockwise from north', (system, expected) => {
  Platform.OS = system;
  const unsubscribe = jest.fn();
  orientation.subscribe.mockImplementation(({ next }) => {
    [AT_REST, QUARTER_LEFT].forEach(next);
    return { unsubscribe };
  });
  const headings = [];
  compass.watchHeading({ next: heading => headings.push(Math.round(heading)) })();
  expect(headings).toEqual(expected);
  expect(unsubscribe).toHaveBeenCalled();
});
