import * as z from 'zod/mini';
import { endpoint } from '../endpoint';
import type { BoardRow, Place } from './ranking';
import { BOARDS } from './scores';

/** All that a free member can learn of a board. It takes no cursor, limit or score. */
export const getStandings = endpoint<{ top: BoardRow[]; own: Place }>()(
  'getStandings',
  z.object({ board: z.enum(BOARDS) }),
);

export const setListing = endpoint()('setListing', z.object({ listed: z.boolean() }));
