import * as v from 'valibot';
import { endpoint } from '../endpoint';
import type { BoardRow, OwnRank } from './ranking';
import { BOARDS } from './scores';

/** All that a free member can learn of a board. It takes no cursor, limit or score. */
export const getStandings = endpoint<{ top: BoardRow[]; own: OwnRank }>()(
  'getStandings',
  v.object({ board: v.picklist(BOARDS) }),
);

/** Joins or leaves the leaderboard, unless a later choice is saved. `chosenAt` defaults to now. */
export const setListing = endpoint()(
  'setListing',
  v.object({ listed: v.boolean(), chosenAt: v.optional(v.number()) }),
  { ordered: true },
);
