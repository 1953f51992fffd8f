import { type GestureResponderEvent, Keyboard, Platform } from 'react-native';

/** Measured between the ends of two taps, by the events' timestamps, so a slow render does not matter. */
const DOUBLE_TAP_INTERVAL_MS = 450;
const DOUBLE_TAP_RADIUS = 32;

/** A touch on phones and a click on web. Activation by keyboard or screen reader has no position. */
interface TapEvent {
  nativeEvent: Partial<Pick<PointerEvent, 'pageX' | 'pageY' | 'timeStamp' | 'detail' | 'pointerType'>> & {
    timestamp?: number;
  };
}

let lastTap: { x: number; y: number; timeMs: number; clickCount?: number; onRepeat: () => void } | undefined;

function getTap(event: TapEvent | undefined) {
  const { pageX: x, pageY: y, timestamp, timeStamp = 0, detail } = event?.nativeEvent ?? {};
  if (x === undefined || y === undefined || detail === 0) return undefined;
  return { x, y, timeMs: timestamp ?? timeStamp, clickCount: detail };
}

function isRepeatedTap(event: TapEvent): boolean {
  const tap = getTap(event);
  if (!tap || !lastTap) return false;
  if (event.nativeEvent.pointerType === 'mouse' && tap.clickCount === 1) return false;
  const elapsedMs = tap.timeMs - lastTap.timeMs;
  const distance = Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y);
  // One event also bubbles to the root view, and two quick clicks can share a rounded timestamp.
  const isLaterEvent = elapsedMs > 0 || (elapsedMs === 0 && tap.clickCount !== lastTap.clickCount);
  return isLaterEvent && elapsedMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
}

export function recordTap(event: TapEvent, onRepeat: () => void): void {
  const tap = getTap(event);
  lastTap = tap && { ...tap, onRepeat };
}

/**
 * A tap soon after and close to the previous one belongs to the control that received the first, whatever
 * is at that position by now. Passes such a tap to that control's `onRepeat` and returns true.
 */
export function consumeRepeatedTap(event: TapEvent): boolean {
  if (!lastTap || !isRepeatedTap(event)) return false;
  lastTap = { ...lastTap, ...getTap(event) };
  lastTap.onRepeat();
  return true;
}

/** For the root view: consumes repeated taps outside any `Touchable`, and stops them from focusing an input. */
export const doubleTapHandlers =
  Platform.OS === 'web'
    ? {
        onClick: consumeRepeatedTap,
        onMouseDown(event: GestureResponderEvent) {
          if (isRepeatedTap(event)) event.preventDefault();
        },
      }
    : {
        onTouchEnd(event: GestureResponderEvent) {
          if (consumeRepeatedTap(event) && !Keyboard.isVisible()) event.target.blur();
        },
      };
