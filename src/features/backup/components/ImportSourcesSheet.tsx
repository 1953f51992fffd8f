import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

import { ImportRow } from './ImportRow';
import { Note } from './Note';

export function ImportSourcesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet testID="import-sources" title={t('backup.import.sourcesTitle')} onClose={onClose}>
      <View style={styles.rows}>
        <ImportRow format="mal" />
        <ImportRow format="anilist" />
        <ImportRow format="json" />
      </View>
      <Note text={t('backup.import.privacyHint')} />
    </BottomSheet>
  );
}

// The rows have their own padding.
const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.md } });
