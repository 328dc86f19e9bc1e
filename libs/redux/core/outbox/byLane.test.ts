import fc from 'fast-check';
import * as v from 'valibot';
import { testDevice } from '../../../../__tests__/support/device';
import { entriesEngine } from '../storage/engines';
import { BY_LANE } from './byLane';
import { entryQueued, entryWithdrawn, outboxSlice } from './outboxSlice';

const step = fc.record({
  change: fc.constantFrom(entryQueued, entryQueued, entryWithdrawn),
  kind: fc.constantFrom('hold', 'photo'),
  key: fc.nat(4),
  saving: fc.constantFrom('succeeds', 'fails midway', 'is skipped'),
});

test('the disk gives back every lane in order, whichever saves were skipped or cut short', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async steps => {
      const { boot, controls } = testDevice();
      const open = () =>
        entriesEngine(
          boot().device.storage,
          'outbox:',
          { schema: v.unknown() },
          { onWrite() {} },
          BY_LANE,
        );
      const engine = open();
      let state = outboxSlice.reducer(undefined, { type: '' });
      for (const [payload, { change, kind, key, saving }] of steps.entries()) {
        state = outboxSlice.reducer(state, change({ id: `${kind}:${key}`, kind, payload }));
        let room = saving === 'fails midway' ? 1 : Infinity;
        controls.interceptStorage(
          () => room-- > 0 || Promise.reject(new Error('The disk is full')),
        );
        if (saving !== 'is skipped') {
          await engine.setItem('outbox', state);
        }
      }
      controls.interceptStorage();
      await engine.setItem('outbox', state);
      expect(await open().getItem()).toEqual({ entries: state.entries });
    }),
  ));
