import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../../libs/common/metrics';
import { useSession } from '../../../libs/core/store';
import { useWhileOnScreen } from '../../../libs/core/useOnScreen';
import { observerOf } from '../../../libs/redux/core/observe';
import { selectForeground } from '../../../libs/redux/core/statusSlice';
import { selectHeldOn } from '../../../libs/redux/streak/rewardSlice';
import { selectPrayedToday } from '../../../libs/redux/streak/selectors';

/** Long enough to watch the flame catch. */
const PAUSE_MS = 1100;
const TOP = { y: 0, animated: false };

/** Shows the ring whenever the app opens or the day is unmarked, and what lies below it after the hold. */
export function useTodayScroll() {
  const { store } = useSession();
  const animated = !useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const heroBottom = useRef(0);
  const revealedOn = useRef(selectHeldOn(store.getState()));
  useScrollToTop(scrollRef);

  useEffect(
    () => observerOf(store)(selectForeground, () => scrollRef.current?.scrollTo(TOP)),
    [store],
  );

  useWhileOnScreen(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stop = observerOf(store)(selectPrayedToday, done => {
        clearTimeout(timer);
        const heldOn = selectHeldOn(store.getState());
        if (!done) {
          scrollRef.current?.scrollTo(TOP);
        } else if (heldOn && heldOn !== revealedOn.current) {
          revealedOn.current = heldOn;
          // The quote is last, so on a tall phone the page ends, and the scroll stops, sooner.
          const reveal = () => scrollRef.current?.scrollTo({ y: heroBottom.current, animated });
          timer = setTimeout(reveal, PAUSE_MS);
        }
      });
      return () => {
        stop();
        clearTimeout(timer);
      };
    }, [store, animated]),
  );

  return {
    scrollRef,
    onHeroLayout({ nativeEvent }: LayoutChangeEvent) {
      heroBottom.current = space.lg + nativeEvent.layout.height;
    },
  };
}
