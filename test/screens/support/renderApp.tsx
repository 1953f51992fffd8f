import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';
import { AppProviders } from '@/shell/components/AppProviders';
import { createStoreLoader } from '@/storage/persistence/StoreLoader';
import { entriesEdited } from '@/store/library/entriesSlice';
import { metadataReceived } from '@/store/metadata/metadataSlice';
import type { AppDispatch } from '@/store/storeTypes';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { createFakeServices } from '../../fakes/createFakeServices';

interface RenderAppOptions {
  path?: string;
  services?: Partial<Services>;
  entries?: LibraryEntry[];
  metadata?: AnimeCache[];
  /** Runs before the first render. */
  prepareStore?: (dispatch: AppDispatch) => void;
}

/** Renders the real routes on fake services. `renderRouter` turns on Jest's fake timers. */
export async function renderApp({
  path = '/',
  entries,
  metadata,
  prepareStore,
  ...options
}: RenderAppOptions = {}) {
  const services = createFakeServices(options.services);
  const storeLoader = createStoreLoader(services);
  const store = await storeLoader.waitForStore();
  if (entries) store.dispatch(entriesEdited(entries));
  if (metadata) store.dispatch(metadataReceived({ results: metadata, receivedAt: new Date().toISOString() }));
  prepareStore?.(store.dispatch);

  const view = renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders services={services} storeLoader={storeLoader}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(0);
  return { store, services, view };
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function pressText(text: string): Promise<void> {
  fireEvent.press(await screen.findByText(text));
  await advanceTime(100);
}
