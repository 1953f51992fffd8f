import { useLayoutEffect, useState } from 'react';
import { Animated } from 'react-native';

import { createTiming } from '@/components/animation';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const DURATION_MS = 450;

/** Returns a value that rises from 0 to 1 after mounting, and again when `replayKey` changes. */
export function useChartAnimation(replayKey?: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useLayoutEffect(() => {
    progress.setValue(isMotionReduced ? 1 : 0);
    if (isMotionReduced) return;
    const animation = createTiming(progress, 1, DURATION_MS);
    // Animated stops a value when its last view unmounts, which must not leave the next bars at a wrong size.
    animation.start(({ finished }) => finished || progress.setValue(1));
    return () => animation.stop();
  }, [isMotionReduced, progress, replayKey]);
  return progress;
}
