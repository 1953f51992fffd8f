import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { eraseAllData } from '@/storage/persistence/removeLocalData';
import { baseApi } from '@/store/api/baseApi';
import { selectHasCloudCopy } from '@/store/sync/syncSelectors';
import { SyncError } from '@/sync/SyncClient';

export function useEraseDialog(onErased: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasCloudCopy = useAppSelector(selectHasCloudCopy);
  const [deleteCloudCopy, setDeleteCloudCopy] = useState(false);
  const { isPending, hasFailed, error, runOperation } = useAsyncOperation();

  async function eraseData() {
    await dispatch(eraseAllData({ deleteCloudCopy }));
    // The screens below this one hold typed text, so they are remounted. The query cache is reset in the
    // same render; any earlier, and Search would send its keyword again.
    const state = navigation.getState();
    const routes = [{ name: '(tabs)' }, ...(state?.routes.slice(-1) ?? [])];
    // After a reset to a partial state, the navigator restores its previous routes.
    navigation.dispatch({ type: 'RESET', payload: { ...state, index: 1, routes } });
    dispatch(baseApi.util.resetApiState());
    onErased();
  }

  const failure =
    error instanceof SyncError
      ? { title: t('privacy.erase.cloudFailed'), message: t(`sync.errors.${error.code}`) }
      : { title: t('privacy.erase.failed') };
  return {
    hasCloudCopy,
    deleteCloudCopy,
    setDeleteCloudCopy,
    isErasing: isPending,
    failure: hasFailed && failure,
    confirmErasure: () => runOperation(eraseData),
  };
}
