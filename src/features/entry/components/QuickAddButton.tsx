import { Keyboard } from 'react-native';

import { STATUS_ICON_NAMES } from '@/components/anime/StatusIcon';
import { IconButton } from '@/components/controls/IconButton';
import { useTranslation } from '@/i18n/useTranslation';
import { statusColorNames } from '@/theme';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

import { useEntryEditor } from '../hooks/useEntryEditor';

/** Opens the menu of the four statuses, and shows the current one. */
export function QuickAddButton({ anime, onOpen }: { anime: AnimeCache; onOpen?: () => void }) {
  const { t } = useTranslation();
  const { entry, title, openStatusSheet } = useEntryEditor({ animeId: anime.animeId, anime });
  return (
    <IconButton
      testID={`quick-add-${anime.animeId}`}
      variant={entry ? 'outlined' : 'tinted'}
      icon={entry ? STATUS_ICON_NAMES[entry.status] : 'add'}
      color={entry && statusColorNames[entry.status]}
      label={
        entry
          ? t('entry.changeStatus', { title, status: t(`common.status.${entry.status}`) })
          : t('entry.addAs', { title })
      }
      onPress={() => {
        Keyboard.dismiss();
        openStatusSheet();
        onOpen?.();
      }}
    />
  );
}
