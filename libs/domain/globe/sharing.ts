import type { MemberChoices } from '../member';
import type { Position } from '../times/place';
import { coarsen } from './lights';

type GlobeChoice = Pick<MemberChoices, 'coarseLat' | 'coarseLon'>;

/** Null for a member who has not chosen to appear. */
export function sharedPositionOf({ coarseLat, coarseLon }: GlobeChoice): Position | null {
  return coarseLat === null || coarseLon === null ? null : { lat: coarseLat, lon: coarseLon };
}

/** The only way that a position is put on the member's record, so none leaves the phone unrounded. */
export function choiceToShare(position: Position | null): GlobeChoice {
  const coarse = position && coarsen(position);
  return { coarseLat: coarse?.lat ?? null, coarseLon: coarse?.lon ?? null };
}
