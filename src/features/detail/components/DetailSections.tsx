import { partition } from 'es-toolkit/array/partition';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { SectionHeading } from '@/components/SectionHeading';
import { TitleChannels } from '@/features/channels';
import { useTranslation } from '@/i18n/useTranslation';
import { hasBothLanguages } from '@/store/detail/detailSections';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { spacing } from '@/theme';
import type { AnimeDetail, DetailSection } from '@mitacho/core/catalogue/animeDetail';

import { CreditList } from './CreditList';
import { EpisodeList } from './EpisodeList';
import { LanguageButton } from './LanguageButton';
import { RelatedStrip } from './RelatedStrip';
import { SongList } from './SongList';
import { StreamingLinks } from './StreamingLinks';
import { Synopsis } from './Synopsis';

interface DetailSectionsProps {
  target: EditTarget;
  detail: AnimeDetail;
  isRefreshing: boolean;
  /** True while the request repeats without a tap. */
  isRateLimited?: boolean;
  /** False while another banner reports that the whole copy is outdated. */
  showsDegradation: boolean;
  onRetry: () => void;
}

export function DetailSections({
  target,
  detail,
  isRefreshing,
  isRateLimited,
  showsDegradation,
  onRetry,
}: DetailSectionsProps) {
  const { t } = useTranslation();
  const {
    anime,
    episodes,
    themeSongs,
    relations,
    credits,
    failedSections,
    degradedSections = [],
    streamingServices = [],
  } = detail;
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
  // The sections below the first render in the background, after the first screenful has been painted.
  const mountedSectionCount = useDeferredValue(sections.length, 1);

  const retryAction = { label: t('common.actions.retry'), isBusy: isRefreshing, onPress: onRetry };
  const formatSectionNames = (names: DetailSection[]) =>
    names.map((name) => t(`detail.sections.${name}.title`)).join(t('detail.listSeparator'));
  const isUpcoming = (target.anime ?? anime).airingStatus === 'upcoming';
  const [unannouncedSections, visibleSections] = partition(
    sections,
    ([section, content]) => isUpcoming && !content && !failedSections.includes(section),
  );
  // Most new titles will never have a related one.
  const unannouncedNames = unannouncedSections
    .map(([section]) => section)
    .filter((section) => section !== 'relations');

  function renderEmptySection(section: DetailSection) {
    if (!failedSections.includes(section))
      return <AppText color="secondaryText">{t(`detail.sections.${section}.empty`)}</AppText>;
    if (isRateLimited) return <AppText color="secondaryText">{t('common.retrying')}</AppText>;
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={t('detail.status.sectionFailed')}
        action={retryAction}
      />
    );
  }

  return (
    <>
      {showsDegradation && !isRateLimited && degradedSections.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t('detail.status.degraded')}
          message={t('detail.status.degradedHint', { sections: formatSectionNames(degradedSections) })}
          action={retryAction}
        />
      )}
      <TitleChannels animeId={target.animeId}>
        {streamingServices.length > 0 && <StreamingLinks services={streamingServices} />}
      </TitleChannels>
      {visibleSections.slice(0, mountedSectionCount).map(([section, content], index) => (
        <View key={section} testID={`detail-${section}`} style={styles.section}>
          <SectionHeading
            title={t(`detail.sections.${section}.title`)}
            trailing={index === 0 && hasBothLanguages(detail) && <LanguageButton />}
          />
          {content || renderEmptySection(section)}
        </View>
      ))}
      {unannouncedNames.length > 0 && (
        <AppText color="secondaryText">
          {t('detail.status.unannounced', { sections: formatSectionNames(unannouncedNames) })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
