import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface HapticsService {
  playImpact: () => void;
}

export const deviceHaptics: HapticsService = {
  // A device without a vibration motor rejects the call, which must not fail the edit.
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
};
