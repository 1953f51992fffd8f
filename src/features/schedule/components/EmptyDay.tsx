import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { libraryOnlyToggled } from '@/store/schedule/scheduleFilterSlice';
import { selectChannelFilter, selectIsLibraryOnly } from '@/store/schedule/scheduleSelectors';
import { isChannelFilterActive } from '@mitacho/core/schedule/channelVisibility';

export function EmptyDay({
  isWeek,
  onOpenChannelFilter,
}: {
  isWeek?: boolean;
  onOpenChannelFilter: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLibraryOnly = useAppSelector(selectIsLibraryOnly);
  const hasChannelFilter = isChannelFilterActive(useAppSelector(selectChannelFilter));
  const channelMessageKey = hasChannelFilter ? 'channelsOnly' : 'unfiltered';
  return (
    <EmptyState
      icon="tv-outline"
      title={t(isWeek ? 'schedule.empty.weekTitle' : 'schedule.empty.title')}
      message={t(`schedule.empty.${isLibraryOnly ? 'libraryOnly' : channelMessageKey}`)}
    >
      {isLibraryOnly && (
        <Button label={t('schedule.empty.showAllTitles')} onPress={() => dispatch(libraryOnlyToggled())} />
      )}
      {hasChannelFilter && (
        <Button
          variant="secondary"
          label={t('schedule.empty.changeChannels')}
          onPress={onOpenChannelFilter}
        />
      )}
    </EmptyState>
  );
}
