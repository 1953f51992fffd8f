import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { spacing } from '@/theme';

export function IconParagraph({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.paragraph}>
      <Icon name={icon} color="accentText" />
      <AppText color="bodyText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ paragraph: { flexDirection: 'row', gap: spacing.md }, text: { flex: 1 } });
