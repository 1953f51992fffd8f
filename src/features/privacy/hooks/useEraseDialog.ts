import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { eraseAllData } from '@/storage/persistence/removeLocalData';
import { selectHasCloudCopy } from '@/store/sync/syncSelectors';
import { SyncError } from '@/sync/SyncClient';

export function useEraseDialog(onErased: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasCloudCopy = useAppSelector(selectHasCloudCopy);
  const [deleteCloudCopy, setDeleteCloudCopy] = useState(false);
  const [isErasing, setIsErasing] = useState(false);
  const [failure, setFailure] = useState<{ title: string; message?: string }>();

  async function confirmErasure() {
    setIsErasing(true);
    setFailure(undefined);
    try {
      await dispatch(eraseAllData({ deleteCloudCopy }));
      onErased();
    } catch (error) {
      setIsErasing(false);
      setFailure(
        error instanceof SyncError
          ? { title: t('privacy.erase.cloudFailed'), message: t(`sync.errors.${error.code}`) }
          : { title: t('privacy.erase.failed') },
      );
    }
  }

  return { hasCloudCopy, deleteCloudCopy, setDeleteCloudCopy, isErasing, failure, confirmErasure };
}
