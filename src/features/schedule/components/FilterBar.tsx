import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/controls/Chip';
import { Icon } from '@/components/Icon';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { libraryOnlyToggled } from '@/store/schedule/scheduleFilterSlice';
import { selectChannelFilter, selectIsLibraryOnly } from '@/store/schedule/scheduleSelectors';
import { isChannelFilterActive } from '@mitacho/core/schedule/channelVisibility';

export function FilterBar({
  onOpenChannelFilter,
  children,
}: {
  children: ReactNode;
  onOpenChannelFilter: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const channelFilter = useAppSelector(selectChannelFilter);
  const isLibraryOnly = useAppSelector(selectIsLibraryOnly);
  const isFiltered = isChannelFilterActive(channelFilter);
  const channelLabel = channelFilter.region
    ? t(`schedule.channelGroup.${channelFilter.region}`)
    : t(isFiltered ? 'schedule.filter.myChannels' : 'schedule.filter.allChannels');
  return (
    <ChipGroup>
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
    </ChipGroup>
  );
}
