import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import type { RequestFailureCode } from '@/services/animeApi';
import { colors, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  /** The buttons for the next actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isError = false, children }: EmptyStateProps) {
  return (
    <View style={styles.container} role={isError ? 'alert' : undefined}>
      <View style={[styles.iconCircle, isError && styles.errorCircle]}>
        <Icon name={icon} size={40} color={isError ? 'danger' : 'accentText'} />
      </View>
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

interface RequestErrorStateProps {
  title: string;
  code: RequestFailureCode;
  onRetry: () => void;
}

const MESSAGE_KEYS: Partial<Record<RequestFailureCode, 'network' | 'rateLimited'>> = {
  network: 'network',
  'rate-limited': 'rateLimited',
};

export function describeRequestFailure(t: TFunction, code: RequestFailureCode): string {
  return t(`common.requestError.${MESSAGE_KEYS[code] ?? 'other'}`);
}

export function RequestErrorState({ title, code, onRetry }: RequestErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState isError icon="alert-circle-outline" title={title} message={describeRequestFailure(t, code)}>
      <Button icon="refresh" label={t('common.actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  errorCircle: { backgroundColor: colors.dangerTint },
  text: { maxWidth: 360, textAlign: 'center' },
  actions: { marginTop: spacing.md, gap: spacing.sm },
});
