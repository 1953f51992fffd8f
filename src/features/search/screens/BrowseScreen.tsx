import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { PublicListContext } from '@/components/anime/PublicListContext';
import NotFoundScreen from '@/components/feedback/NotFoundScreen';
import { Screen } from '@/components/Screen';

import { FilterControls } from '../components/FilterControls';
import { ResultsSection } from '../components/ResultsSection';
import { SearchBanner } from '../components/SearchBanner';
import { type BrowseTarget, useBrowseScreen } from '../hooks/useBrowseScreen';

const parametersSchema = z.object({
  kind: z.enum(['genre', 'studio']),
  id: z.coerce.number().int().positive(),
});

function BrowseResults({ target }: { target: BrowseTarget }) {
  const { search, filterState, ...screen } = useBrowseScreen(target);
  return (
    <Screen isSubPage isFullWidth title={screen.title}>
      <FilterControls state={filterState} hiddenFilterName={target.kind} />
      <SearchBanner isOnline={screen.isOnline} request={search.request} />
      <PublicListContext value>
        <ResultsSection
          request={search.request}
          results={search.results}
          onClearFilters={filterState.clearFilters}
        />
      </PublicListContext>
    </Screen>
  );
}

/** The titles of one studio or genre. It opens above Detail, so the Search tab keeps its own query. */
export default function BrowseScreen() {
  const { data: target } = parametersSchema.safeParse(useLocalSearchParams());
  return target ? <BrowseResults target={target} /> : <NotFoundScreen />;
}
