import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/OptionRow';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { MAX_DAILY_POINT_COUNT, MAX_RESTORE_POINT_BYTES } from '@/storage/restorePoints/pruneRestorePoints';
import { listRestorePoints } from '@/storage/restorePoints/readRestorePoints';
import type { RestorePoint } from '@/storage/restorePoints/RestorePoint';

import { useStorageRead } from '../hooks/useStorageRead';

interface RestorePointsSheetProps {
  isSyncEnabled?: boolean;
  onRestore: (key: string) => Promise<void>;
  onClose: () => void;
}

/** Reads no store, because the recovery screen has none. */
export function RestorePointsSheet({ isSyncEnabled, onRestore, onClose }: RestorePointsSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { result: points, hasFailed, startRead } = useStorageRead(listRestorePoints);
  const restoration = useAsyncOperation();
  const [selectedPoint, setSelectedPoint] = useState<RestorePoint>();

  async function restorePoint({ key }: RestorePoint) {
    await onRestore(key).finally(() => {
      setSelectedPoint(undefined);
      startRead();
    });
  }

  return (
    <>
      <BottomSheet title={t('storage.restorePoints.title')} testID="restore-points" onClose={onClose}>
        {restoration.status === 'succeeded' && (
          <Banner
            tone="success"
            icon="checkmark-circle-outline"
            title={t('storage.restorePoints.restored')}
            message={t('storage.restorePoints.restoredMessage')}
          />
        )}
        {restoration.hasFailed && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t('storage.restorePoints.failed')}
            message={t('storage.restorePoints.failedMessage')}
          />
        )}
        {hasFailed && (
          <EmptyState isError icon="alert-circle-outline" title={t('storage.restorePoints.listFailed')}>
            <Button label={t('common.actions.retry')} onPress={startRead} />
          </EmptyState>
        )}
        {!points && !hasFailed && (
          <Skeleton>
            <SkeletonBlock height={56} />
          </Skeleton>
        )}
        {points?.length === 0 && <EmptyState icon="time-outline" title={t('storage.restorePoints.empty')} />}
        {points?.map((point) => (
          <OptionRow
            key={point.key}
            role="button"
            leading={
              <Icon
                name={point.reason === 'daily' ? 'calendar-outline' : 'time-outline'}
                color="accentText"
              />
            }
            label={formatDateTime(point.createdAt)}
            description={`${t('common.titleCount', { count: point.entryCount })} · ${t(`storage.restorePoints.reason.${point.reason}`)}`}
            onPress={() => setSelectedPoint(point)}
          />
        ))}
        <AppText variant="caption" color="secondaryText">
          {t('storage.restorePoints.hint', {
            dayCount: MAX_DAILY_POINT_COUNT,
            megabytes: MAX_RESTORE_POINT_BYTES / 1e6,
          })}
        </AppText>
      </BottomSheet>
      {selectedPoint && (
        <ConfirmDialog
          title={t('storage.restorePoints.confirmTitle', { count: selectedPoint.entryCount })}
          message={t('storage.restorePoints.confirmMessage', {
            time: formatDateTime(selectedPoint.createdAt),
          })}
          confirmLabel={t('storage.restorePoints.confirm')}
          isBusy={restoration.isPending}
          onConfirm={() => void restoration.runOperation(() => restorePoint(selectedPoint))}
          onCancel={() => setSelectedPoint(undefined)}
        >
          {isSyncEnabled && <AppText color="warning">{t('storage.restorePoints.syncWarning')}</AppText>}
        </ConfirmDialog>
      )}
    </>
  );
}
