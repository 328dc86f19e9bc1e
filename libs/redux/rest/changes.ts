import { covers, withRestChange } from '../../domain/rest/changes';
import { prayerSettings } from '../../domain/times/settings';
import { memberDateAt } from '../../domain/travel';
import { sender } from '../core/outbox/sender';
import { selectPhoneTimeZone } from '../core/statusSlice';
import type { RootState } from '../core/types';
import { selectMember } from '../member/selectors';
import { restLane, selectSavedRest } from './selectors';

const datedAt = (madeAt: number, state: RootState) => ({
  madeAt,
  from: memberDateAt(madeAt, selectMember(state), selectPhoneTimeZone(state)),
});

export const sendRestChanges = sender(restLane, {
  send: ({ payload }, { backend, account: { uid } }) =>
    backend.transact(async transaction => {
      const saved = await transaction.get(prayerSettings, uid);
      const rest = withRestChange(saved?.rest ?? [], payload);
      transaction.merge(prayerSettings, uid, { userId: uid, rest });
    }),
  isReflected: ({ payload }, state) =>
    selectSavedRest(state)?.some(saved => covers(saved, payload)) ?? false,
  redate: (change, shift, state) => ({ ...change, ...datedAt(change.madeAt + shift, state) }),
});
