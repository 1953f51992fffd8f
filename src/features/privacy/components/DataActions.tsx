import { useState } from 'react';
import { View } from 'react-native';

import { SettingsRow } from '@/components/controls/SettingsGroup';
import { Icon } from '@/components/Icon';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { clearCachedData } from '@/storage/persistence/removeLocalData';

import { EraseDialog } from './EraseDialog';
import { Divider, PrivacySection } from './PrivacySection';

export function DataActions({ onDataRemoved }: { onDataRemoved: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cacheRemoval = useAsyncOperation();
  const [erasurePhase, setErasurePhase] = useState<'idle' | 'confirming' | 'erased'>('idle');
  const clearCaches = () => dispatch(clearCachedData()).finally(onDataRemoved);
  const doneIcon = <Icon name="checkmark-circle" size={24} color="success" />;
  const failedIcon = <Icon name="alert-circle" size={24} color="danger" />;

  // A failed erasure may have removed part of the data, so cancelling calls `onDataRemoved` too.
  function closeEraseDialog(phase: 'idle' | 'erased') {
    setErasurePhase(phase);
    cacheRemoval.resetOperation();
    onDataRemoved();
  }

  // Each row shows its own result, because a banner below the last section would be outside the viewport.
  return (
    <>
      <PrivacySection title={t('privacy.manage.title')}>
        <View aria-live="polite">
          <SettingsRow
            icon="sparkles-outline"
            label={t('privacy.clear.label')}
            description={t('privacy.clear.description')}
            isBusy={cacheRemoval.isPending}
            onPress={() => void cacheRemoval.runOperation(clearCaches)}
            {...(cacheRemoval.status === 'succeeded' && {
              description: t('privacy.clear.done'),
              trailing: doneIcon,
            })}
            {...(cacheRemoval.hasFailed && { description: t('privacy.clear.failed'), trailing: failedIcon })}
          />
          <Divider />
          <SettingsRow
            isDestructive
            icon="trash-outline"
            label={t('privacy.erase.label')}
            description={t('privacy.erase.description')}
            onPress={() => setErasurePhase('confirming')}
            {...(erasurePhase === 'erased' && { description: t('privacy.erase.done'), trailing: doneIcon })}
          />
        </View>
      </PrivacySection>
      {erasurePhase === 'confirming' && (
        <EraseDialog onErased={() => closeEraseDialog('erased')} onCancel={() => closeEraseDialog('idle')} />
      )}
    </>
  );
}
