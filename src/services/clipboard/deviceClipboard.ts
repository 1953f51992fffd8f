import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from './ClipboardService';

export const deviceClipboard: ClipboardService = {
  copyText: (text) => setStringAsync(text).catch(() => false),
};
