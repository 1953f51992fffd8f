import { Platform } from 'react-native';

/** On web, "on-drag" also blurs the input on a programmatic scroll, which interrupts typing. */
export const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';
