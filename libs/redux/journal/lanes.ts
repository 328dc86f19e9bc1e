import * as v from 'valibot';
import { changeSchema } from '../../domain/journal/change';
import { outboxLane } from '../core/outbox/lane';

// Both are keyed by reflection. Photos have a lane of their own, so that words never wait for one.
export const changesLane = outboxLane('reflection', { schema: changeSchema });
export const photosLane = outboxLane('photo', {
  schema: v.object({ reflectionId: v.string(), photoKey: v.string() }),
});
