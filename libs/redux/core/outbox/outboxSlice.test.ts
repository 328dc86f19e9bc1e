import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { outboxLane } from './lane';
import { entryFinished, entryQueued, outboxSlice } from './outboxSlice';

const lane = {
  ...outboxLane('photo'),
  queue: (key, payload) => entryQueued({ id: `photo:${key}`, kind: 'photo', payload }),
};

test('an answer settles only the work that was sent, whatever happened to its key meanwhile', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('queue', 'withdraw'), { maxLength: 4 }), meanwhile => {
      const store = configureStore({ reducer: { outbox: outboxSlice.reducer } });
      store.dispatch(lane.queue('key', 'sent'));
      const [sent] = lane.selectEntries(store.getState());
      meanwhile.forEach(step => store.dispatch(lane[step]('key', 'newer')));
      store.dispatch(entryFinished(sent));
      expect(lane.selectWaiting(store.getState())).toEqual(
        meanwhile.at(-1) === 'queue' ? ['newer'] : [],
      );
    }),
  );
});
