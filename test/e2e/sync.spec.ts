import type { Page } from '@playwright/test';

import { DAY_MS } from '@mitacho/core/duration';
import { SYNC_FUNCTION_NAMES } from '@mitacho/core/sync/syncProtocol';

import { expect, expectAccessible, getButton, saveScreenshots, selectTab, stack, test } from './support';
import { interceptListenerStreams } from './support/interceptListenerStreams';
import { chooseLibraryAction } from './support/locators';
import { findRequestViolations, recordRequests } from './support/requestAllowList';
import { readStoredEntries, readStoredKeys, seedLibrary } from './support/seedLibrary';
import {
  expectAfterSync,
  expectStatus,
  joinLibrary,
  startSyncing,
  STREAM_TIMEOUT_MS,
} from './support/syncActions';
import { PROJECT_ID } from '../../dev/stack/addresses';
import { buildAnime, buildEntry } from '../fakes/builders';

const LIBRARY = {
  entries: [buildEntry(1, { status: 'watching' })],
  metadata: [buildAnime(1)],
  preferences: { libraryView: { activeStatus: 'watching' as const } },
};
const SYNC_FUNCTION_PATTERN = new RegExp(`/(${SYNC_FUNCTION_NAMES.join('|')})$`);

// Closing a Firestore stream cancels its request, which Chromium logs.
test.beforeEach(({ consoleErrors }) => consoleErrors.allowFailedRequests());

async function linkPhones(phoneA: Page, phoneB: Page) {
  await seedLibrary(phoneA, LIBRARY);
  await joinLibrary(phoneB, await startSyncing(phoneA));
  await expectStatus(phoneB, 'Synced');
}

/** Starts and ends in Settings. */
async function completeTitle(page: Page) {
  await getButton(page, /^Back$/).tap();
  await getButton(page, 'Edit テスト作品 1').tap();
  await page.getByRole('radio', { name: 'Completed' }).tap();
  await getButton(page, 'Settings').tap();
}

test('Acceptance 12: Cloud sync', async ({ page: phoneA, openIsolatedPage }) => {
  const phoneB = await openIsolatedPage();
  await linkPhones(phoneA, phoneB);
  await phoneB.goto('/');
  await expect(phoneB.getByTestId('library-segment-watching')).toContainText('1');
  await selectTab(phoneB, 'library-segment-completed');
  await completeTitle(phoneA);
  await expectAfterSync(phoneB.getByTestId('library-entry-count')).toHaveText(/^1\b/);
  // This phone has no seeded metadata, so its total is the sample catalogue's.
  await expect(phoneB.getByTestId('library-row-1')).toContainText('26 / 26');
});

test('progress that an outdated phone replaced is restored from Recent changes', async ({
  page: phoneA,
  openIsolatedPage,
}) => {
  const phoneB = await openIsolatedPage();
  await linkPhones(phoneA, phoneB);
  const getRow = (page: Page) => page.getByTestId('library-row-1');
  for (const phone of [phoneA, phoneB]) await getButton(phone, /^Back$/).tap();
  await selectTab(phoneB, 'library-segment-watching');
  await phoneB.context().setOffline(true);
  for (const phone of [phoneA, phoneA, phoneA, phoneB]) await getRow(phone).getByText('+1').tap();
  await expect(getRow(phoneA)).toContainText('3 /');
  await phoneB.context().setOffline(false);
  await expectAfterSync(getRow(phoneA)).toContainText('1 /');

  await chooseLibraryAction(phoneA, 'Recent changes');
  await saveScreenshots(phoneA, 'replaced-progress');
  await getButton(phoneA, 'Undo: Another device replaced your progress (episode 3)').tap();
  await expectAfterSync(getRow(phoneB)).toContainText('3 /');
});

test('a stalled listener reconnects and receives the edit that it missed', async ({
  page: phoneA,
  openIsolatedPage,
}) => {
  const phoneB = await openIsolatedPage();
  const stallOpenStreams = await interceptListenerStreams(phoneB);
  await phoneB.clock.install();
  await linkPhones(phoneA, phoneB);
  await getButton(phoneB, /^Back$/).tap();
  await stallOpenStreams();
  await completeTitle(phoneA);
  await expectStatus(phoneA, 'Synced');
  await expect(phoneB.getByTestId('library-segment-completed')).toContainText('0');

  await phoneB.clock.fastForward(STREAM_TIMEOUT_MS);
  await expect(phoneB.getByTestId('library-segment-completed')).toContainText('1');
  await expect(phoneB.getByTestId('library-sync-banner')).toBeHidden();
});

test('edits made offline and in local mode are sent later', async ({
  page: phoneA,
  context,
  openIsolatedPage,
}) => {
  const phoneB = await openIsolatedPage();
  await linkPhones(phoneA, phoneB);
  await context.setOffline(true);
  await completeTitle(phoneA);
  await expectStatus(phoneA, 'Pending 1');
  await saveScreenshots(phoneA, 'sync-pending');
  await phoneA.getByTestId('storage-mode-local').tap();
  await expect(phoneA.getByTestId('sync-status')).toBeHidden();
  await expectAccessible(phoneA);

  await context.setOffline(false);
  const getRequests = recordRequests(context);
  await phoneA.reload();
  await expectAccessible(phoneA);
  expect(findRequestViolations(await getRequests())).toEqual([]);
  await phoneA.getByTestId('storage-mode-cloud').tap();
  await expect(phoneA.getByRole('dialog')).toContainText('1 title will be changed• テスト作品 1');
  await expectAccessible(phoneA);
  await saveScreenshots(phoneA, 'sync-resume');
  await getButton(phoneA, 'Send and sync').tap();
  await expectStatus(phoneA, 'Synced');
  await getButton(phoneB, /^Back$/).tap();
  await expectAfterSync(phoneB.getByTestId('library-segment-completed')).toContainText('1');
});

test('joining shows both versions, and keeps the further progress and both scores', async ({
  page: phoneA,
  openIsolatedPage,
}) => {
  const phoneB = await openIsolatedPage();
  const metadata = [buildAnime(1), buildAnime(2), buildAnime(3)];
  const status = 'watching';
  await seedLibrary(phoneA, {
    ...LIBRARY,
    metadata,
    entries: [
      buildEntry(1, { status, watchedEpisodes: 9 }),
      buildEntry(2, {
        status,
        watchedEpisodes: 2,
        userScore: 7,
        tags: ['泣ける'],
        note: '第2話の演出が素晴らしい。'.repeat(9),
      }),
      buildEntry(3, { status, watchedEpisodes: 5 }),
    ],
  });
  await seedLibrary(phoneB, {
    metadata,
    entries: [
      buildEntry(1, { status, watchedEpisodes: 3, userScore: 9 }),
      buildEntry(2, { status, watchedEpisodes: 8 }),
      buildEntry(3, { status, watchedEpisodes: 1 }),
    ],
  });
  await joinLibrary(phoneB, await startSyncing(phoneA));
  const sheet = phoneB.getByTestId('sync-conflict-sheet');
  await expectAfterSync(sheet).toContainText('3 titles differ');
  await expect(sheet.getByRole('radio', { checked: true })).toContainText([
    'Further progress',
    '9 / 12',
    '8 / 12',
    '5 / 12',
  ]);
  await expectAccessible(phoneB);
  await saveScreenshots(phoneB, 'sync-conflict');
  await sheet.getByRole('radio', { name: '1 / 12' }).tap();
  await getButton(phoneB, 'Merge libraries').tap();
  await expectAfterSync
    .poll(async () => Object.values(await readStoredEntries(phoneA)))
    .toMatchObject([
      { watchedEpisodes: 9, userScore: 9 },
      { watchedEpisodes: 8, userScore: 7, tags: ['泣ける'] },
      { watchedEpisodes: 1 },
    ]);
});

test('a lost cloud library is reported in Library, and can be uploaded again', async ({ page, request }) => {
  await seedLibrary(page, LIBRARY);
  const signUpResponse = page.waitForResponse(/accounts:signUp/);
  await startSyncing(page);
  const { localId: uid } = (await (await signUpResponse).json()) as { localId: string };
  const documentUrl = `http://${stack.firestoreHost}/v1/projects/${PROJECT_ID}/databases/(default)/documents/libraries/${uid}/entries/${buildEntry(1).id}`;
  const emulatorAdmin = { headers: { Authorization: 'Bearer owner' } };
  await expect(await request.delete(documentUrl, emulatorAdmin)).toBeOK();

  await page.clock.setSystemTime(Date.now() + 28 * DAY_MS);
  await page.goto('/');
  await expectAfterSync(page.getByTestId('library-sync-banner')).toContainText(
    'Titles are missing from the cloud',
  );
  await expect(page.getByTestId('library-row-1')).toBeVisible();
  await saveScreenshots(page, 'sync-banner');
  await getButton(page, 'Review').tap();
  await expectStatus(page, 'Titles are missing from the cloud');
  await saveScreenshots(page, 'sync-missing');
  await getButton(page, 'Upload from this phone').tap();
  await expectStatus(page, 'Synced');
  await expect(await request.get(documentUrl, emulatorAdmin)).toBeOK();
});

test('replacing the code signs the other phone out', async ({ page: phoneA, openIsolatedPage }) => {
  const phoneB = await openIsolatedPage();
  await seedLibrary(phoneA, LIBRARY);
  const code = await startSyncing(phoneA);
  await joinLibrary(phoneB, code);
  await expectStatus(phoneB, 'Synced');

  await phoneA.getByTestId('sync-code-row').tap();
  await expectAccessible(phoneA);
  await saveScreenshots(phoneA, 'sync-code');
  await getButton(phoneA, 'Replace code').tap();
  await getButton(phoneA.getByRole('dialog', { name: 'Replace the sync code?' }), 'Replace code').tap();
  await expect(phoneA.getByTestId('sync-code')).not.toHaveText(code);
  await phoneB.reload();
  await expectStatus(phoneB, 'Cloud unavailable — stored locally');
  await saveScreenshots(phoneB, 'sync-signed-out');
  await getButton(phoneB, 'Reconnect').tap();
  await expect(phoneB.getByText('This phone has no working sync code')).toBeVisible();
  await expectAccessible(phoneB);
  await saveScreenshots(phoneB, 'sync-setup');
  await getButton(phoneB, 'I have a sync code').tap();
  await phoneB.getByTestId('sync-code-input').fill(code);
  await getButton(phoneB, /^Join$/).tap();
  await expect(phoneB.getByText('No library has this code.')).toBeVisible();
  await expectAccessible(phoneB);
  await saveScreenshots(phoneB, 'sync-join');
  await phoneB.goto('/');
  await expect(phoneB.getByTestId('library-segment-watching')).toContainText('1');
});

test('"Erase everything" with the cloud copy removes nothing from the other phone', async ({
  page: phoneA,
  openIsolatedPage,
}) => {
  const phoneB = await openIsolatedPage();
  await linkPhones(phoneA, phoneB);
  await getButton(phoneA, 'Privacy').tap();
  await getButton(phoneA, 'Erase everything').tap();
  await phoneA.getByRole('radio', { name: 'Delete the cloud copy too' }).tap();
  await expectAccessible(phoneA);
  await getButton(phoneA, /^Erase$/).tap();
  await expect(phoneA.getByText('Everything was erased')).toBeVisible();
  expect(await readStoredKeys(phoneA)).toEqual([]);
  expect(await phoneA.evaluate(() => localStorage.length + sessionStorage.length)).toBe(0);

  await phoneB.reload();
  await expectStatus(phoneB, 'Cloud unavailable — stored locally');
  await saveScreenshots(phoneB, 'sync-deleted');
  await phoneB.getByTestId('sync-upload-row').tap();
  await getButton(phoneB, 'Start syncing').tap();
  await expect(phoneB.getByTestId('sync-code')).toBeVisible();
  await phoneB.keyboard.press('Escape');
  await expectStatus(phoneB, 'Synced');
  await getButton(phoneB, /^Back$/).tap();
  await expect(phoneB.getByTestId('library-segment-watching')).toContainText('1');
});

test('with sync on, the uid and tokens reach only Firebase and the sync functions', async ({
  page,
  context,
}) => {
  await seedLibrary(page, LIBRARY);
  const getRequests = recordRequests(context);
  const signUpResponse = page.waitForResponse(/accounts:signUp/);
  await startSyncing(page);
  const { localId: uid, idToken } = (await (await signUpResponse).json()) as {
    localId: string;
    idToken: string;
  };
  await getButton(page, /^Back$/).tap();
  await page.getByTestId('tab-search').tap();
  await page.getByTestId('search-input').fill('フリーレン');
  await page.getByTestId('search-result-52991').getByText('葬送のフリーレン').tap();
  await expect(page.getByTestId('detail-song-ED2')).toContainText('No preview');
  await getButton(page, /^Back$/).tap();
  await page.getByTestId('tab-library').tap();
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Privacy').tap();
  await getButton(page, 'Show earlier requests').tap();
  for (const purpose of ['syncSignIn', 'syncCode', 'syncRead', 'syncWrite'])
    await expect(page.getByTestId(`network-group-${purpose}`).first()).toBeAttached();

  const requests = await getRequests();
  const syncRequests = requests.filter(
    ({ url }) =>
      [stack.authHost, stack.firestoreHost].includes(new URL(url).host) || SYNC_FUNCTION_PATTERN.test(url),
  );
  const otherRequests = requests.filter((request) => !syncRequests.includes(request));
  expect(findRequestViolations(otherRequests)).toEqual([]);
  for (const secret of [uid, idToken]) {
    expect(JSON.stringify(syncRequests)).toContain(secret);
    expect(JSON.stringify(otherRequests)).not.toContain(secret);
  }
});
