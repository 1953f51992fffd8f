import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PublicListContext } from '@/components/anime/PublicListContext';
import { AppLogo } from '@/components/AppLogo';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { SettingsGroup, SettingsRow } from '@/components/controls/SettingsGroup';
import { Icon } from '@/components/Icon';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { useLayout } from '@/hooks/useLayout';
import { useMoveInActions } from '@/hooks/useMoveInActions';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { overlayOpened } from '@/store/library/entryEditorSlice';
import { selectRecentChanges } from '@/store/undo/recentChangesSlice';
import { colors, spacing } from '@/theme';

import { SeasonPosters } from './SeasonPosters';
import { SyncBanner } from './SyncBanner';

/** Library while it has no title in any segment. */
export function FirstRun() {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { isWide } = useLayout();
  const { openImport, openJoin } = useMoveInActions();
  const hasRecentChanges = useAppSelector((state) => selectRecentChanges(state).length > 0);

  const headerActions = (
    <View style={styles.headerActions}>
      {hasRecentChanges && (
        <IconButton
          icon="arrow-undo-outline"
          label={t('undo.title')}
          onPress={() => dispatch(overlayOpened({ type: 'recentChanges' }))}
        />
      )}
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
  const introduction = (
    <Card style={[styles.introduction, isWide && styles.column]}>
      <View style={styles.line}>
        <AppLogo />
        <View style={styles.column}>
          <AppText variant="title" headingLevel={2}>
            {t('common.appName')}
          </AppText>
          <AppText variant="caption" color="bodyText">
            {t('library.firstRun.tagline')}
          </AppText>
        </View>
      </View>
      <View style={styles.promise}>
        <Icon name="shield-checkmark" size={16} color="success" />
        <AppText variant="captionBold" color="bodyText" style={styles.column}>
          {t('library.firstRun.promise')}
        </AppText>
      </View>
      <AppText variant="subheading" style={styles.emptyText}>
        {t('library.empty.title')}
      </AppText>
      <Button icon="search" label={t('library.empty.action')} onPress={() => router.navigate('/search')} />
    </Card>
  );
  const moveIn = (
    <View style={isWide && styles.column}>
      <SettingsGroup title={t('library.firstRun.moveIn')}>
        <SettingsRow
          icon="download-outline"
          label={t('library.firstRun.import')}
          description={t('library.firstRun.importHint')}
          onPress={openImport}
        />
        <SettingsRow
          icon="key-outline"
          label={t('library.firstRun.join')}
          description={t('library.firstRun.joinHint')}
          onPress={openJoin}
        />
      </SettingsGroup>
    </View>
  );

  return (
    <Screen title={t('common.tabs.library')} headerActions={headerActions}>
      <ScreenScrollView testID="library-first-run" contentContainerStyle={styles.content}>
        <SyncBanner />
        {isWide ? (
          <View style={styles.columns}>
            {introduction}
            {moveIn}
          </View>
        ) : (
          introduction
        )}
        <PublicListContext value>
          <SeasonPosters />
        </PublicListContext>
        {!isWide && moveIn}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', marginRight: -spacing.sm },
  content: { gap: spacing.lg, paddingTop: 0 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  column: { flex: 1 },
  introduction: { gap: 10, borderColor: colors.accentOutline, backgroundColor: colors.accentTint },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  promise: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  emptyText: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.accentOutline },
});
