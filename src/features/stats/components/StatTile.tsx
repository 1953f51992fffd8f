import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Icon, type IconName } from '@/components/Icon';
import { type ColorName, radii, spacing } from '@/theme';

import { ChangeLabel } from './ChangeLabel';
import { GradientFill } from './charts/GradientFill';
import { RecordsLink } from './RecordsLink';
import { useStatsFormatters } from '../hooks/useStatsFormatters';
import type { RecordsQuery } from '../utils/chartDatum';
import type { Quantity } from '../utils/createStatsFormatters';

interface StatTileProps {
  label: string;
  icon: IconName;
  color: ColorName;
  quantity: Quantity;
  value: number | null;
  previousValue?: number | null;
  /** Draws `value` as a share of this maximum. */
  maxValue?: number;
  caption?: string;
  /** An emphasized line below the caption. */
  footnote?: string;
  isHighlighted?: boolean;
  /** Names the unit of a count that `label` does not imply. */
  hasUnit?: boolean;
  query: RecordsQuery;
  testID: string;
}

export function StatTile({
  label,
  icon,
  color,
  quantity,
  value,
  previousValue = null,
  maxValue,
  caption,
  footnote,
  isHighlighted,
  hasUnit,
  query,
  testID,
}: StatTileProps) {
  const { describeValue, formatAmount, formatChange, joinPhrases } = useStatsFormatters();
  const amount = (hasUnit ? describeValue : formatAmount)(value, quantity);
  const change = formatChange(value, previousValue, quantity);
  return (
    <RecordsLink
      aria-label={joinPhrases(
        label,
        value === null ? describeValue(value, quantity) : amount,
        change?.description,
        caption,
        footnote,
      )}
      query={query}
      style={[cardStyles.surface, styles.tile]}
    >
      {isHighlighted && (
        <GradientFill startColor="accentFill" endColor={color} direction="right" opacity={0.18} />
      )}
      <View style={styles.labelLine}>
        <Icon name={icon} size={14} color={color} />
        <AppText variant="captionBold" color="bodyText" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={styles.valueLine}>
        <AppText testID={testID} variant={hasUnit ? 'heading' : 'title'}>
          {amount}
        </AppText>
        <ChangeLabel change={change} />
      </View>
      {maxValue !== undefined && <ProgressBar fraction={(value ?? 0) / maxValue} color={color} />}
      {caption && (
        <AppText variant="caption" color={isHighlighted ? 'bodyText' : 'secondaryText'}>
          {caption}
        </AppText>
      )}
      {footnote && (
        <AppText variant="captionBold" color={color}>
          {footnote}
        </AppText>
      )}
    </RecordsLink>
  );
}

export function TileRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: 6, overflow: 'hidden', padding: spacing.md, borderRadius: radii.panel },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  valueLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
