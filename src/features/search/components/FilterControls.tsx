import { useState } from 'react';
import { Keyboard } from 'react-native';

import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import type { SearchFilterState } from '../hooks/useSearchFilters';
import type { FilterName } from '../utils/searchFilters';

interface FilterControlsProps {
  state: SearchFilterState;
  hiddenFilterName?: FilterName;
}

/** The filter chips, and the sheet that each opens. */
export function FilterControls({ state, hiddenFilterName }: FilterControlsProps) {
  const [openFilterName, setOpenFilterName] = useState<FilterName>();
  return (
    <>
      <FilterBar
        filters={state.filters}
        facets={state.facets}
        hiddenFilterName={hiddenFilterName}
        onOpen={(filterName) => {
          Keyboard.dismiss();
          setOpenFilterName(filterName);
        }}
        onClear={state.clearFilters}
      />
      {openFilterName && (
        <FilterSheet
          filterName={openFilterName}
          facetsRequest={state.facetsRequest}
          filters={state.filters}
          onChange={state.changeFilters}
          onClose={() => setOpenFilterName(undefined)}
        />
      )}
    </>
  );
}
