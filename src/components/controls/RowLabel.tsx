import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

interface RowLabelProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  label: string;
  description?: string;
}

/** Fills the middle of a row. The other props apply to the text of `label`. */
export function RowLabel({ label, description, ...textProps }: RowLabelProps) {
  return (
    <View style={styles.container}>
      <AppText variant="label" {...textProps}>
        {label}
      </AppText>
      {description ? (
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, gap: 2 } });
