import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { type ColorName, colors, COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Icon, type IconName } from '../Icon';

interface BannerProps extends Pick<ViewProps, 'style' | 'testID'> {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Extract<ColorName, 'accentText' | 'success' | 'warning' | 'danger'>;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'accentText',
  action,
  onDismiss,
  style,
  testID,
}: BannerProps) {
  const { t } = useTranslation();
  // Beside a button, fully scaled text would push the screen's content out of view.
  const fontScaleLimit = action && COMPACT_FONT_SCALE_LIMIT;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.banner, style]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={fontScaleLimit}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={fontScaleLimit}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="text" {...action} style={styles.action} />}
      {onDismiss && (
        <IconButton icon="close" iconSize={18} label={t('common.actions.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.groupBorder,
    borderRadius: radii.card,
    backgroundColor: colors.group,
  },
  text: { flex: 1, gap: 2, padding: 10 },
  action: { maxWidth: '40%' },
});
