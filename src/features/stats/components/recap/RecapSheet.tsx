import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { radii, spacing } from '@/theme';
import { getRecapFileName, type Recap } from '@mitacho/core/stats/recap';

import { RecapCard } from './RecapCard';
import { getRecapVariant } from './recapVariant';
import { useCoverReadiness } from '../../hooks/useCoverReadiness';
import { useStatsFormatters } from '../../hooks/useStatsFormatters';

const IMAGE_WIDTH_PIXELS = 1080;
const MAX_PREVIEW_WIDTH = 400;

export function RecapSheet({ recap, onClose }: { recap: Recap; onClose: () => void }) {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const { formatCategory, formatPeriod, formatSummary, joinPhrases } = useStatsFormatters();
  const { files, viewCapture } = useServices();
  const cardRef = useRef<View>(null);
  const { isPending, hasFailed, runOperation } = useAsyncOperation();
  const { areCoversReady, markCoverSettled } = useCoverReadiness(recap.topAnime);
  const previewWidth = Math.min(MAX_PREVIEW_WIDTH, useLayout().contentWidth - 2 * spacing.lg);
  const action = Platform.OS === 'web' ? 'download' : 'share';
  const description = joinPhrases(
    formatPeriod(recap.period),
    ...formatSummary(recap.summary).map(({ label, text }) => `${label} ${text}`),
    ...recap.topGenres.map(({ category }) => formatCategory('genre', category)),
    ...recap.topAnime.map((anime) => formatTitle(anime.animeId, anime)),
  );

  async function shareRecap() {
    if (!cardRef.current) return;
    const contents = await viewCapture.capturePng(cardRef.current);
    await files.shareFile({ name: getRecapFileName(recap.period), mimeType: 'image/png', contents });
  }

  const footer = (
    <>
      {hasFailed && <Banner icon="alert-circle-outline" tone="danger" title={t('stats.recap.failed')} />}
      <Button
        icon={`${action}-outline`}
        label={t(`stats.recap.${action}`)}
        isBusy={!areCoversReady || isPending}
        onPress={() => void runOperation(shareRecap)}
      />
    </>
  );

  return (
    <BottomSheet title={t(getRecapVariant(recap.period).labelKey)} footer={footer} onClose={onClose}>
      <View accessible role="img" tabIndex={0} aria-label={description} style={styles.preview}>
        {/* This copy is captured, so that the image has one size on every screen. The preview covers it. */}
        <View style={styles.captureLayer}>
          <RecapCard
            ref={cardRef}
            recap={recap}
            width={IMAGE_WIDTH_PIXELS / PixelRatio.get()}
            onCoverSettled={markCoverSettled}
          />
        </View>
        <RecapCard recap={recap} width={previewWidth} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.panel },
  captureLayer: { position: 'absolute', top: 0, left: 0 },
});
