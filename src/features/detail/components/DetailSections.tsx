import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { SectionHeading } from '@/components/SectionHeading';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { spacing } from '@/theme';
import type { AnimeDetail, DetailSection } from '@mitacho/core/catalogue/animeDetail';

import { CreditList } from './CreditList';
import { EpisodeList } from './EpisodeList';
import { RelatedStrip } from './RelatedStrip';
import { SongList } from './SongList';
import { Synopsis } from './Synopsis';

interface DetailSectionsProps {
  target: EditTarget;
  detail: AnimeDetail;
  isRefreshing: boolean;
  onRetry: () => void;
}

export function DetailSections({ target, detail, isRefreshing, onRetry }: DetailSectionsProps) {
  const { t } = useTranslation();
  const { anime, episodes, themeSongs, relations, credits, failedSections } = detail;
  const renderCredits = (kind: 'cast' | 'staff') =>
    credits.some((credit) => credit.kind === kind) && <CreditList detail={detail} kind={kind} />;
  const sections: [section: DetailSection, content: ReactNode][] = [
    ['synopsis', Boolean(anime.synopsisJa || anime.synopsisEn) && <Synopsis anime={anime} />],
    ['episodes', episodes.length > 0 && <EpisodeList target={target} episodes={episodes} />],
    ['themeSongs', themeSongs.length > 0 && <SongList songs={themeSongs} />],
    ['relations', relations.length > 0 && <RelatedStrip relations={relations} />],
    ['cast', renderCredits('cast')],
    ['staff', renderCredits('staff')],
  ];

  function renderEmptySection(section: DetailSection) {
    if (!failedSections.includes(section))
      return <AppText color="secondaryText">{t(`detail.sections.${section}.empty`)}</AppText>;
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={t('detail.status.sectionFailed')}
        action={{ label: t('common.actions.retry'), isBusy: isRefreshing, onPress: onRetry }}
      />
    );
  }

  return sections.map(([section, content]) => (
    <View key={section} testID={`detail-${section}`} style={styles.section}>
      <SectionHeading title={t(`detail.sections.${section}.title`)} />
      {content || renderEmptySection(section)}
    </View>
  ));
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
