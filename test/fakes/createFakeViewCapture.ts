import type { ViewCapture } from '@/services/viewCapture';

export const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export function createFakeViewCapture(): ViewCapture {
  return { capturePng: () => Promise.resolve(PNG_SIGNATURE) };
}
