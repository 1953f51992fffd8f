import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { GroupLabel } from '@/components/SectionHeading';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import {
  channelFilterReset,
  channelToggled,
  groupVisibilityChanged,
  regionSelected,
} from '@/store/schedule/scheduleFilterSlice';
import { selectAirings, selectChannelFilter } from '@/store/schedule/scheduleSelectors';
import { spacing } from '@/theme';
import { isChannelFilterActive, isChannelVisible } from '@mitacho/core/schedule/channelVisibility';
import { type ChannelGroupListing, listChannelGroups } from '@mitacho/core/schedule/listChannelGroups';
import { REGIONS } from '@mitacho/core/schedule/schedule';

export function ChannelFilterSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const airings = useAppSelector(selectAirings);
  const filter = useAppSelector(selectChannelFilter);
  const listings = useMemo(() => listChannelGroups(airings, filter.region), [airings, filter.region]);

  const footer = (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('schedule.filter.reset')}
        disabled={!isChannelFilterActive(filter)}
        onPress={() => dispatch(channelFilterReset())}
        style={styles.footerButton}
      />
      <Button label={t('common.actions.done')} onPress={onClose} style={styles.footerButton} />
    </View>
  );
  return (
    <BottomSheet title={t('schedule.filter.title')} footer={footer} onClose={onClose}>
      <AppText color="secondaryText">{t('schedule.filter.hint')}</AppText>
      <View style={styles.regions}>
        <GroupLabel title={t('schedule.filter.region')} />
        <ChipGroup role="radiogroup" aria-label={t('schedule.filter.region')}>
          {[null, ...REGIONS].map((region) => (
            <Chip
              key={region ?? 'all'}
              role="radio"
              label={region ? t(`schedule.channelGroup.${region}`) : t('schedule.filter.allRegions')}
              isSelected={region === filter.region}
              onPress={() => dispatch(regionSelected(region))}
            />
          ))}
        </ChipGroup>
      </View>
      {listings.map((listing) => (
        <ChannelSection key={listing.group} {...listing} />
      ))}
    </BottomSheet>
  );
}

function ChannelSection({ group, channelNames }: ChannelGroupListing) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectChannelFilter);
  const groupName = t(`schedule.channelGroup.${group}`);
  const areAllVisible = channelNames.every((name) => isChannelVisible({ name, group }, filter));
  const actionLabel = t(areAllVisible ? 'schedule.filter.hideAll' : 'schedule.filter.showAll');
  return (
    <View>
      <View style={styles.row}>
        <GroupLabel title={groupName} />
        <Button
          variant="text"
          label={actionLabel}
          aria-label={`${actionLabel}: ${groupName}`}
          onPress={() => dispatch(groupVisibilityChanged({ group, isVisible: !areAllVisible }))}
        />
      </View>
      <ChipGroup role="group" aria-label={groupName}>
        {channelNames.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={isChannelVisible({ name, group }, filter)}
            onPress={() => dispatch(channelToggled({ name, group }))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  regions: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  footerButton: { flex: 1 },
});
