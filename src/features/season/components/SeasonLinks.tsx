import { useRouter } from 'expo-router';
import { memo } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { getLocalSeason, getSeasonAtIndex, getSeasonIndex } from '@mitacho/core/catalogue/season';

const LINK_NAMES = ['current', 'next'] as const;

/** Two chips that open the charts of this season and the next. The parent lays them out. */
export const SeasonLinks = memo(function SeasonLinks() {
  const { t } = useTranslation();
  const router = useRouter();
  return LINK_NAMES.map((name, seasonOffset) => (
    <Chip
      key={name}
      label={t(`season.${name}`)}
      trailing={<Icon name="chevron-forward" size={14} color="accentText" />}
      onPress={() => {
        const { year, season } = getSeasonAtIndex(getSeasonIndex(getLocalSeason(Date.now())) + seasonOffset);
        router.push(`/season/${year}/${season}`);
      }}
    />
  ));
});
