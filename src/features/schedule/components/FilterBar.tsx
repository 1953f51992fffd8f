import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, ChipGroup } from '@/components/controls/Chip';
import { Icon } from '@/components/Icon';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { libraryOnlyToggled } from '@/store/schedule/scheduleFilterSlice';
import { selectChannelFilter, selectIsLibraryOnly } from '@/store/schedule/scheduleSelectors';
import { spacing } from '@/theme';
import { isChannelFilterActive } from '@mitacho/core/schedule/channelVisibility';

/** In a shorter window, a second line of chips would leave too little room for the list. */
const MIN_WRAPPING_WINDOW_HEIGHT = 720;

export function FilterBar({
  onOpenChannelFilter,
  children,
}: {
  children: ReactNode;
  onOpenChannelFilter: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const channelFilter = useAppSelector(selectChannelFilter);
  const isLibraryOnly = useAppSelector(selectIsLibraryOnly);
  const isFiltered = isChannelFilterActive(channelFilter);
  const channelLabel = channelFilter.region
    ? t(`schedule.channelGroup.${channelFilter.region}`)
    : t(isFiltered ? 'schedule.filter.myChannels' : 'schedule.filter.allChannels');
  const chips = (
    <>
      <Chip
        icon="tv-outline"
        label={channelLabel}
        aria-label={`${t('schedule.filter.title')}: ${channelLabel}`}
        isSelected={isFiltered}
        trailing={<Icon name="chevron-down" size={14} color={isFiltered ? 'onAccent' : 'bodyText'} />}
        onPress={onOpenChannelFilter}
      />
      <Chip
        role="switch"
        icon={isLibraryOnly ? 'checkmark-circle' : 'ellipse-outline'}
        label={t('schedule.filter.libraryOnly')}
        isSelected={isLibraryOnly}
        onPress={() => dispatch(libraryOnlyToggled())}
      />
      {children}
    </>
  );
  if (height >= MIN_WRAPPING_WINDOW_HEIGHT) return <ChipGroup>{chips}</ChipGroup>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
