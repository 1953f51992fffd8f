import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { SettingsRow } from '@/components/controls/SettingsGroup';
import { Banner } from '@/components/feedback/Banner';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

interface DataRowProps extends ComponentProps<typeof SettingsRow> {
  operation: 'export' | 'import';
  hasFailed: boolean;
}

/** A settings row that shows the failure of its operation directly beneath itself. */
export function DataRow({ operation, hasFailed, ...rowProps }: DataRowProps) {
  const { t } = useTranslation();
  return (
    <>
      <SettingsRow {...rowProps} />
      {hasFailed && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          title={t(`backup.${operation}.failedTitle`)}
          message={t(`backup.${operation}.failedMessage`)}
          style={styles.failure}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ failure: { margin: spacing.md, marginTop: 0 } });
