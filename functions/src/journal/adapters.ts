import type { IncomingMessage, ServerResponse } from 'node:http';
import type { PhotoStore } from '../../../libs/ports/photoStore';
import type { ServerContext } from '../core/feature';
import { firestorePhotos } from './firestorePhotos';

export interface JournalAdapters {
  photoStore: PhotoStore;
  /** Answers the links that the store gives out. */
  servePhoto(request: IncomingMessage, response: ServerResponse): Promise<void>;
}

export type JournalContext = ServerContext & JournalAdapters;

export function journalAdapters(context: ServerContext): JournalAdapters {
  return firestorePhotos(
    context,
    `https://us-central1-${process.env.GCLOUD_PROJECT}.cloudfunctions.net`,
  );
}
