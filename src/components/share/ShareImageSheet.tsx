import { type ReactNode, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n/useTranslation';
import { radii, spacing } from '@/theme';

import { useCoverReadiness } from './useCoverReadiness';
import type { CoverSource } from '../anime/CoverImage';
import { TimedOutCoversContext } from '../anime/TimedOutCoversContext';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { BottomSheet } from '../sheet/BottomSheet';

const IMAGE_WIDTH_PIXELS = 1080;
/** Gives a 4:5 card a whole width and height. A browser's capture pads a fractional size with white. */
const CAPTURE_WIDTH_STEP = 4;
const MAX_PREVIEW_WIDTH = 400;

export interface ImageCardProps {
  width: number;
  onCoverSettled?: (animeId: number) => void;
}

interface ShareImageSheetProps {
  title: string;
  /** The text alternative of the image. */
  description: string;
  fileName: string;
  /** The capture waits until the card has passed each of these to `onCoverSettled`. */
  covers: readonly CoverSource[];
  renderCard: (props: ImageCardProps) => ReactNode;
  onClose: () => void;
}

/** Previews a card, and shares it as a PNG that is rendered on the device. */
export function ShareImageSheet({
  title,
  description,
  fileName,
  covers,
  renderCard,
  onClose,
}: ShareImageSheetProps) {
  const { t } = useTranslation();
  const { files, viewCapture } = useServices();
  const cardRef = useRef<View>(null);
  const { isPending, hasFailed, runOperation } = useAsyncOperation();
  const { areCoversReady, timedOutIds, markCoverSettled } = useCoverReadiness(covers);
  const previewWidth = Math.min(MAX_PREVIEW_WIDTH, useLayout().contentWidth - 2 * spacing.lg);
  const action = Platform.OS === 'web' ? 'download' : 'share';

  async function shareImage() {
    if (!cardRef.current) return;
    const contents = await viewCapture.capturePng(cardRef.current);
    await files.shareFile({ name: fileName, mimeType: 'image/png', contents });
  }

  const footer = (
    <>
      {hasFailed && <Banner icon="alert-circle-outline" tone="danger" title={t('common.image.failed')} />}
      <Button
        icon={`${action}-outline`}
        label={t(`common.image.${action}`)}
        isBusy={!areCoversReady || isPending}
        onPress={() => void runOperation(shareImage)}
      />
    </>
  );
  const captureWidth =
    Math.round(IMAGE_WIDTH_PIXELS / PixelRatio.get() / CAPTURE_WIDTH_STEP) * CAPTURE_WIDTH_STEP;

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <View accessible role="img" tabIndex={0} aria-label={description} style={styles.preview}>
        <TimedOutCoversContext value={timedOutIds}>
          {/* This copy is captured, so that the image has one size on every screen. The preview covers it. */}
          <View ref={cardRef} collapsable={false} style={[styles.captureLayer, { width: captureWidth }]}>
            {renderCard({ width: captureWidth, onCoverSettled: markCoverSettled })}
          </View>
          {renderCard({ width: previewWidth })}
        </TimedOutCoversContext>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.panel },
  captureLayer: { position: 'absolute', top: 0, left: 0 },
});
