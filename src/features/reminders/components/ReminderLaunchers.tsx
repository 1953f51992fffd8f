import { memo, useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { SettingsGroup, SettingsRow } from '@/components/controls/SettingsGroup';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';

import { RemindersSheet } from './RemindersSheet';

function useRemindersSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isSupported: useServices().notifications !== null,
    isEnabled: useAppSelector((state) => state.reminders.isEnabled),
    openSheet: () => setIsOpen(true),
    sheet: isOpen && <RemindersSheet onClose={() => setIsOpen(false)} />,
  };
}

export const RemindersButton = memo(function RemindersButton() {
  const { t } = useTranslation();
  const { isSupported, isEnabled, openSheet, sheet } = useRemindersSheet();
  if (!isSupported) return null;
  return (
    <>
      <IconButton
        variant={isEnabled ? 'tinted' : 'outlined'}
        icon={isEnabled ? 'notifications' : 'notifications-outline'}
        label={`${t('reminders.title')}: ${t(isEnabled ? 'reminders.on' : 'reminders.off')}`}
        onPress={openSheet}
      />
      {sheet}
    </>
  );
});

export function RemindersSection() {
  const { t } = useTranslation();
  const { isSupported, isEnabled, openSheet, sheet } = useRemindersSheet();
  const rowProps = isSupported
    ? { value: t(isEnabled ? 'reminders.on' : 'reminders.off'), onPress: openSheet }
    : { description: t('reminders.unsupported') };
  return (
    <>
      <SettingsGroup title={t('reminders.section')}>
        <SettingsRow icon="notifications" label={t('reminders.title')} {...rowProps} />
      </SettingsGroup>
      {sheet}
    </>
  );
}
