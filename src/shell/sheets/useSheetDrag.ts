import { useRef, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { createTiming } from '@/components/animation';

const CLOSE_DISTANCE = 90;
const FLICK_DISTANCE = 24;
const FLICK_DURATION_MS = 150;
const RETURN_DURATION_MS = 180;

/** Follows a downward drag, and calls `onClose` after a long or a fast one. */
export function useSheetDrag(onClose: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startRef = useRef({ pageY: 0, timestamp: 0 });
  // Also after `onClose`, which may refuse.
  const resetOffset = () => createTiming(dragOffset, 0, RETURN_DURATION_MS).start();

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageY, timestamp } }) {
      startRef.current = { pageY, timestamp };
    },
    onResponderMove: ({ nativeEvent }) =>
      dragOffset.setValue(Math.max(0, nativeEvent.pageY - startRef.current.pageY)),
    onResponderRelease({ nativeEvent: { pageY, timestamp } }) {
      const isFlick = timestamp - startRef.current.timestamp < FLICK_DURATION_MS;
      if (pageY - startRef.current.pageY > (isFlick ? FLICK_DISTANCE : CLOSE_DISTANCE)) onClose();
      resetOffset();
    },
    onResponderTerminate: resetOffset,
  };
  return { dragOffset, dragHandlers };
}
