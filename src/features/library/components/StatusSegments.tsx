import { memo, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { StatusIcon } from '@/components/anime/StatusIcon';
import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { LIBRARY_STATUSES, type LibraryStatus } from '@mitacho/core/library/libraryEntry';

interface SegmentProps {
  status: LibraryStatus;
  titleCount: number;
  isActive: boolean;
  onSelect: (pageIndex: number) => void;
}

const Segment = memo(function Segment({ status, titleCount, isActive, onSelect }: SegmentProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = t(`common.status.${status}`);
  const textProps = {
    color: isActive ? 'primaryText' : 'secondaryText',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
  } as const;
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={t('library.segmentLabel', {
        status: label,
        titleCount: t('common.titleCount', { count: titleCount }),
      })}
      testID={`library-segment-${status}`}
      style={styles.segment}
      onPress={() => onSelect(LIBRARY_STATUSES.indexOf(status))}
    >
      <View style={styles.countLine}>
        <StatusIcon status={status} size={13} />
        <AppText variant="label" {...textProps} style={styles.count}>
          {formatNumber(titleCount)}
        </AppText>
      </View>
      <AppText variant="badge" {...textProps}>
        {label}
      </AppText>
    </Touchable>
  );
});

interface StatusSegmentsProps extends Pick<SegmentProps, 'onSelect'> {
  activeStatus: LibraryStatus;
  titleCounts: Record<LibraryStatus, number>;
  pagerPosition: Animated.Value;
}

export function StatusSegments({ activeStatus, titleCounts, pagerPosition, onSelect }: StatusSegmentsProps) {
  const { t } = useTranslation();
  const indicatorStyle = useMemo(() => {
    const translateX = pagerPosition.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
    return [styles.indicator, { transform: [{ translateX }] }];
  }, [pagerPosition]);
  return (
    <View style={[cardStyles.surface, styles.track]}>
      <View role="tablist" aria-label={t('entry.status')} style={styles.segments}>
        <Animated.View testID="library-pager-indicator" style={indicatorStyle} />
        {LIBRARY_STATUSES.map((status) => (
          <Segment
            key={status}
            status={status}
            titleCount={titleCounts[status]}
            isActive={status === activeStatus}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.card + 1 },
  segments: { flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    width: `${100 / LIBRARY_STATUSES.length}%`,
    height: '100%',
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  countLine: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flexShrink: 1 },
});
