import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { parsePartialDate } from '@mitacho/core/library/completionDate';
import { countFinishedRewatches } from '@mitacho/core/library/progress';

import { NoteSheet } from './notes/NoteSheet';
import { TagSheet } from './notes/TagSheet';
import { ViewingsSheet } from './viewings/ViewingsSheet';
import { useEntryEditor } from '../hooks/useEntryEditor';

/** More than two lines can show, and little enough for a screen reader. */
const MAX_PREVIEW_LENGTH = 200;

interface EntryLinkProps {
  icon: IconName;
  label: string;
  value: string | undefined;
  onPress: () => void;
}

export function EntryLink({ icon, label, value = '', onPress }: EntryLinkProps) {
  const preview = value.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
  return (
    <Touchable aria-label={preview ? `${label}: ${preview}` : label} style={styles.row} onPress={onPress}>
      <Icon name={icon} size={18} color="accentText" />
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {preview !== '' && (
          <AppText variant="caption" color="bodyText" numberOfLines={2} style={styles.value}>
            {preview}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

/** Rows that preview the viewings, the note and the tags, and open their sheets. `children` are leading rows. */
export function EntryLinks({ animeId, children }: { animeId: number; children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { entry, applyEdit } = useEntryEditor({ animeId });
  const [openSheet, setOpenSheet] = useState<'viewings' | 'note' | 'tags'>();
  const sheetProps = { animeId, onClose: () => setOpenSheet(undefined) };
  // The note sheet outlives a removal on another phone, because it holds typed text.
  if (!entry && openSheet && openSheet !== 'note') setOpenSheet(undefined);

  const rewatchCount = entry ? countFinishedRewatches(entry) : 0;
  const viewingSummary =
    rewatchCount > 0
      ? t('entry.viewings.rewatched', { count: rewatchCount })
      : entry?.startedOn &&
        t('entry.viewings.started', { date: formatShortDate(parsePartialDate(entry.startedOn)) });
  return (
    <>
      {entry && (
        <View style={[cardStyles.surface, styles.group]}>
          {children}
          <EntryLink
            icon="time-outline"
            label={t('entry.viewings.label')}
            value={viewingSummary}
            onPress={() => setOpenSheet('viewings')}
          />
          <EntryLink
            icon="document-text-outline"
            label={t('entry.note.label')}
            value={entry.note}
            onPress={() => setOpenSheet('note')}
          />
          <EntryLink
            icon="pricetags-outline"
            label={t('entry.tags.label')}
            value={entry.tags?.join(' · ')}
            onPress={() => setOpenSheet('tags')}
          />
        </View>
      )}
      {openSheet === 'viewings' && <ViewingsSheet {...sheetProps} />}
      {openSheet === 'note' && <NoteSheet {...sheetProps} />}
      {openSheet === 'tags' && (
        <TagSheet
          title={t('entry.tags.label')}
          tags={entry?.tags ?? []}
          onAdd={(addedTags) => applyEdit({ type: 'tags', addedTags, removedTags: [] })}
          onRemove={(tag) => applyEdit({ type: 'tags', addedTags: [], removedTags: [tag] })}
          onClose={sheetProps.onClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden' },
  // The negative margin hides the first divider.
  row: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
  value: { maxWidth: '100%' },
});
