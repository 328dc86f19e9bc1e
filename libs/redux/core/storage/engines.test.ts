import * as v from 'valibot';
import { entriesEngine, guardedEngine } from './engines';

jest.useFakeTimers();

const FORMAT = {
  schema: v.object({ words: v.string() }),
  migrations: { 2: ({ text }) => ({ words: text }) },
};
const stored = (version, entry) => JSON.stringify({ version, entry });

let disk, before, events, storage, engine;

beforeEach(() => {
  disk = new Map();
  before = async () => {};
  const step =
    act =>
    (...args) =>
      before(...args).then(() => act(...args));
  storage = {
    getAllKeys: step(() => [...disk.keys()]),
    getItem: step(key => disk.get(key) ?? null),
    setItem: step((key, value) => disk.set(key, value)),
    removeItem: step(key => disk.delete(key)),
  };
  events = { onUnreadable: jest.fn(), onWrite: jest.fn() };
  engine = entriesEngine(storage, 'notes:', FORMAT, events);
});

const save = entries => engine.setItem('notes', { entries });

test('each entry is migrated from its own version, and one that cannot be read is left as it is', async () => {
  disk.set('notes:old', stored(1, { text: 'Old' }));
  disk.set('notes:new', stored(2, { words: 'New' }));
  disk.set('notes:later', stored(3, { words: 'Later' }));
  expect(await engine.getItem()).toEqual({
    entries: { old: { words: 'Old' }, new: { words: 'New' } },
  });
  expect(events.onUnreadable).toHaveBeenCalledTimes(1);

  await save({});
  expect([...disk.keys()]).toEqual(['notes:later']);
});

test('a slow write is not overtaken, and nothing is removed before its successor is written', async () => {
  await save({ draft: { words: 'One' } });
  before = (_key, value) =>
    new Promise(done => setTimeout(done, value?.includes('Two') ? 5000 : 1));
  save({ queued: { words: 'Two' } });
  await jest.advanceTimersByTimeAsync(4000);
  expect([...disk.keys()]).toEqual(['notes:draft']);

  save({ queued: { words: 'Three' } });
  await jest.runAllTimersAsync();
  expect([...disk]).toEqual([['notes:queued', stored(2, { words: 'Three' })]]);
});

test('a failed write is owned up to, and made good by a flush', async () => {
  before = () => Promise.reject(new Error('The disk is full'));
  expect(await save({ one: { words: 'One' } })).toBe(false);
  before = async () => {};
  expect(await engine.flush()).toBe(true);
  expect([disk.size, events.onWrite.mock.calls]).toEqual([1, [[false], [true]]]);
});

test('a value that could not be read is not written over', async () => {
  disk.set('cache', 'saved');
  const guarded = guardedEngine(storage);
  before = () => Promise.reject(new Error('Storage is locked'));
  await guarded.getItem('cache');
  before = async () => {};
  await guarded.setItem('cache', 'empty');
  expect(disk.get('cache')).toBe('saved');
});
