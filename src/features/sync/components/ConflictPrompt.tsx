import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryComparison } from '@/components/anime/EntryComparison';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { LIST_FOCUS_PROPS } from '@/components/listFocusProps';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppSelector } from '@/hooks/useStore';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { selectMetadataByAnimeId } from '@/store/metadata/metadataSelectors';
import { spacing } from '@/theme';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { useJoinChoices } from '../hooks/useJoinChoices';

const DEFAULT_SIDES = ['further', 'phone', 'cloud'] as const;

/** Shows both versions of each title on which a joining phone and the cloud differ. */
export function ConflictPrompt({ cloudEntries }: { cloudEntries: LibraryEntry[] }) {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const metadata = useAppSelector(selectMetadataByAnimeId);
  const [isOpen, setIsOpen] = useState(true);
  const { conflicts, defaultSide, selectSide, selectDefaultSide, submitChoices } =
    useJoinChoices(cloudEntries);

  const header = (
    <View style={styles.header}>
      <AppText color="bodyText">{t('sync.conflict.summary', { count: conflicts.length })}</AppText>
      <AppText variant="caption" color="secondaryText">
        {t('sync.conflict.hint')}
      </AppText>
      {conflicts.length > 1 && (
        <View role="radiogroup" aria-label={t('sync.conflict.selectAll.label')} style={styles.chips}>
          {DEFAULT_SIDES.map((side) => (
            <Chip
              key={side}
              role="radio"
              label={t(`sync.conflict.selectAll.${side}`)}
              isSelected={side === defaultSide}
              onPress={() => selectDefaultSide(side)}
            />
          ))}
        </View>
      )}
    </View>
  );

  return (
    <>
      <Button label={t('sync.status.choose')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet
          hasListContent
          title={t('sync.conflict.title')}
          testID="sync-conflict-sheet"
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('sync.conflict.action')} onPress={submitChoices} />}
        >
          <FlashList
            {...LIST_FOCUS_PROPS}
            data={conflicts}
            keyExtractor={({ animeId }) => String(animeId)}
            contentContainerStyle={styles.list}
            ListHeaderComponent={header}
            renderItem={({ item: { animeId, phoneEntry, cloudEntry, side } }) => (
              <EntryComparison
                testID={`sync-conflict-${animeId}`}
                title={formatTitle(animeId, metadata[animeId])}
                episodesTotal={metadata[animeId]?.episodesTotal ?? null}
                versions={[
                  { label: t('sync.conflict.phone'), entry: phoneEntry },
                  { label: t('sync.conflict.cloud'), entry: cloudEntry },
                ]}
                selectedIndex={side === 'phone' ? 0 : 1}
                onSelect={(index) => selectSide(animeId, index === 0 ? 'phone' : 'cloud')}
              />
            )}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
