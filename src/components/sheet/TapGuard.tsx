import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const IDLE_DURATION_MS = 400;

/** Absorbs taps until they pause. A dialog can open under a finger that is still tapping, which must not answer it. */
export function TapGuard() {
  const [tapCount, setTapCount] = useState(0);
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), IDLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tapCount]);
  if (!isActive) return null;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.guard]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setTapCount(tapCount + 1)}
    />
  );
}

const styles = StyleSheet.create({ guard: { zIndex: 2 } });
