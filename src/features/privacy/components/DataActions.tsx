import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { SettingsRow } from '@/components/controls/SettingsGroup';
import { Icon } from '@/components/Icon';

import { EraseDialog } from './EraseDialog';
import { Divider, PrivacySection } from './PrivacySection';
import { useDataActions } from '../hooks/useDataActions';

export function DataActions({ onDataRemoved }: { onDataRemoved: () => void }) {
  const { t } = useTranslation();
  const { phase, clearCaches, openEraseDialog, closeEraseDialog, handleErased } =
    useDataActions(onDataRemoved);
  const doneIcon = <Icon name="checkmark-circle" size={24} color="success" />;
  const failedIcon = <Icon name="alert-circle" size={24} color="danger" />;

  // Each row shows its own result, because a banner below the last section would be outside the viewport.
  return (
    <>
      <PrivacySection title={t('privacy.manage.title')}>
        <View aria-live="polite">
          <SettingsRow
            icon="sparkles-outline"
            label={t('privacy.clear.label')}
            description={t(
              Platform.OS === 'web' ? 'privacy.clear.descriptionOnWeb' : 'privacy.clear.description',
            )}
            isBusy={phase === 'clearing'}
            onPress={clearCaches}
            {...(phase === 'cleared' && { description: t('privacy.clear.done'), trailing: doneIcon })}
            {...(phase === 'clearFailed' && { description: t('privacy.clear.failed'), trailing: failedIcon })}
          />
          <Divider />
          <SettingsRow
            isDestructive
            icon="trash-outline"
            label={t('privacy.erase.label')}
            description={t('privacy.erase.description')}
            onPress={openEraseDialog}
            {...(phase === 'erased' && { description: t('privacy.erase.done'), trailing: doneIcon })}
          />
        </View>
      </PrivacySection>
      {phase === 'confirmingErasure' && <EraseDialog onErased={handleErased} onCancel={closeEraseDialog} />}
    </>
  );
}
