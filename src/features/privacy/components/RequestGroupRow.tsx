import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { useTranslation } from '@/i18n/useTranslation';
import type { RequestPurpose } from '@/services/networkLog';
import { colors, MONOSPACE_FONT_FAMILY, radii, spacing } from '@/theme';

import type { RequestGroup } from '../utils/groupRequests';

const PURPOSE_ICONS: Record<RequestPurpose, IconName> = {
  search: 'search-outline',
  searchFacets: 'options-outline',
  popularAnime: 'flame-outline',
  season: 'albums-outline',
  metadata: 'pricetags-outline',
  cover: 'image-outline',
  detail: 'document-text-outline',
  previewLookup: 'musical-notes-outline',
  previewAudio: 'play-outline',
  schedule: 'calendar-outline',
  link: 'open-outline',
  syncSignIn: 'lock-closed-outline',
  syncRead: 'cloud-download-outline',
  syncWrite: 'cloud-upload-outline',
  syncCode: 'key-outline',
  syncDeletion: 'trash-outline',
};

function formatTime(epochMs: number): string {
  return dayjs(epochMs).format('HH:mm:ss');
}

/** Expands to the exact address and body of each request. */
export function RequestGroupRow({ group }: { group: RequestGroup }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { purpose, host, lastSentAtMs, records } = group;

  return (
    <View testID={`network-group-${purpose}`}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <Icon name={PURPOSE_ICONS[purpose]} color="accentText" />
        <View style={styles.summary}>
          <View style={styles.titleLine}>
            <AppText variant="label" style={styles.title}>
              {t(`privacy.activity.purpose.${purpose}`)}
            </AppText>
            {records.length > 1 && <Tag label={`×${records.length}`} />}
          </View>
          <AppText variant="caption" color="secondaryText">
            {host}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText">
          {formatTime(lastSentAtMs)}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {isExpanded && (
        <View style={styles.requests}>
          {purpose.startsWith('sync') && (
            <AppText variant="caption" color="secondaryText">
              {t('privacy.activity.hiddenCredentials')}
            </AppText>
          )}
          {records.map(({ id, sentAtMs, method, url, body }) => (
            <View key={id} style={styles.request}>
              <AppText variant="badge" color="secondaryText">{`${formatTime(sentAtMs)}  ${method}`}</AppText>
              <View testID="network-request-data">
                <AppText selectable variant="caption" color="bodyText" style={styles.code}>
                  {url}
                </AppText>
                {body ? (
                  <AppText selectable variant="caption" color="accentBright" style={styles.code}>
                    {body}
                  </AppText>
                ) : null}
              </View>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  summary: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  requests: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: 14 },
  request: { gap: spacing.xs, padding: 10, borderRadius: radii.input, backgroundColor: colors.background },
  code: { fontFamily: MONOSPACE_FONT_FAMILY },
});
