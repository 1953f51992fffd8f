import { AnimeRowSkeleton } from '@/components/anime/AnimeRow';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { KEYBOARD_DISMISS_MODE } from '@/components/keyboard';
import { ScreenScrollView } from '@/components/Screen';
import type { OnlineQuery } from '@/hooks/useOnlineQuery';
import { useTranslation } from '@/i18n/useTranslation';
import { hasSearchFilter } from '@mitacho/core/catalogue/catalogueApi';

import { RequestPlaceholder } from './RequestPlaceholder';
import { ResultList } from './ResultList';
import type { SearchResults } from '../hooks/useSearchResults';

interface ResultsSectionProps {
  request: OnlineQuery<unknown>;
  results: SearchResults | undefined;
  onClearFilters: () => void;
}

export function ResultsSection({ request, results, onClearFilters }: ResultsSectionProps) {
  const { t } = useTranslation();
  const isLoading = request.state.type === 'loading';
  if (results?.results.length) return <ResultList {...results} isStale={isLoading} />;

  const isFiltered = results && hasSearchFilter(results.filters);
  return (
    <ScreenScrollView scrollEnabled={!isLoading} keyboardDismissMode={KEYBOARD_DISMISS_MODE}>
      {results ? (
        <EmptyState
          icon="search-outline"
          title={t('search.noMatches.title')}
          message={t(isFiltered ? 'search.noMatches.filterHint' : 'search.noMatches.keywordHint')}
        >
          {isFiltered && <Button label={t('search.filter.clearAll')} onPress={onClearFilters} />}
        </EmptyState>
      ) : (
        <RequestPlaceholder
          request={request}
          errorTitle={t('search.failed')}
          skeleton={<AnimeRowSkeleton />}
        />
      )}
    </ScreenScrollView>
  );
}
