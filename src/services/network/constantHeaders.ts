import { Platform } from 'react-native';

/**
 * Replaces the system's defaults, which reveal the OS version and the language list.
 * A browser controls both headers itself.
 */
export const CONSTANT_HEADERS = Platform.select<Record<string, string>>({
  native: { 'User-Agent': 'Mitacho', 'Accept-Language': 'ja' },
});
