import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AppState, RefreshControl, ScrollView } from 'react-native';

import type { AnimeApi } from '@/services/animeApi';
import { ApiError } from '@/services/animeApi';
import { appStateReset } from '@/store/rootReducer';
import { scheduleReceived } from '@/store/schedule/scheduleCacheSlice';
import { formatTimestamp } from '@mitacho/core/primitives';

import { advanceTime, renderApp } from './support/renderApp';
import { buildAnime, buildEntry } from '../fakes/builders';
import { createFakeAnimeApi } from '../fakes/createFakeAnimeApi';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { createFakeNetworkMonitor } from '../fakes/createFakeNetworkMonitor';
import { createFakeNotifications } from '../fakes/createFakeNotifications';
import { buildSlot, parseJapanTime } from '../fakes/scheduleBuilders';

const SLOTS = [
  buildSlot('2027-01-10 01:30', { animeId: 2, episodeNumber: 1, isFirstEpisode: true }),
  buildSlot('2027-01-09 23:00', { episodeNumber: 5 }),
  buildSlot('2027-01-09 21:00', { animeId: null, title: '未登録の番組' }),
  buildSlot('2027-01-10 22:00', { episodeNumber: 5, channel: 'BS11', channelGroup: 'bs' }),
  buildSlot('2027-01-11 22:00', { animeId: 3, episodeNumber: 2 }),
];

const createResponse = () => ({
  slots: SLOTS,
  fetchedAt: formatTimestamp(Date.now()),
  airedEpisodeCounts: [{ animeId: 1, episodeCount: 4 }],
});
const getSchedule: jest.MockedFunction<AnimeApi['getSchedule']> = jest.fn();

async function renderSchedule(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    path: '/schedule',
    entries: [buildEntry(1, { status: 'watching', watchedEpisodes: 2 })],
    metadata: [buildAnime(1)],
    ...options,
    services: { animeApi: { ...createFakeAnimeApi([buildAnime(1)]), getSchedule }, ...options.services },
  });
  await advanceTime(100);
  return app;
}

async function pressControl(role: 'button' | 'radio' | 'switch' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

async function resumeAt(japanTime: string) {
  jest.setSystemTime(parseJapanTime(japanTime));
  act(() =>
    jest.spyOn(AppState, 'addEventListener').mock.calls.forEach(([, listener]) => listener('active')),
  );
  await advanceTime(100);
}

beforeEach(() => {
  jest.useFakeTimers({ now: parseJapanTime('2027-01-09 21:10') });
  jest.spyOn(AppState, 'addEventListener').mockClear();
  getSchedule.mockReset().mockImplementation(() => Promise.resolve(createResponse()));
});

test('opens on today, in time order, and opens only matched titles', async () => {
  const { view } = await renderSchedule();
  expect(screen.getByRole('tab', { name: 'Sat, Jan 9, Today, 3 titles' })).toBeSelected();
  const [unmatchedRow, libraryRow, lateRow] = screen.getAllByTestId('schedule-slot');
  expect(unmatchedRow).toHaveTextContent(/21:00TOKYO MX.*On air未登録の番組/);
  expect(libraryRow).toHaveTextContent(/Watching23:00TOKYO MX.*in 1 h 50 min番組 1Ep\. 5/);
  expect(lateRow).toHaveTextContent(/25:30.*番組 2Ep\. 1New/);

  fireEvent.press(screen.getByText('未登録の番組'));
  expect(view.getPathname()).toBe('/schedule');
  await pressControl('button', /23:00/);
  expect(view.getPathname()).toBe('/anime/1');
});

test('"Go to now" scrolls to the row that is current at the time of the tap', async () => {
  const slots = range(6, 24).map((hour) =>
    buildSlot(`2027-01-09 ${String(hour).padStart(2, '0')}:00`, { animeId: hour }),
  );
  getSchedule.mockImplementation(() => Promise.resolve({ ...createResponse(), slots }));
  jest.setSystemTime(parseJapanTime('2027-01-09 06:10'));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  // The other days mount meanwhile, and scroll to their own top.
  const getLastScrollOfToday = () =>
    scrollTo.mock.calls.findLast(
      (_call, index) => (scrollTo.mock.contexts[index] as ScrollView).props.testID === 'schedule-list-5',
    )?.[0];
  await renderSchedule();
  await pressControl('button', 'Go to now');
  expect(getLastScrollOfToday()).toMatchObject({ y: 0 });

  await resumeAt('2027-01-09 09:10');
  await pressControl('button', 'Go to now');
  await advanceTime(1_000);
  // Three rows of 120 points have ended.
  expect(getLastScrollOfToday()).toMatchObject({ y: 360 });
});

test('expands other channels and filters without another request', async () => {
  await renderSchedule();
  await pressControl('button', '1 more airing of 番組 1');
  expect(screen.getAllByTestId('schedule-airing')[1]).toHaveTextContent(/Sun 22:00.*BS11/);

  await pressControl('switch', 'My library');
  expect(screen.getAllByTestId('schedule-slot')).toHaveLength(1);
  await pressControl('button', /^Region and channels/);
  await pressControl('radio', 'Kinki');
  await pressControl('button', 'Done');
  expect(screen.getByText('Nothing airs this day')).toBeOnTheScreen();
  await pressControl('tab', 'Sun, Jan 10, 1 title');
  expect(screen.getByTestId('schedule-slot')).toHaveTextContent(/22:00BS11/);
  expect(getSchedule).toHaveBeenCalledTimes(1);
});

test('moves to the new day on resume, and refreshes a young cache when the week changes', async () => {
  jest.setSystemTime(parseJapanTime('2027-01-10 23:00'));
  await renderSchedule();
  await resumeAt('2027-01-11 04:59');
  expect(screen.getByTestId('schedule-day-6')).toBeSelected();
  expect(getSchedule).toHaveBeenCalledTimes(1);

  await resumeAt('2027-01-11 05:00');
  expect(screen.getByTestId('schedule-day-0')).toBeSelected();
  expect(screen.getByTestId('schedule-slot')).toHaveTextContent(/番組 3/);
  expect(getSchedule).toHaveBeenCalledTimes(2);
});

test('shows the last cached week with its date while offline, and refreshes on reconnection', async () => {
  const cachedResponse = createResponse();
  jest.setSystemTime(parseJapanTime('2027-02-01 12:00'));
  const networkMonitor = createFakeNetworkMonitor(false);
  getSchedule.mockRejectedValue(new ApiError('network'));
  await renderSchedule({
    services: { networkMonitor },
    prepareStore: (dispatch) => dispatch(scheduleReceived(cachedResponse)),
  });
  expect(screen.getByText(/^Week of Mon, Jan 11, updated Jan \d+, 2027/)).toBeOnTheScreen();
  expect(screen.getByText('番組 3')).toBeOnTheScreen();

  getSchedule.mockClear();
  act(() => networkMonitor.setOnline(true));
  await advanceTime(100);
  expect(getSchedule).toHaveBeenCalledTimes(1);
});

test('a failed first load offers a retry, and a failed pull to refresh keeps the rows', async () => {
  getSchedule.mockRejectedValueOnce(new ApiError('provider-failed'));
  await renderSchedule();
  expect(screen.getByText('The schedule could not be loaded')).toBeOnTheScreen();
  await pressControl('button', 'Try again');

  getSchedule.mockRejectedValueOnce(new ApiError('network'));
  fireEvent(within(screen.getByTestId('schedule-list-5')).UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(100);
  expect(screen.getByText('The schedule could not be updated')).toBeOnTheScreen();
  expect(screen.getAllByTestId('schedule-slot')).toHaveLength(3);
});

test("without an event dialog, shares one airing or the week's library shows, and reports a failure", async () => {
  const files = createFakeFiles();
  await renderSchedule({ services: { files, calendar: null } });
  await pressControl('button', 'Add to calendar: 番組 2, TOKYO MX');
  await pressControl('button', 'Add this week to calendar');
  await pressControl('button', 'Add to calendar');
  expect(files.sharedFiles.map(({ contents }) => String(contents).match(/^(DTSTART|SUMMARY):.*/gm))).toEqual([
    ['DTSTART:20270109T163000Z', 'SUMMARY:番組 2 Ep. 1'],
    ['DTSTART:20270109T140000Z', 'SUMMARY:番組 1 Ep. 5'],
  ]);

  jest.spyOn(files, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
  await pressControl('button', 'Add to calendar');
  expect(screen.getByText('Could not add to the calendar')).toBeOnTheScreen();
});

test('a Watching row shows the next episode and the unwatched count', async () => {
  await renderSchedule({ path: '/' });
  fireEvent.press(screen.getByTestId('library-segment-watching'));
  await screen.findByTestId('airing-status');
  expect(screen.getByTestId('library-row-1')).toHaveTextContent(/Next: Ep\. 5 · Sat 23:00.*2 behind/);
  await resumeAt('2027-01-09 23:30');
  expect(screen.getByTestId('library-row-1')).toHaveTextContent(/3 behind/);
  expect(screen.queryByTestId('airing-status')).toBeNull();
});

test("a phone opens the system's event dialog instead of the share sheet", async () => {
  const files = createFakeFiles();
  const openEventDialog = jest.fn(() => Promise.resolve());
  await renderSchedule({ services: { files, calendar: { openEventDialog } } });
  await pressControl('button', 'Add to calendar: 番組 2, TOKYO MX');
  await pressControl('button', 'Add this week to calendar');
  await pressControl('button', 'Add to calendar: 番組 1, TOKYO MX');
  expect(openEventDialog.mock.calls).toMatchObject([
    [{ summary: '番組 2 Ep. 1' }],
    [{ summary: '番組 1 Ep. 5' }],
  ]);
  expect(files.sharedFiles).toEqual([]);
});

test('"Try again" says when the server will next ask a failing calendar', async () => {
  const staleResponse = {
    ...createResponse(),
    fetchedAt: formatTimestamp(parseJapanTime('2027-01-07 12:00')),
  };
  getSchedule
    .mockResolvedValueOnce(staleResponse)
    .mockResolvedValueOnce({ ...staleResponse, retryAt: formatTimestamp(Date.now() + 300_000) });
  await renderSchedule();
  await pressControl('button', 'Try again');
  expect(screen.getByText(/not responding\. Try again after Jan/)).toBeOnTheScreen();
  await pressControl('button', 'Try again');
  expect(screen.queryByText(/^Week of/)).toBeNull();
});

test('offline, a row of a cache without metadata opens under its name', async () => {
  await renderSchedule({
    services: { networkMonitor: createFakeNetworkMonitor(false) },
    prepareStore: (dispatch) => dispatch(scheduleReceived(createResponse())),
  });
  await pressControl('button', /25:30/);
  expect(screen.getByRole('heading', { name: '番組 2' })).toBeOnTheScreen();
  expect(screen.queryByText('Title #2')).toBeNull();
});

test('reminders ask for permission when turned on, follow the library and the schedule, and open their title', async () => {
  const notifications = createFakeNotifications('denied');
  const { store, view } = await renderSchedule({ services: { notifications } });
  async function expectTriggers(...japanTimes: string[]) {
    await advanceTime(1_000);
    expect(notifications.pendingNotifications.map(({ triggerMs }) => triggerMs)).toEqual(
      japanTimes.map(parseJapanTime),
    );
  }

  await pressControl('button', 'Add 番組 2 to Want');
  await pressControl('button', 'Reminders: Off');
  expect(notifications.accessRequestCount).toBe(0);
  await pressControl('switch', 'Remind me before episodes');
  expect(screen.getByText('Notifications are not allowed')).toBeOnTheScreen();
  await expectTriggers();

  notifications.access = 'granted';
  await pressControl('switch', 'Remind me before episodes');
  await expectTriggers('2027-01-09 22:50', '2027-01-10 01:20');
  expect(notifications.pendingNotifications[0]?.body).toMatch(/^Ep\. 5 · in 10 min · .+ · TOKYO MX$/);
  await pressControl('radio', '30 min before');
  await pressControl('switch', '番組 2');
  await expectTriggers('2027-01-09 22:30');

  act(
    () =>
      void store.dispatch(
        scheduleReceived({
          ...createResponse(),
          slots: [buildSlot('2027-01-09 23:45', { episodeNumber: 5 })],
        }),
      ),
  );
  await expectTriggers('2027-01-09 23:15');
  expect(getSchedule).toHaveBeenCalledTimes(1);

  act(() => notifications.tapListener?.(1));
  await advanceTime(100);
  expect(view.getPathname()).toBe('/anime/1');
  act(() => void store.dispatch(appStateReset()));
  await expectTriggers();
});
