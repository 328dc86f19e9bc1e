import type { Change } from '../../domain/journal/change';
import type { PhotoRef } from '../../domain/journal/photo';
import { outboxLane } from '../outbox/outboxSlice';

// Both are keyed by reflection. Photos have a lane of their own, so that words never wait for one.
export const changesLane = outboxLane<Change>('reflection');
export const photosLane = outboxLane<PhotoRef>('photo');
