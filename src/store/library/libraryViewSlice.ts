import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { LIBRARY_STATUSES, type LibraryStatus } from '@mitacho/core/library/libraryEntry';
import { type SortOrder, sortOrderSchema } from '@mitacho/core/library/sortOrder';

export const libraryViewStateSchema = z.object({
  activeStatus: z.enum(LIBRARY_STATUSES),
  layout: z.enum(['list', 'grid']),
  sortOrders: z.object({
    want: sortOrderSchema,
    watching: sortOrderSchema,
    completed: sortOrderSchema,
    favourite: sortOrderSchema,
  }),
});

type LibraryViewState = z.infer<typeof libraryViewStateSchema>;
export type LibraryLayout = LibraryViewState['layout'];

const DEFAULT_SORT_ORDER: SortOrder = { key: 'updated', direction: 'desc' };

const initialState: LibraryViewState = {
  activeStatus: 'want',
  layout: 'list',
  sortOrders: {
    want: DEFAULT_SORT_ORDER,
    watching: DEFAULT_SORT_ORDER,
    completed: DEFAULT_SORT_ORDER,
    favourite: DEFAULT_SORT_ORDER,
  },
};

const libraryViewSlice = createSlice({
  name: 'libraryView',
  initialState,
  reducers: {
    segmentSelected(state, { payload }: PayloadAction<LibraryStatus>) {
      state.activeStatus = payload;
    },
    layoutSelected(state, { payload }: PayloadAction<LibraryLayout>) {
      state.layout = payload;
    },
    sortOrderSelected(state, { payload }: PayloadAction<{ status: LibraryStatus; sortOrder: SortOrder }>) {
      state.sortOrders[payload.status] = payload.sortOrder;
    },
  },
});

export const { segmentSelected, layoutSelected, sortOrderSelected } = libraryViewSlice.actions;
export const libraryViewReducer = libraryViewSlice.reducer;
