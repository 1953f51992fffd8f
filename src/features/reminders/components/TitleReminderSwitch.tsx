import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntry } from '@/store/library/librarySelectors';
import { selectMetadata } from '@/store/metadata/metadataSelectors';
import { titleReminderSwitched } from '@/store/schedule/remindersSlice';
import { selectTitleTimelines } from '@/store/schedule/scheduleSelectors';
import type { RootState } from '@/store/storeTypes';
import { isFollowedEntry } from '@mitacho/core/schedule/buildScheduleWeek';
import { getSlotChannel, isChannelVisible } from '@mitacho/core/schedule/channelVisibility';
import { isTitleReminderOn } from '@mitacho/core/schedule/planReminders';

import { AccessBanner } from './AccessBanner';
import { SwitchRow } from './SwitchRow';
import { useNotificationAccess } from '../hooks/useNotificationAccess';

/** Returns null for a title that can have no reminder. */
function selectReminderKind(state: RootState, animeId: number) {
  if (!isFollowedEntry(selectEntry(state, animeId))) return null;
  const airings = selectTitleTimelines(state).get(animeId)?.airings ?? [];
  if (airings.some((airing) => isChannelVisible(getSlotChannel(airing), state.scheduleFilter.channelFilter)))
    return 'episode';
  const airingStatus = selectMetadata(state, animeId)?.airingStatus;
  if (airings.length > 0 || airingStatus === 'airing') return 'unscheduled';
  return airingStatus === 'upcoming' ? 'premiere' : null;
}

/** Renders nothing unless `animeId` is a library title that is airing or upcoming. */
export function TitleReminderSwitch({ animeId }: { animeId: number }) {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const kind = useAppSelector((state) => selectReminderKind(state, animeId));
  const isTitleOn = useAppSelector((state) => isTitleReminderOn(state.reminders, animeId));
  const access = useNotificationAccess(isTitleOn && kind !== null);
  if (!notifications || !kind) return null;
  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label={t('reminders.titleSwitch.label')}
        description={t(`reminders.titleSwitch.${kind}`)}
        isOn={isTitleOn}
        onChange={(isOn) => access.applySwitch(isOn, titleReminderSwitched({ animeId, isOn }))}
      />
      <AccessBanner access={access} />
    </>
  );
}
