import { useTranslation } from 'react-i18next';

import { STATUS_ICON_NAMES } from '@/components/anime/StatusIcon';
import { Tag } from '@/components/Tag';
import { useAppSelector } from '@/hooks/useStore';
import { selectEntry } from '@/store/library/librarySelectors';
import { statusColorNames } from '@/theme';

/** Renders nothing for a title that is not in the library. */
export function LibraryStatusTag({ animeId }: { animeId: number }) {
  const { t } = useTranslation();
  const entry = useAppSelector((state) => selectEntry(state, animeId));
  if (!entry) return null;
  const { status, inactiveReason } = entry;
  if (inactiveReason) {
    return (
      <Tag
        icon={inactiveReason === 'dropped' ? 'stop' : 'pause'}
        color="secondaryText"
        label={t(`common.inactiveReason.${inactiveReason}`)}
      />
    );
  }
  return (
    <Tag
      icon={STATUS_ICON_NAMES[status]}
      color={statusColorNames[status]}
      label={t(`common.status.${status}`)}
    />
  );
}
