import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/theme';

export function Note({ text, isWarning }: { text: string; isWarning?: boolean }) {
  const color = isWarning ? 'warning' : 'secondaryText';
  return (
    <View style={styles.note}>
      <Icon name={isWarning ? 'warning-outline' : 'information-circle-outline'} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: spacing.sm }, text: { flex: 1 } });
