import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SheetSurfaceProps } from './SheetSurface';

const INITIAL_OFFSET = 120;
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 900;
const TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

/** Slides in, and closes when its header is dragged down. `withTiming` respects reduced motion. */
export function DraggableSheetSurface({ header, children, style, onClose }: SheetSurfaceProps) {
  const offset = useSharedValue(INITIAL_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      offset.set(withTiming(0, TIMING));
    });

  return (
    <Animated.View style={[style, animatedStyle]} onAccessibilityEscape={onClose}>
      {/* A Modal is a separate native root on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.gestureRoot}>
        <GestureDetector gesture={dragGesture}>{header}</GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ gestureRoot: { flexGrow: 0 } });
