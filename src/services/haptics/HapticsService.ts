export interface HapticsService {
  playImpact: () => void;
}
