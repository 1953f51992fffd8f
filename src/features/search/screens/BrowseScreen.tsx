import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { PublicListContext } from '@/components/anime/PublicListContext';
import NotFoundScreen from '@/components/feedback/NotFoundScreen';
import { Screen } from '@/components/Screen';

import { FilterBar } from '../components/FilterBar';
import { FilterSheet } from '../components/FilterSheet';
import { ResultsSection } from '../components/ResultsSection';
import { SearchBanner } from '../components/SearchBanner';
import { type BrowseTarget, useBrowseScreen } from '../hooks/useBrowseScreen';

const parametersSchema = z.object({
  kind: z.enum(['genre', 'studio']),
  id: z.coerce.number().int().positive(),
});

function BrowseResults({ target }: { target: BrowseTarget }) {
  const { search, filters, ...screen } = useBrowseScreen(target);
  return (
    <Screen isSubPage isFullWidth title={screen.title}>
      <FilterBar
        filters={filters}
        facets={screen.facets}
        hiddenFilterName={target.kind}
        onOpen={screen.openFilter}
        onClear={screen.clearFilters}
      />
      <SearchBanner isOnline={screen.isOnline} request={search.request} />
      <PublicListContext value>
        <ResultsSection
          request={search.request}
          results={search.results}
          onClearFilters={screen.clearFilters}
        />
      </PublicListContext>
      {screen.openFilterName && (
        <FilterSheet
          filterName={screen.openFilterName}
          facetsRequest={screen.facetsRequest}
          filters={filters}
          onChange={screen.changeFilters}
          onClose={screen.closeFilter}
        />
      )}
    </Screen>
  );
}

/** The titles of one studio or genre. It opens above Detail, so the Search tab keeps its own query. */
export default function BrowseScreen() {
  const { data: target } = parametersSchema.safeParse(useLocalSearchParams());
  return target ? <BrowseResults target={target} /> : <NotFoundScreen />;
}
