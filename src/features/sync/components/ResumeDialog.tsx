import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectPendingChanges } from '@/store/sync/syncSelectors';
import { resumeSync } from '@/sync/engine/syncAccount';

import { useTitleNames } from '../hooks/useTitleNames';

const CHANGE_TYPES = ['removed', 'changed', 'added'] as const;

/** Says what was changed in Local only, before it is sent. */
export function ResumeDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nameTitles = useTitleNames();
  const changes = useAppSelector(selectPendingChanges);
  return (
    <ConfirmDialog
      title={t('sync.resume.title')}
      message={t('sync.resume.message')}
      confirmLabel={t('sync.resume.action')}
      onConfirm={() => {
        onClose();
        dispatch(resumeSync());
      }}
      onCancel={onClose}
    >
      {CHANGE_TYPES.filter((type) => changes[type].length > 0).map((type) => (
        <View key={type}>
          <AppText variant="label" color={type === 'removed' ? 'danger' : undefined}>
            {t(`sync.resume.${type}`, { count: changes[type].length })}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {nameTitles(changes[type])}
          </AppText>
        </View>
      ))}
    </ConfirmDialog>
  );
}
