import { Platform } from 'react-native';

/** On web, "on-drag" also blurs the input on a programmatic scroll, which interrupts typing. */
export const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

/** An edge-to-edge Android window is not resized for the keyboard. On iOS, scroll views and the pager adjust natively. */
export const SCREEN_KEYBOARD_BEHAVIOR = Platform.OS === 'android' ? 'padding' : undefined;
