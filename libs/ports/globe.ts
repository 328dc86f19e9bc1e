import type { GlobeChoice } from '../domain/globe/sharing';
import type { Observer, Stop } from './listening';

export interface GlobeBackend {
  /** Today's lights, still packed. */
  watchLights(observer: Observer<string>): Stop;
  /** Does nothing for a member who has left the globe, perhaps on another phone. */
  moveDot(choice: GlobeChoice): Promise<void>;
}
