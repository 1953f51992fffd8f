import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { CalendarPeriod } from '@mitacho/core/stats/period';
import { getRecapFileName } from '@mitacho/core/stats/recap';

export function useRecapSharing(period: CalendarPeriod) {
  const { files, viewCapture } = useServices();
  const cardRef = useRef<View>(null);
  const [phase, setPhase] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareRecap(): Promise<void> {
    if (!cardRef.current) return;
    setPhase('sharing');
    try {
      const contents = await viewCapture.capturePng(cardRef.current);
      await files.shareFile({ name: getRecapFileName(period), mimeType: 'image/png', contents });
      setPhase('idle');
    } catch {
      setPhase('failed');
    }
  }

  return { cardRef, phase, shareRecap };
}
