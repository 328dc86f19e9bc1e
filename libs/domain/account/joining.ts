import * as v from 'valibot';
import { endpoint } from '../endpoint';

/** Moves the caller's `createdAt` back to a hold made before their onboarding arrived, but never past their sign-up. */
export const backdateJoining = endpoint()(
  'backdateJoining',
  v.object({ heldAt: v.pipe(v.number(), v.minValue(0)) }),
);
