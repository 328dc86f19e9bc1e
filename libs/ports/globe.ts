import type { Observer, Stop } from './listening';

export interface GlobeBackend {
  /** Today's lights, still packed. */
  watchLights(observer: Observer<string>): Stop;
}
