import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { createTiming } from '@/components/animation';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const DURATION_MS = 450;

/** Returns a value that rises from 0 to 1 after mounting. Change the chart's `key` to replay it. */
export function useChartAnimation(): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    if (isMotionReduced) return progress.setValue(1);
    const animation = createTiming(progress, 1, DURATION_MS);
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);
  return progress;
}
