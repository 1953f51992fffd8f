import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RankedCover } from '@/components/anime/RankedCover';
import { cardStyles } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { SettingsRow } from '@/components/controls/SettingsGroup';
import { Touchable } from '@/components/controls/Touchable';
import { SectionHeading } from '@/components/SectionHeading';
import { useLayout } from '@/hooks/useLayout';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useRankedTitles } from '@/hooks/useRankedTitles';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

import { ITEM_MARGIN } from './LibraryItem';

/** The covers wrap, because a horizontal list would take the pager's swipe. */
export const TopTenStrip = memo(function TopTenStrip() {
  const { t } = useTranslation();
  const router = useRouter();
  const openDetail = useOpenDetail();
  const { isWide } = useLayout();
  const rankedTitles = useRankedTitles();
  const openEditor = () => router.navigate('/top-10');

  if (rankedTitles.length === 0) {
    return (
      <View style={[cardStyles.surface, styles.invitation]}>
        <SettingsRow
          icon="trophy-outline"
          label={t('library.topTen.title')}
          description={t('library.topTen.invitation')}
          onPress={openEditor}
        />
      </View>
    );
  }
  return (
    <View testID="library-top-ten" style={styles.section}>
      <View style={styles.heading}>
        <SectionHeading
          title={t('library.topTen.title')}
          trailing={
            <Button
              variant="text"
              icon="pencil"
              label={t('library.topTen.edit')}
              aria-label={t('library.topTen.editLabel')}
              onPress={openEditor}
            />
          }
        />
      </View>
      <View style={styles.covers}>
        {rankedTitles.map(({ animeId, anime, rank, title }) => (
          <Touchable
            key={animeId}
            aria-label={t('library.topTen.rankedTitle', { rank, title })}
            style={[styles.cell, isWide && styles.wideCell]}
            onPress={() => openDetail(animeId)}
          >
            <RankedCover anime={anime} rank={rank} />
          </Touchable>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  invitation: { margin: ITEM_MARGIN, borderStyle: 'dashed' },
  section: { marginTop: -spacing.xs, paddingBottom: spacing.sm },
  heading: { paddingLeft: ITEM_MARGIN },
  covers: { flexDirection: 'row', flexWrap: 'wrap' },
  // Rounded down, so that pixel rounding cannot push the last column onto the next line.
  cell: { width: '19.98%', padding: ITEM_MARGIN },
  wideCell: { width: '9.99%' },
});
