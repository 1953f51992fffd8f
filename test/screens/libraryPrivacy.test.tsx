import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Image, type ImageSource } from 'expo-image';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { createAnimeApi } from '@/services/animeApi';
import { loadCover } from '@/services/coverRequests';
import { createCoverStore } from '@/services/covers';
import { createNetworkLog } from '@/services/networkLog';
import { CONSTANT_HEADERS } from '@/services/requestPolicy';
import { libraryOnlyToggled } from '@/store/schedule/scheduleFilterSlice';
import { flushStorage } from '@/store/storage/storageThunks';
import type { AppDispatch } from '@/store/storeTypes';
import { DAY_MS, MINUTE_MS } from '@mitacho/core/duration';
import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { createRecordingServer } from './support/createRecordingServer';
import { advanceTime, renderApp } from './support/renderApp';
import { buildEntry } from '../fakes/builders';
import { createMemoryCoverFiles } from '../fakes/createMemoryCoverFiles';
import { createMemoryStorage } from '../fakes/createMemoryStorage';

const HOST = 'https://functions.test';
const START_MS = Date.parse('2027-01-08T03:00:00Z');
const DAY_COUNT = 40;
/** Slightly over a day, so that the schedule has expired at each launch. */
const VISIT_INTERVAL_MS = DAY_MS + MINUTE_MS;
/** Longer than the delays after which the app starts its background requests. */
const IDLE_DURATION_MS = 2_000;
/** The test launches the app 82 times. */
const TEST_TIMEOUT_MS = 400_000;
const AIRING_IDS = [300, 301, 420];

const requestLines: string[] = [];

/** Emptied at each launch, so only the app's own storage can prevent a request on a later day. */
const cachedImageUrls = new Set<string>();

function requestImage(url: string) {
  if (url.startsWith(HOST) && !cachedImageUrls.has(url)) requestLines.push(`image ${url}`);
  cachedImageUrls.add(url);
}

function RecordingImage({ uri = '' }: ImageSource) {
  useEffect(() => requestImage(uri), [uri]);
  return null;
}

function installApp(entries: LibraryEntry[], prepareStore?: (dispatch: AppDispatch) => void) {
  const storage = createMemoryStorage();
  const coverFiles = createMemoryCoverFiles();

  /** Launches the app from its storage, and resolves with every request of the visit in order. */
  return async function visitScreens(dayIndex: number) {
    cachedImageUrls.clear();
    const networkLog = createNetworkLog();
    const animeApi = createAnimeApi({
      apiUrl: `${HOST}/serveApi`,
      coverUrl: `${HOST}/serveCoverImage`,
      headers: CONSTANT_HEADERS,
      networkLog,
    });
    const covers = createCoverStore(coverFiles, (animeId, size) =>
      loadCover(networkLog, animeApi.getCoverUrl(animeId, size), animeApi.getCoverUrl(animeId, 'large')),
    );
    jest.useFakeTimers({ now: START_MS + dayIndex * VISIT_INTERVAL_MS });
    const { store, view } = await renderApp({
      services: { animeApi, covers, networkLog, storage },
      ...(dayIndex === 0 && { entries, prepareStore }),
    });
    await advanceTime(IDLE_DURATION_MS);
    fireEvent.press(screen.getByTestId('library-segment-completed'));
    await advanceTime(IDLE_DURATION_MS);
    for (const [path, testID] of [
      ['/stats', 'stats-all-time-count'],
      ['/schedule', 'schedule-slot'],
      ['/history', /^history-record-/],
    ] as const) {
      act(() => router.navigate(path));
      await screen.findAllByTestId(testID, {}, { timeout: IDLE_DURATION_MS, interval: 100 });
      await advanceTime(IDLE_DURATION_MS);
    }
    const date = new Date().toISOString().slice(0, 10);
    for (const { animeId } of entries)
      expect(store.getState().metadata.byAnimeId[animeId]?.titleJa).toContain(date);
    await act(() => store.dispatch(flushStorage()));
    view.unmount();
    return requestLines.splice(0);
  };
}

test(
  'two installs with different libraries send the same requests in the same order on each of 40 days',
  async () => {
    axios.defaults.adapter = createRecordingServer([1, 2, 130, ...AIRING_IDS], AIRING_IDS, requestLines);
    jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(null);
    jest.spyOn(Image, 'prefetch').mockImplementation((urls) => {
      [urls].flat().forEach(requestImage);
      return Promise.resolve(true);
    });
    jest.spyOn(Image.prototype, 'render').mockImplementation(function (this: Image) {
      return <RecordingImage uri={(this.props.source as ImageSource).uri} />;
    });
    const completedAt = new Date(START_MS).toISOString();
    const visitFirstInstall = installApp([buildEntry(1, { status: 'completed', completedAt, userScore: 9 })]);
    const visitSecondInstall = installApp(
      [
        buildEntry(2, { status: 'completed', completedAt }),
        buildEntry(130, { status: 'completed', completedAt, userScore: 4 }),
        buildEntry(301, { status: 'watching', watchedEpisodes: 2 }),
        buildEntry(420, { status: 'watching' }),
      ],
      (dispatch) => dispatch(libraryOnlyToggled()),
    );

    // The first load of each cover differs, which shows that the recording detects a difference.
    expect(await visitSecondInstall(0)).not.toEqual(await visitFirstInstall(0));
    for (let dayIndex = 1; dayIndex <= DAY_COUNT; dayIndex += 1) {
      const lines = await visitFirstInstall(dayIndex);
      expect({ dayIndex, lines: await visitSecondInstall(dayIndex) }).toEqual({ dayIndex, lines });
      const countRequests = (text: string) => lines.filter((line) => line.includes(text)).length;
      expect(
        ['/catalogue/', '/catalogue-changes/', '/schedule', '/serveCoverImage/'].map(countRequests),
      ).toEqual([1, 1, 1, AIRING_IDS.length]);
    }
  },
  TEST_TIMEOUT_MS,
);
