import type { View } from 'react-native';

export interface ViewCapture {
  /** Renders a mounted view to a PNG, on the device and at its pixel density. */
  capturePng: (view: View) => Promise<Uint8Array<ArrayBuffer>>;
}

export const deviceViewCapture: ViewCapture = {
  async capturePng(view) {
    // The web implementation includes html2canvas, which must stay out of the first screen's bundle.
    const { captureRef } = await import('react-native-view-shot');
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};
