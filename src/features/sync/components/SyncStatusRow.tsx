import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectSyncStatus } from '@/store/sync/syncSelectors';
import { syncRetryRequested } from '@/store/sync/syncStatusSlice';
import { removeMissingTitles, uploadMissingTitles } from '@/sync/engine/readWholeLibrary';
import { reconnectAccount } from '@/sync/engine/syncAccount';
import { colors, spacing } from '@/theme';

import { ConflictPrompt } from './ConflictPrompt';
import { ErrorText } from './ErrorText';
import { useSyncOperation } from '../hooks/useSyncOperation';
import { useTitleNames } from '../hooks/useTitleNames';
import { describeSyncStatus } from '../utils/describeSyncStatus';

interface SyncStatusRowProps {
  /** Called when this phone has no valid code to reconnect with. */
  onCodeRevoked: () => void;
}

function ReconnectButton({ onCodeRevoked }: SyncStatusRowProps) {
  const { t } = useTranslation();
  const { isBusy, errorMessage, startOperation } = useSyncOperation({ onSignedOut: onCodeRevoked });
  return (
    <>
      <ErrorText message={errorMessage} />
      <Button
        icon="link-outline"
        label={t('sync.status.reconnect')}
        isBusy={isBusy}
        onPress={() => startOperation(reconnectAccount)}
      />
    </>
  );
}

export function SyncStatusRow({ onCodeRevoked }: SyncStatusRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const lastSyncAt = useAppSelector((state) => state.settings.lastSyncAt);
  const { icon, color, label, details } = describeSyncStatus(
    t,
    status,
    lastSyncAt && formatDateTime(lastSyncAt),
    useTitleNames(),
  );

  return (
    <View style={styles.row}>
      {/* The pending count changes several times a second, which a screen reader must not announce. */}
      <View role="status" aria-live={status.type === 'pending' ? 'off' : 'polite'} style={styles.summary}>
        <View style={styles.icon}>
          <Icon name={icon} size={24} color={color} />
        </View>
        <View style={styles.text}>
          <AppText testID="sync-status" variant="label" color={color}>
            {label}
          </AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="caption" color="secondaryText">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      {(status.type === 'error' || status.type === 'incomplete') && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={() => dispatch(syncRetryRequested())}
        />
      )}
      {status.type === 'signedOut' && <ReconnectButton onCodeRevoked={onCodeRevoked} />}
      {status.type === 'conflict' && <ConflictPrompt cloudEntries={status.cloudEntries} />}
      {status.type === 'missing' && (
        <Button
          icon="cloud-upload-outline"
          label={t('sync.status.upload')}
          onPress={() => dispatch(uploadMissingTitles(status.animeIds))}
        />
      )}
      {status.type === 'missing' && status.mayBeRemoved && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('sync.status.removeMissing')}
          onPress={() => dispatch(removeMissingTitles(status.animeIds))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: 14, backgroundColor: colors.inset },
  // Aligned with the icon tiles of the other rows, at a height that does not change with the status.
  summary: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: 40, alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
