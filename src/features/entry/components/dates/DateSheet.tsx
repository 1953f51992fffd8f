import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/OptionRow';
import { TextField } from '@/components/controls/TextField';
import { Icon, type IconName } from '@/components/Icon';
import { GroupLabel } from '@/components/SectionHeading';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { ConfirmDialog } from '@/components/sheet/ConfirmDialog';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { getLocalDate, getPreviousDate, type PartialDate } from '@mitacho/core/library/completionDate';
import { DATE_FIELD_NAMES } from '@mitacho/core/library/parseDateFields';

import { useDateForm } from '../../hooks/useDateForm';

interface DateOption {
  icon: IconName;
  label: string;
  description?: string;
  onSelect: () => void;
}

interface NamedDate extends Pick<DateOption, 'icon' | 'label'> {
  date: PartialDate;
}

interface DateSheetProps {
  title: string;
  /** A date before the premiere of one of these titles needs confirmation. */
  animeIds: readonly number[];
  currentDate?: PartialDate | null;
  requiresDay?: boolean;
  /** Listed after Today and Yesterday. */
  extraDate?: NamedDate;
  /** An option that is not one date. */
  extraOption?: DateOption;
  /** Names the option that calls `onSave` with null. */
  clearOption: Pick<DateOption, 'label' | 'description'>;
  header?: ReactNode;
  onSave: (date: PartialDate | null) => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  animeIds,
  currentDate,
  requiresDay = false,
  extraDate,
  extraOption,
  clearOption,
  header,
  onSave,
  onClose,
}: DateSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatTitle = useTitleFormatter();
  const today = getLocalDate(useCurrentTime());
  const yesterday = getPreviousDate(today);
  const yearInputRef = useRef<TextInput>(null);

  function saveDate(date: PartialDate | null) {
    onClose();
    onSave(date);
  }
  const { fields, error, conflict, submitDate, dismissConflict, setField, submitFields } = useDateForm(
    animeIds,
    requiresDay,
    saveDate,
  );

  const namedDates: (NamedDate | undefined)[] = [
    { icon: 'today-outline', label: t('entry.date.today'), date: today },
    { icon: 'moon-outline', label: t('entry.date.yesterday'), date: yesterday },
    extraDate,
  ];
  const options: (DateOption | undefined)[] = [
    ...namedDates.map(
      (option) =>
        option && {
          ...option,
          description: formatDate(option.date),
          onSelect: () => submitDate(option.date),
        },
    ),
    extraOption && {
      ...extraOption,
      onSelect: () => {
        onClose();
        extraOption.onSelect();
      },
    },
    { ...clearOption, icon: 'help-circle-outline', onSelect: () => saveDate(null) },
  ];

  // On a small phone the fields can be scrolled out of view. The focus reveals them, and the footer has the error.
  function handleSave() {
    submitFields();
    // By the next frame, the error has made the footer taller.
    if (!fields.year) requestAnimationFrame(() => yearInputRef.current?.focus());
  }
  const footer = (
    <>
      {error && (
        <AppText variant="caption" color="danger" role="alert" aria-live="polite">
          {t(`entry.date.errors.${error}`)}
        </AppText>
      )}
      <Button label={t('common.actions.save')} onPress={handleSave} />
    </>
  );

  return (
    <>
      <BottomSheet title={title} testID="date-sheet" onClose={onClose} footer={footer}>
        {header}
        {currentDate && (
          <AppText color="secondaryText">
            {t('entry.date.current', { date: formatDate(currentDate) })}
          </AppText>
        )}
        <View>
          {options.map(
            (option) =>
              option && (
                <OptionRow
                  key={option.icon}
                  role="button"
                  leading={<Icon name={option.icon} color="accentText" />}
                  label={option.label}
                  description={option.description}
                  onPress={option.onSelect}
                />
              ),
          )}
        </View>
        <View style={styles.form}>
          <GroupLabel title={t('entry.date.custom')} />
          <View style={styles.fields}>
            {DATE_FIELD_NAMES.map((name) => (
              <TextField
                key={name}
                ref={name === 'year' ? yearInputRef : undefined}
                selectTextOnFocus
                label={t(`entry.date.${name}`)}
                inputMode="numeric"
                enterKeyHint="done"
                value={fields[name]}
                onChangeText={(text) => setField(name, text)}
                onSubmitEditing={submitFields}
                containerStyle={styles.field}
              />
            ))}
          </View>
          {!requiresDay && (
            <AppText variant="caption" color="secondaryText">
              {t('entry.date.hint')}
            </AppText>
          )}
        </View>
      </BottomSheet>
      {conflict && (
        <ConfirmDialog
          title={t('entry.date.beforePremiere.title')}
          message={t('entry.date.beforePremiere.message', {
            title: formatTitle(conflict.anime.animeId, conflict.anime),
            date: formatDate(conflict.date),
            premiere: formatDate(conflict.premiereDate),
          })}
          confirmLabel={t('entry.date.beforePremiere.confirm')}
          onConfirm={() => saveDate(conflict.date)}
          onCancel={dismissConflict}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
