import type { ImageProps } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import type { PhotoRef } from '../../../../libs/domain/journal/photo';
import { locatePhoto } from '../../../../libs/redux/journal/photos';
import { selectRefreshCount } from '../../../../libs/redux/statusSlice';

/**
 * Loads one photo; use `photoKey` as the caller's React key. A URI can stop working when a
 * link expires or an uploaded file is removed, so the first failure only requests a new one.
 */
export function usePhoto({ reflectionId, photoKey }: PhotoRef, knownUri?: string) {
  const dispatch = useAppDispatch();
  const refreshCount = useAppSelector(selectRefreshCount);
  const [uri, setUri] = useState(knownUri);
  const [failedAt, setFailedAt] = useState<number>();
  const [loaded, setLoaded] = useState(false);
  const renewed = useRef(false);
  const failed = failedAt === refreshCount;

  useEffect(() => {
    if (!uri && !failed) {
      dispatch(locatePhoto({ reflectionId, photoKey })).then(setUri, () =>
        setFailedAt(refreshCount),
      );
    }
  }, [dispatch, reflectionId, photoKey, uri, failed, refreshCount]);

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
      setFailedAt(renewed.current ? refreshCount : undefined);
      renewed.current = true;
    },
  } satisfies ImageProps;

  return { uri, image, loaded, failed: failed && !uri, retry: () => setFailedAt(undefined) };
}

export type Photo = ReturnType<typeof usePhoto>;
