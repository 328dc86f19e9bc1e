import type { ImageProps } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '../../../../libs/core/store';
import type { PhotoRef } from '../../../../libs/domain/journal/photo';
import { appResumed, reconnected, retryRequested } from '../../../../libs/redux/core/events';
import { locatePhoto } from '../../../../libs/redux/journal/photos';

/**
 * Loads one photo; use `photoKey` as the caller's React key. A URI can stop working when a
 * link expires or an uploaded file is removed, so the first failure only requests a new one.
 */
export function usePhoto({ reflectionId, photoKey }: PhotoRef, knownUri?: string) {
  const { store, on } = useSession();
  const [uri, setUri] = useState(knownUri);
  const [failed, setFailed] = useState(false);
  const [loaded, setLoaded] = useState(false);
  const renewed = useRef(false);

  useEffect(() => on([appResumed, reconnected, retryRequested], () => setFailed(false)), [on]);

  useEffect(() => {
    if (!uri && !failed) {
      store.dispatch(locatePhoto({ reflectionId, photoKey })).then(setUri, () => setFailed(true));
    }
  }, [store, reflectionId, photoKey, uri, failed]);

  const image = {
    source: { uri, cacheKey: photoKey },
    // A private photo is never written to the image cache on disk.
    cachePolicy: 'memory',
    onLoad() {
      renewed.current = false;
      setLoaded(true);
    },
    onError() {
      setUri(undefined);
      setLoaded(false);
      setFailed(renewed.current);
      renewed.current = true;
    },
  } satisfies ImageProps;

  return { uri, image, loaded, failed: failed && !uri, retry: () => setFailed(false) };
}

export type Photo = ReturnType<typeof usePhoto>;
