import type { View } from 'react-native';

export interface ViewCapture {
  /** Renders a mounted view to a PNG, on the device and at its pixel density. */
  capturePng: (view: View) => Promise<Uint8Array<ArrayBuffer>>;
}
