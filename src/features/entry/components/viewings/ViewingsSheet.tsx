import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { SelectField } from '@/components/controls/SelectField';
import { GroupLabel } from '@/components/SectionHeading';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { parsePartialDate } from '@mitacho/core/library/completionDate';
import { isWatchedStatus } from '@mitacho/core/library/libraryEntry';
import { getRewatchProgress } from '@mitacho/core/library/progress';

import { RewatchCountStepper } from './RewatchCountStepper';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import { DateSheet } from '../dates/DateSheet';
import { FinishDateField } from '../dates/FinishDateField';

/** Bounds the mounted rows, since an import can bring 1,000 rewatches. */
const PAGE_ROW_COUNT = 20;

function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

export function ViewingsSheet({ animeId, onClose }: { animeId: number; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { entry, episodesTotal, applyEdit } = useEntryEditor({ animeId });
  const [isEditingStart, setIsEditingStart] = useState(false);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  if (!entry) return null;

  const { rewatches = [], startedOn, stoppedOn } = entry;
  const startDate = startedOn ? parsePartialDate(startedOn) : null;
  const finishedIndexes = rewatches.flatMap(({ state }, index) => (state === 'finished' ? [index] : []));
  return (
    <>
      <BottomSheet
        title={t('entry.viewings.label')}
        testID="viewings-sheet"
        onClose={onClose}
        footer={
          (isWatchedStatus(entry.status) || rewatches.length > 0) && (
            <RewatchCountStepper
              entry={entry}
              onChange={(count) => applyEdit({ type: 'rewatchCount', count })}
            />
          )
        }
      >
        <View style={styles.group}>
          <GroupLabel title={t('entry.viewings.first')} />
          <SelectField
            label={t('entry.startDate')}
            value={startDate ? formatDate(startDate) : t('entry.date.unknown')}
            onPress={() => setIsEditingStart(true)}
          />
          <FinishDateField entry={entry} />
          {stoppedOn && (
            <FactRow label={t('entry.viewings.stopped')} value={formatDate(parsePartialDate(stoppedOn))} />
          )}
        </View>
        {rewatches.length > 0 && (
          <View style={styles.group}>
            <GroupLabel title={t('entry.viewings.rewatches')} />
            {rewatches.length > rowCount && (
              <Button
                variant="text"
                label={t('entry.viewings.showEarlier')}
                onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
              />
            )}
            {[...rewatches.entries()]
              .slice(-rowCount)
              .map(([index, rewatch]) =>
                rewatch.state === 'finished' ? (
                  <FinishDateField
                    key={index}
                    entry={entry}
                    rewatchIndex={index}
                    label={t('entry.viewings.numbered', { number: finishedIndexes.indexOf(index) + 2 })}
                  />
                ) : (
                  <FactRow
                    key={index}
                    label={t(`entry.viewings.${rewatch.state}`)}
                    value={`${getRewatchProgress(rewatch, episodesTotal)} / ${episodesTotal ?? '?'}`}
                  />
                ),
              )}
          </View>
        )}
      </BottomSheet>
      {isEditingStart && (
        <DateSheet
          title={t('entry.startDate')}
          animeIds={[animeId]}
          currentDate={startDate}
          clearOption={{ label: t('entry.date.unknown') }}
          onSave={(date) => applyEdit({ type: 'startDate', date })}
          onClose={() => setIsEditingStart(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
