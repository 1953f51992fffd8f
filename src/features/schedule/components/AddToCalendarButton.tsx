import { IconButton } from '@/components/controls/IconButton';
import { useTranslation } from '@/i18n/useTranslation';
import type { Airing } from '@mitacho/core/schedule/airings';

interface AddToCalendarButtonProps {
  airing: Airing;
  title: string;
  onAdd: (airing: Airing) => void;
}

export function AddToCalendarButton({ airing, title, onAdd }: AddToCalendarButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="calendar-outline"
      iconSize={20}
      color="secondaryText"
      label={t('schedule.calendar.addAiring', { title, channel: airing.channel })}
      onPress={() => onAdd(airing)}
    />
  );
}
