import type { Catalogue } from '../domain/content/catalogue';
import type { Guide } from '../domain/content/guide';
import type { Quote } from '../domain/content/quote';

export interface ContentBackend {
  /** Null until an editor has loaded content. */
  readCatalogue(): Promise<Catalogue | null>;
  /** Null where there is none that this member may read. */
  readQuote(dayIndex: number): Promise<Quote | null>;
  /** Null where there is none that this member may read. */
  readGuide(id: string): Promise<Guide | null>;
}
