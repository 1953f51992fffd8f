import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { spacing } from '@/theme';
import { type ImportOmission, isEntryOmission } from '@mitacho/core/backup/tracker/trackerList';

import { Note } from './Note';

function OmissionRow({ omission }: { omission: ImportOmission }) {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const { entryNumber, animeId, title, field, reason, quotedValue } = omission;
  return (
    <View accessible style={styles.row}>
      <AppText variant="label" numberOfLines={2}>
        {title ??
          (animeId
            ? formatTitle(animeId, metadata[animeId])
            : t('backup.omissions.entryNumber', { entryNumber }))}
      </AppText>
      <AppText variant="caption" color="bodyText">
        {t(`backup.omissions.reasons.${reason}`, {
          field: t(`backup.omissions.fields.${field}`),
          value: quotedValue ?? '',
        })}
      </AppText>
      {isEntryOmission(omission) && (
        <AppText variant="caption" color="warning">
          {t('backup.omissions.entryOmitted')}
        </AppText>
      )}
    </View>
  );
}

/** Counts the entries and values of a list that are not imported, and lists them with their reasons. */
export function Omissions({ omissions }: { omissions: ImportOmission[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (omissions.length === 0) return null;

  const missingIdCount = omissions.filter(
    ({ reason }) => reason === 'missingId' || reason === 'unmappedId',
  ).length;
  const valueCount = omissions.filter((omission) => !isEntryOmission(omission)).length;
  const entryCount = omissions.length - missingIdCount - valueCount;
  return (
    <>
      {missingIdCount > 0 && (
        <Note isWarning text={t('backup.preview.missingIds', { count: missingIdCount })} />
      )}
      {entryCount > 0 && <Note isWarning text={t('backup.omissions.entryCount', { count: entryCount })} />}
      {valueCount > 0 && <Note isWarning text={t('backup.omissions.valueCount', { count: valueCount })} />}
      <Button variant="secondary" label={t('backup.omissions.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet
          hasListContent
          testID="import-omissions"
          title={t('backup.omissions.title')}
          onClose={() => setIsOpen(false)}
        >
          <FlashList
            tabIndex={0}
            data={omissions}
            renderItem={({ item }) => <OmissionRow omission={item} />}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
