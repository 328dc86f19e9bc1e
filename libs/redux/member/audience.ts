import * as v from 'valibot';
import { outboxLane } from '../core/outbox/lane';
import type { RootState } from '../core/types';
import { choicesLane } from './choicesLane';

export const hidingLane = outboxLane('hiddenProgress', {
  schema: v.object({ groupId: v.string(), hidden: v.boolean() }),
});

/** The switches to private or hidden that the server lacks. Whatever overtook one would reach those it shuts out. */
export const selectUnsentPrivacy = (state: RootState) => [
  ...choicesLane.selectUnsent(state).filter(({ payload }) => payload.isPrivate),
  ...hidingLane.selectUnsent(state).filter(({ payload }) => payload.hidden),
];
