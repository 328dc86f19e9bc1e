import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;

function withinView(shift: number, side: number, zoom: number) {
  'worklet';
  const overhang = (side * (zoom - 1)) / 2;
  return clamp(shift, -overhang, overhang);
}

/** Pinch or double-tap to look closer, and drag to look around. */
export function Zoomable({ children }: PropsWithChildren) {
  const size = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        x.set(withinView(x.get() + changeX, size.get().width, zoom.get()));
        y.set(withinView(y.get() + changeY, size.get().height, zoom.get()));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(() => {
        zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
      }),
  );
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: withinView(x.get(), size.get().width, zoom.get()) },
      { translateY: withinView(y.get(), size.get().height, zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        style={styles.window}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
