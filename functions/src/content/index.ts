import { bookmarks } from '../../../libs/domain/content/bookmarks';
import { docOf } from '../core/collections';
import type { Feature, ServerContext } from '../core/feature';

export const contentFeature = ({ db }: ServerContext): Feature => ({
  async erase(uid) {
    await docOf(db, bookmarks, uid).delete();
  },
});
