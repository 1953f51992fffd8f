import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { advanceTime } from './renderApp';

/** Sends Android's back button or VoiceOver's escape gesture to the top sheet, and waits for its exit animation. */
export async function triggerBackAction(): Promise<void> {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(screen.getByTestId('sheet-header'), 'accessibilityEscape');
  await advanceTime(200);
}
