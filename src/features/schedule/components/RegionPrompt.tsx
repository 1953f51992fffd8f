import { memo, useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { regionSelected } from '@/store/schedule/scheduleFilterSlice';
import { isChannelFilterActive } from '@mitacho/core/schedule/channelVisibility';
import { REGIONS } from '@mitacho/core/schedule/schedule';

/** Asks once. Dismissing it keeps every region. */
export const RegionPrompt = memo(function RegionPrompt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAnswered = useAppSelector(
    ({ scheduleFilter }) =>
      scheduleFilter.hasAnsweredRegionPrompt || isChannelFilterActive(scheduleFilter.channelFilter),
  );
  if (isAnswered) return null;
  return (
    <>
      <Banner
        icon="location-outline"
        title={t('schedule.regionPrompt.title')}
        action={{ label: t('schedule.regionPrompt.choose'), onPress: () => setIsSheetOpen(true) }}
        onDismiss={() => dispatch(regionSelected(null))}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('schedule.regionPrompt.title')}
          options={[
            {
              value: 'all' as const,
              label: t('schedule.filter.allRegions'),
              description: t('schedule.regionPrompt.abroad'),
            },
            ...REGIONS.map((value) => ({ value, label: t(`schedule.channelGroup.${value}`) })),
          ]}
          value={undefined}
          onSelect={(value) => dispatch(regionSelected(value === 'all' ? null : value))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
