import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

/** Longer than the gap in a double tap. */
const SETTLE_MS = 500;

/**
 * A style that makes a list's rows ignore taps for a moment after any of them has moved, so that a
 * second tap cannot land on the row that slid under the finger. `RowGroup` and `LiveList` use it.
 */
export function useTapGuard(rowKeys: unknown[]) {
  const places = useRef(new Map<unknown, number>());
  const [moves, setMoves] = useState(0);

  useLayoutEffect(() => {
    const before = places.current;
    places.current = new Map(rowKeys.map((key, index) => [key, index]));
    if ([...places.current].some(([key, index]) => (before.get(key) ?? index) !== index)) {
      setMoves(count => count + 1);
    }
  }, [rowKeys]);

  useEffect(() => {
    if (moves > 0) {
      const settling = setTimeout(setMoves, SETTLE_MS, 0);
      return () => clearTimeout(settling);
    }
  }, [moves]);

  return moves > 0 ? styles.settling : undefined;
}

const styles = StyleSheet.create({ settling: { pointerEvents: 'none' } });
