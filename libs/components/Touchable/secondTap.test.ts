import { isSecondTap } from './secondTap';

let now = 0;

/** A touch as a phone reports it, whose event is made seconds late. Gives whether it acts. */
function tap(afterMs, { pageX = 100, repeater } = {}) {
  now += afterMs;
  const nativeEvent = { timestamp: now, pageX, pageY: 300 };
  return !isSecondTap({ nativeEvent, timeStamp: now * 20 }, repeater);
}

test('a second tap is ignored, but tapping on is not locked out', () => {
  expect([tap(5000), tap(250, { pageX: 115 }), tap(250)]).toEqual([true, false, true]);
});

test('neighbouring targets can be tapped as fast as anyone likes', () => {
  expect([tap(5000), tap(80, { pageX: 144 }), tap(80)]).toEqual([true, true, true]);
});

test('a counter takes all its own taps, but none that began or ends on another control', () => {
  const beads = { repeater: 'beads' };
  expect([tap(5000), tap(150, beads)]).toEqual([true, false]);
  expect([tap(5000, beads), tap(50, beads), tap(50)]).toEqual([true, true, false]);
});

test('a press with no position always acts', () => {
  const press = () => isSecondTap({ nativeEvent: {}, timeStamp: now });
  tap(5000);
  expect([press(), press()]).toEqual([false, false]);
});
