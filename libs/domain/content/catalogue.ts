import type { GuideListing } from './guide';
import type { Rotation } from './quote';

export const CATALOGUE_PATH = 'catalogue/content';

export interface Catalogue {
  rotation: Rotation;
  /** In reading order. */
  guides: GuideListing[];
}
