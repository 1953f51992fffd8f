import { AppText } from '@/components/AppText';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme';

import type { Change } from '../utils/createStatsFormatters';

export function ChangeLabel({ change }: { change: Change | undefined }) {
  if (!change) return null;
  return (
    <AppText
      variant="badge"
      color={change.direction === 'up' ? 'success' : 'secondaryText'}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
    >
      {change.text}
    </AppText>
  );
}
