import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface ExternalLinkProps {
  url: string;
  label: string;
  accessibleLabel?: string;
  /** Draws the link as a button. Without it, the link is a line of small text. */
  buttonIcon?: IconName;
}

export function ExternalLink({ url, label, accessibleLabel = label, buttonIcon }: ExternalLinkProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { hasFailed, runOperation, resetOperation } = useAsyncOperation();
  const linkProps = {
    'aria-label': accessibleLabel,
    onPress: () => void runOperation(() => links.openLink(url)),
  };
  return (
    <>
      {buttonIcon ? (
        <Button {...linkProps} variant="secondary" icon={buttonIcon} label={label} style={styles.button} />
      ) : (
        <Touchable {...linkProps} style={styles.textLink}>
          <AppText variant="caption" color="accentText" style={styles.label}>
            {label}
          </AppText>
          <Icon name="open-outline" size={13} color="accentText" />
        </Touchable>
      )}
      {hasFailed && (
        <BottomSheet isDialog title={t('detail.links.failed')} onClose={resetOperation}>
          <AppText selectable color="bodyText">
            {url}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  textLink: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
