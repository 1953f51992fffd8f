import { setStringAsync } from 'expo-clipboard';

export interface ClipboardService {
  /** Resolves to false when the system refuses access to the clipboard. */
  copyText: (text: string) => Promise<boolean>;
}

export const deviceClipboard: ClipboardService = {
  copyText: (text) => setStringAsync(text).catch(() => false),
};
