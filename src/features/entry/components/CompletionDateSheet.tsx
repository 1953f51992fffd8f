import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/OptionRow';
import { TextField } from '@/components/controls/TextField';
import { Icon } from '@/components/Icon';
import { GroupLabel } from '@/components/SectionHeading';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { DATE_FIELD_NAMES } from '@mitacho/core/library/parseDateFields';

import { useCompletionDateForm } from '../hooks/useCompletionDateForm';

export function CompletionDateSheet({
  animeIds,
  onClose,
}: {
  animeIds: readonly number[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fields, error, today, airedDate, saveDate, setField, submitFields } = useCompletionDateForm(
    animeIds,
    onClose,
  );
  return (
    <BottomSheet
      title={t('entry.completionDate.label')}
      onClose={onClose}
      footer={<Button label={t('common.actions.save')} onPress={submitFields} />}
    >
      <View>
        <OptionRow
          role="button"
          leading={<Icon name="today-outline" color="accentText" />}
          label={t('entry.completionDate.today')}
          description={formatDate(today)}
          onPress={() => saveDate(today)}
        />
        {airedDate && (
          <OptionRow
            role="button"
            leading={<Icon name="tv-outline" color="accentText" />}
            label={t('entry.completionDate.aired')}
            description={
              animeIds.length === 1 ? formatDate(airedDate) : t('entry.completionDate.airedPerTitle')
            }
            onPress={() => saveDate('aired')}
          />
        )}
        <OptionRow
          role="button"
          leading={<Icon name="help-circle-outline" color="accentText" />}
          label={t('entry.completionDate.unknown')}
          description={t('entry.completionDate.unknownHint')}
          onPress={() => saveDate(null)}
        />
      </View>
      <View style={styles.form}>
        <GroupLabel title={t('entry.completionDate.custom')} />
        <View style={styles.fields}>
          {DATE_FIELD_NAMES.map((name) => (
            <TextField
              key={name}
              selectTextOnFocus
              label={t(`entry.completionDate.${name}`)}
              inputMode="numeric"
              enterKeyHint="done"
              value={fields[name]}
              onChangeText={(text) => setField(name, text)}
              onSubmitEditing={submitFields}
              containerStyle={styles.field}
            />
          ))}
        </View>
        <AppText
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
          role={error && 'alert'}
          aria-live="polite"
        >
          {error ? t(`entry.completionDate.errors.${error}`) : t('entry.completionDate.hint')}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
