import { Animated, Platform } from 'react-native';

/** Animates an opacity or a transform, off the JavaScript thread where the platform allows. */
export function createTiming(value: Animated.Value, toValue: number, durationMs: number) {
  return Animated.timing(value, { toValue, duration: durationMs, useNativeDriver: Platform.OS !== 'web' });
}
