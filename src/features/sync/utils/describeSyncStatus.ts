import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Icon';
import type { SyncStatus } from '@/store/sync/syncSelectors';
import type { ColorName } from '@/theme';

const BLOCKED_REASONS = ['refused', 'unreadable', 'libraryFull'] as const;

interface StatusDescription {
  icon: IconName;
  color: ColorName;
  label: string;
  details: string[];
}

/** `lastSyncTime` is formatted for display, or null before the first sync. */
export function describeSyncStatus(
  t: TFunction,
  status: SyncStatus,
  lastSyncTime: string | null,
  nameTitles: (animeIds: number[]) => string,
): StatusDescription {
  const lastSyncDetails = lastSyncTime ? [t('sync.status.lastSynced', { time: lastSyncTime })] : [];
  switch (status.type) {
    case 'local':
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        color: 'secondaryText',
        label: t('sync.status.offline'),
        details: lastSyncDetails,
      };
    case 'connecting':
      return {
        icon: 'sync-outline',
        color: 'secondaryText',
        label: t('sync.status.connecting'),
        details: lastSyncDetails,
      };
    case 'synced':
      return {
        icon: 'checkmark-circle',
        color: 'success',
        label: t('sync.status.synced'),
        details: lastSyncTime ? [lastSyncTime] : [],
      };
    case 'pending':
      return {
        icon: status.isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline',
        color: 'info',
        label: t('sync.status.pending', { pendingCount: status.pendingCount }),
        details: [t(status.isOnline ? 'sync.status.sending' : 'sync.status.waiting')],
      };
    case 'conflict':
      return {
        icon: 'git-merge-outline',
        color: 'warning',
        label: t('sync.status.conflict'),
        details: [t('sync.conflict.summary', { count: status.cloudEntries.length })],
      };
    case 'missing':
      return {
        icon: 'alert-circle',
        color: 'warning',
        label: t('sync.status.missing'),
        details: [
          t(status.mayBeRemoved ? 'sync.status.mayBeRemovedHint' : 'sync.status.missingHint', {
            count: status.animeIds.length,
          }),
          nameTitles(status.animeIds),
        ],
      };
    case 'incomplete': {
      const details = BLOCKED_REASONS.flatMap((reason) => {
        const animeIds = status.blockedTitles
          .filter((title) => title.reason === reason)
          .map(({ animeId }) => animeId);
        return animeIds.length > 0
          ? [t(`sync.blocked.${reason}`, { count: animeIds.length }), nameTitles(animeIds)]
          : [];
      });
      return {
        icon: 'alert-circle',
        color: 'warning',
        label: t('sync.status.incomplete'),
        details: [...details, t('sync.blocked.otherTitles')],
      };
    }
    case 'error': {
      const { errorCode, pendingCount } = status;
      const progressDetails =
        pendingCount > 0 ? [t('sync.status.unsent', { count: pendingCount })] : lastSyncDetails;
      return {
        icon: 'alert-circle',
        color: 'danger',
        label: t('sync.status.error'),
        details: [t(`sync.errors.${errorCode}`), ...progressDetails],
      };
    }
    case 'signedOut':
      return {
        icon: 'cloud-offline-outline',
        color: 'warning',
        label: t('sync.status.signedOut'),
        details: [t('sync.status.signedOutHint')],
      };
  }
}
