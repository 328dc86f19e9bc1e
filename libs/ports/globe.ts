import type { GlobeChoice } from '../domain/globe/sharing';
import type { Observer, Stop } from './listening';

export interface GlobeBackend {
  /** Today's lights, still packed. */
  watchLights(observer: Observer<string>): Stop;
  /** Writes nothing for a member who is there already, or has left the globe on another phone. */
  moveDot(choice: GlobeChoice): Promise<void>;
}
