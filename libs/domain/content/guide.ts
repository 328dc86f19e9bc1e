import type { Tradition } from '../member';

export const GUIDE_KINDS = ['beginner', 'experienced', 'prayers'] as const;

/** What every member may know of a guide, locked or not. */
export interface GuideListing {
  id: string;
  tradition: Tradition;
  kind: (typeof GUIDE_KINDS)[number];
  title: string;
  summary: string;
  premium: boolean;
  order: number;
  minutes: number;
  /** Changes whenever the guide does. */
  revision: string;
}

/** The `guides/id` document. */
export interface Guide extends GuideListing {
  bodyMarkdown: string;
}
