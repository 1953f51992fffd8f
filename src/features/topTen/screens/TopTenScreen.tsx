import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ShareImageSheet } from '@/components/share/ShareImageSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { RankedRow } from '../components/RankedRow';
import { TitlePickerSheet } from '../components/TitlePickerSheet';
import { CARD_COVER_COUNT, TopTenCard } from '../components/TopTenCard';
import { useTopTenScreen } from '../hooks/useTopTenScreen';

export default function TopTenScreen() {
  const { t } = useTranslation();
  const { rankedTitles, isDragging, getRowProps } = useTopTenScreen();
  const [openSheet, setOpenSheet] = useState<'picker' | 'image'>();
  const closeSheet = () => setOpenSheet(undefined);
  const isEmpty = rankedTitles.length === 0;
  const chooseButton = (
    <Button
      variant={isEmpty ? 'primary' : 'secondary'}
      icon="add"
      label={t('library.topTen.choose')}
      onPress={() => setOpenSheet('picker')}
    />
  );

  return (
    <Screen
      isSubPage
      title={t('library.topTen.title')}
      headerActions={
        !isEmpty && (
          <IconButton
            variant="tinted"
            icon="share-outline"
            label={t('library.topTen.share')}
            onPress={() => setOpenSheet('image')}
          />
        )
      }
    >
      <ScreenScrollView scrollEnabled={!isDragging} contentContainerStyle={styles.content}>
        {isEmpty ? (
          <EmptyState
            icon="trophy-outline"
            title={t('library.topTen.emptyTitle')}
            message={t('library.topTen.invitation')}
          >
            {chooseButton}
          </EmptyState>
        ) : (
          <>
            <View style={styles.toolbar}>
              <AppText variant="caption" color="secondaryText" style={styles.hint}>
                {t('library.topTen.hint')}
              </AppText>
              {chooseButton}
            </View>
            <View role="list" style={styles.list}>
              {rankedTitles.map((rankedTitle, index) => (
                <RankedRow key={rankedTitle.animeId} {...rankedTitle} {...getRowProps(index)} />
              ))}
            </View>
          </>
        )}
      </ScreenScrollView>
      {openSheet === 'picker' && <TitlePickerSheet onClose={closeSheet} />}
      {openSheet === 'image' && (
        <ShareImageSheet
          title={t('library.topTen.title')}
          description={rankedTitles
            .map(({ rank, title }) => t('library.topTen.rankedTitle', { rank, title }))
            .join('\n')}
          fileName="mitacho-top-10.png"
          covers={rankedTitles.slice(0, CARD_COVER_COUNT).flatMap(({ anime }) => anime ?? [])}
          renderCard={(props) => <TopTenCard rankedTitles={rankedTitles} {...props} />}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { flex: 1 },
  list: { marginBottom: TOAST_CLEARANCE },
});
