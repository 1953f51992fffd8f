import { Fragment, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SettingsRow } from '@/components/controls/SettingsGroup';
import { Icon, type IconName } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectHasCloudCopy } from '@/store/sync/syncSelectors';
import { colors, spacing } from '@/theme';

import { CloudEntrySheet } from './CloudEntrySheet';
import { Divider, PrivacySection } from './PrivacySection';

const RECIPIENT_ICONS = {
  server: 'server-outline',
  music: 'musical-notes-outline',
  links: 'open-outline',
  calendar: 'calendar-outline',
  syncOff: 'cloud-offline-outline',
  syncPaused: 'cloud-outline',
  syncOn: 'cloud-done-outline',
  signIn: 'key-outline',
} as const satisfies Record<string, IconName>;

export function RecipientsSection() {
  const { t } = useTranslation();
  const storageMode = useAppSelector((state) => state.settings.storageMode);
  const isSyncOn = storageMode === 'cloud';
  const hasCloudCopy = useAppSelector(selectHasCloudCopy);
  const [isEntryShown, setIsEntryShown] = useState(false);
  const recipients: (keyof typeof RECIPIENT_ICONS)[] = ['server', 'music', 'links', 'calendar'];
  if (isSyncOn || hasCloudCopy) recipients.push('signIn', isSyncOn ? 'syncOn' : 'syncPaused');
  else recipients.push('syncOff');

  return (
    <PrivacySection
      title={t('privacy.sent.title')}
      trailing={
        <Tag
          icon={isSyncOn ? 'cloud' : 'phone-portrait-outline'}
          color={isSyncOn ? 'info' : 'success'}
          label={t(`privacy.sent.${storageMode}`)}
        />
      }
    >
      {recipients.map((recipient) => (
        <Fragment key={recipient}>
          <SettingsRow
            icon={RECIPIENT_ICONS[recipient]}
            label={t(`privacy.sent.${recipient}.name`)}
            description={t(`privacy.sent.${recipient}.condition`)}
          />
          <AppText color="bodyText" style={styles.data}>
            {t(`privacy.sent.${recipient}.data`)}
          </AppText>
          <Divider />
        </Fragment>
      ))}
      <SettingsRow
        icon="eye-outline"
        label={t('privacy.cloudEntry.title')}
        description={t(isSyncOn ? 'privacy.cloudEntry.hint' : 'privacy.cloudEntry.previewHint')}
        onPress={() => setIsEntryShown(true)}
      />
      {isEntryShown && <CloudEntrySheet onClose={() => setIsEntryShown(false)} />}
      <View style={styles.note}>
        <Icon name="information-circle-outline" size={18} />
        <View style={styles.noteText}>
          <AppText variant="caption" color="secondaryText">
            {t('privacy.sent.ipAddress')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t(Platform.OS === 'web' ? 'privacy.sent.browserHeaders' : 'privacy.sent.reminders')}
          </AppText>
        </View>
      </View>
    </PrivacySection>
  );
}

const styles = StyleSheet.create({
  data: { marginTop: -spacing.xs, paddingHorizontal: 14, paddingBottom: 14 },
  note: { flexDirection: 'row', gap: spacing.sm, padding: 14, backgroundColor: colors.inset },
  noteText: { flex: 1, gap: spacing.xs },
});
