import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/controls/Chip';
import { KEYBOARD_DISMISS_MODE } from '@/components/keyboard';
import { ScreenScrollView } from '@/components/Screen';
import { SeasonLinks } from '@/features/season';
import type { OnlineQuery } from '@/hooks/useOnlineQuery';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing, TOAST_CLEARANCE } from '@/theme';
import type { PopularAnime } from '@mitacho/core/catalogue/catalogueApi';

import { PopularSection } from './PopularSection';
import { PosterGridSkeleton } from './PosterGrid';
import { RecentSearches } from './RecentSearches';
import { RequestPlaceholder } from './RequestPlaceholder';

const PERIODS = ['thisSeason', 'allTime'] as const;

interface SuggestionsProps {
  popularRequest: OnlineQuery<PopularAnime>;
  onSelectKeyword: (keyword: string) => void;
}

/** The content of the screen while there is no keyword and no filter. */
export function Suggestions({ popularRequest, onSelectKeyword }: SuggestionsProps) {
  const { t } = useTranslation();
  const { state } = popularRequest;
  return (
    <ScreenScrollView
      scrollEnabled={state.type !== 'loading'}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerStyle={styles.content}
    >
      <ChipGroup>
        <SeasonLinks />
      </ChipGroup>
      <RecentSearches onSelect={onSelectKeyword} />
      {state.type === 'loaded' ? (
        PERIODS.map((period) => <PopularSection key={period} period={period} titles={state.data[period]} />)
      ) : (
        <RequestPlaceholder
          request={popularRequest}
          errorTitle={t('search.popular.loadFailed')}
          skeleton={<PosterGridSkeleton />}
        />
      )}
    </ScreenScrollView>
  );
}

// The buttons in the section headings already add vertical space.
const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0, paddingBottom: TOAST_CLEARANCE },
});
