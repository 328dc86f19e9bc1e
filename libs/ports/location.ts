import type { Position } from '../domain/times/place';

/** `denied` can be asked again; `blocked` and `off` are changed only in the phone's settings. */
export type LocationAccess = 'granted' | 'denied' | 'blocked' | 'off';

/** Why there is no position. `noFix` is a phone that may look, and found none in time. */
export type LocationObstacle = Exclude<LocationAccess, 'granted'> | 'noFix';

export interface LocationService {
  requestAccess(): Promise<LocationAccess>;
  /** Never shows a prompt. */
  readPosition(): Promise<Position | LocationObstacle>;
  /** Opens the page of the phone's settings that lifts the obstacle. */
  openSettings(obstacle: 'blocked' | 'off'): Promise<void>;
}
