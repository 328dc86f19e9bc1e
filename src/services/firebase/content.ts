import { doc } from 'firebase/firestore';
import { CATALOGUE_PATH } from '../../../libs/domain/content/catalogue';
import type { ContentBackend } from '../../../libs/ports/content';
import { isRefusal } from '../../../libs/ports/errors';
import type { Connection } from './connection';
import { readDocument } from './documents';

export function contentBackend({ db }: Connection): ContentBackend {
  // The rules deny a removed document just as they deny a premium one.
  const readIfAllowed = <Plain>(path: string) =>
    readDocument<Plain>(doc(db, path)).catch((error: unknown) => {
      if (isRefusal(error)) {
        return null;
      }
      throw error;
    });

  return {
    readCatalogue: () => readDocument(doc(db, CATALOGUE_PATH)),
    readQuote: dayIndex => readIfAllowed(`quotes/${dayIndex}`),
    readGuide: id => readIfAllowed(`guides/${id}`),
  };
}
