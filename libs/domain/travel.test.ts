import { zoneOffer } from './travel';

const [HONOLULU, AUCKLAND] = ['Pacific/Honolulu', 'Pacific/Auckland'];
const WEDNESDAY_IN_AUCKLAND = Date.parse('2027-01-13T08:00+13:00');
const since = days => ({ start: '2027-01-11', days });

test('Honolulu on Monday, Auckland on Wednesday: Tuesday can be marked first', () => {
  expect(zoneOffer(since('p'), WEDNESDAY_IN_AUCKLAND, HONOLULU, AUCKLAND).skips).toBe('2027-01-12');
  expect(zoneOffer(since('pp'), WEDNESDAY_IN_AUCKLAND, HONOLULU, AUCKLAND).skips).toBeNull();
});

test('flying the other way skips nothing', () => {
  expect(zoneOffer(since('p'), WEDNESDAY_IN_AUCKLAND, AUCKLAND, HONOLULU)).toEqual({
    from: AUCKLAND,
    to: HONOLULU,
    skips: null,
  });
});

test('another name for the same time is not worth asking about', () => {
  expect(zoneOffer(since('p'), WEDNESDAY_IN_AUCKLAND, 'Asia/Calcutta', 'Asia/Kolkata')).toBeNull();
});
