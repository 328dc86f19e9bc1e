import type { Draft } from '../journal/draft';
import type { PhotoRef } from '../journal/photo';
import { storedPhotoOf, type Reflection } from '../journal/reflection';

export interface PhotoToExport extends PhotoRef {
  /** What the server holds for it, which is an earlier photo or none until this one is uploaded. */
  storedKey: string | null;
  path: string;
}

/** The photo that the server holds for this one. An earlier photo must not pass for its replacement. */
export function asStored(photo: PhotoToExport): PhotoToExport {
  const { photoKey, storedKey, path } = photo;
  return storedKey && storedKey !== photoKey
    ? { ...photo, photoKey: storedKey, path: path.replace('.jpg', '-earlier.jpg') }
    : photo;
}

/** Every photo, named after its date: `photos/2027-01-08.jpg`, then `photos/2027-01-08-2.jpg`. */
export function photosToExport(newestFirst: Reflection[], drafts: Draft[]): PhotoToExport[] {
  const holders = [
    ...newestFirst
      .filter(({ photoKey }) => photoKey)
      .map(saved => ({ ...saved, reflectionId: saved.id, storedKey: storedPhotoOf(saved) }))
      .reverse(),
    ...drafts.map(draft => ({ ...draft, storedKey: null })),
  ];
  const photos = new Map<string, PhotoToExport>();
  const perDate: Record<string, number> = {};
  for (const { reflectionId, photoKey, storedKey, localDate } of holders) {
    if (photoKey && !photos.has(photoKey)) {
      const nth = (perDate[localDate] = (perDate[localDate] ?? 0) + 1);
      const path = `photos/${localDate}${nth > 1 ? `-${nth}` : ''}.jpg`;
      photos.set(photoKey, { reflectionId, photoKey, storedKey, path });
    }
  }
  return [...photos.values()];
}
