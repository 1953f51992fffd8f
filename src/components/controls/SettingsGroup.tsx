import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { GroupLabel } from '../SectionHeading';
import { RowLabel } from './RowLabel';
import { Touchable, type TouchableProps } from './Touchable';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <GroupLabel title={title} />
      <View style={styles.panel}>
        {Children.map(children, (child) => child && <View style={styles.divided}>{child}</View>)}
      </View>
    </View>
  );
}

interface SettingsRowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** Without `onPress`, the row is plain information. */
export function SettingsRow({
  icon,
  label,
  description,
  value,
  isDestructive,
  isBusy,
  trailing,
  ...props
}: SettingsRowProps) {
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} />;
  const content = (
    <>
      <View style={[styles.tile, isDestructive && styles.destructiveTile]}>
        <Icon name={icon} color={isDestructive ? 'danger' : 'accentText'} />
      </View>
      <RowLabel
        label={label}
        description={description}
        variant="subheading"
        color={isDestructive ? 'danger' : 'primaryText'}
        style={styles.label}
      />
      {value ? (
        <AppText color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {isBusy ? <ActivityIndicator aria-hidden color={colors.accentText} /> : (trailing ?? chevron)}
    </>
  );
  if (!props.onPress) {
    return (
      <View testID={props.testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-busy={isBusy} {...props} disabled={props.disabled || isBusy} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.groupBorder,
    borderRadius: radii.panel,
    backgroundColor: colors.group,
  },
  // The negative margin hides the first divider, and that of a child that renders nothing.
  divided: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.groupBorder },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.accentTint,
  },
  destructiveTile: { backgroundColor: colors.dangerTint },
  label: { fontSize: 15, fontWeight: '500' },
  value: { maxWidth: '35%', textAlign: 'right' },
});
