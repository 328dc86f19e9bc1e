import { firstChoicesOf } from '../../domain/pray/ways';
import type { RootState } from '../core/types';
import { selectMember } from '../member/selectors';
import { selectSitting } from './praySlice';

/** A member who names no tradition is offered what seekers are. */
export const selectOwnTradition = (state: RootState) => selectMember(state).tradition ?? 'seekers';

export const selectWay = (state: RootState) =>
  selectSitting(state).way ?? firstChoicesOf(selectOwnTradition(state)).way;

export const selectStrand = (state: RootState) =>
  selectSitting(state).strand ?? firstChoicesOf(selectOwnTradition(state)).strand;
