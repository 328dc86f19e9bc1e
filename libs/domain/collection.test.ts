import * as v from 'valibot';
import { collection, instant, orNull, parseRecord, toDocument } from './collection';

class Timestamp {
  constructor(millis) {
    this.millis = millis;
  }
  toMillis() {
    return this.millis;
  }
}

const at = millis => new Timestamp(millis);
const visit = v.object({ at: instant, minutes: v.number() });
const diaries = collection(
  'diaries',
  v.object({
    id: v.string(),
    closedAt: orNull(instant),
    latest: v.optional(visit),
    visits: v.array(visit),
    byGuest: v.record(v.string(), visit),
  }),
);

const fieldsWith = time => ({
  closedAt: time(0),
  latest: { at: time(1), minutes: 2 },
  visits: [{ at: time(3), minutes: 4 }],
  byGuest: { ana: { at: time(5), minutes: 6 } },
});

test('instants at any depth are stored as timestamps, other numbers as numbers, and the id not at all', () => {
  expect(toDocument(diaries, { id: 'd1', ...fieldsWith(Number) }, at)).toStrictEqual(
    fieldsWith(at),
  );
});

test('a document is read with its id, and its instants as milliseconds', () => {
  expect(parseRecord(diaries, 'd1', fieldsWith(at))).toEqual({ id: 'd1', ...fieldsWith(Number) });
});

test('a field that may be missing is read as null, and an unknown one is dropped', () => {
  const empty = { visits: [], byGuest: {} };
  expect(parseRecord(diaries, 'd1', { ...empty, extra: 1 })).toEqual({
    ...empty,
    id: 'd1',
    closedAt: null,
  });
});

test.each([{ visits: undefined }, { closedAt: 'yesterday' }])('%p does not fit', fields => {
  expect(() => parseRecord(diaries, 'd1', { ...fieldsWith(at), ...fields })).toThrow(v.ValiError);
});

test('an update may name a field by its dotted path', () => {
  const changeWith = time => ({
    'latest.at': time(1),
    'latest.minutes': 2,
    'byGuest.ana': { at: time(3), minutes: 4 },
  });
  expect(toDocument(diaries, changeWith(Number), at)).toStrictEqual(changeWith(at));
});

test('a map may have a key named constructor', () => {
  const guestWith = time => ({ byGuest: { constructor: { at: time(1), minutes: 2 } } });
  expect(toDocument(diaries, guestWith(Number), at)).toEqual(guestWith(at));
});

test('null and Firestore’s own values pass through', () => {
  class DeleteField {}
  const latest = new DeleteField();
  const stored = toDocument(diaries, { closedAt: null, latest }, at);
  expect(stored.closedAt).toBeNull();
  expect(stored.latest).toBe(latest);
});
