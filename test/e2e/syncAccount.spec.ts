import { readFile } from 'node:fs/promises';
import { unescape } from 'node:querystring';

import { expect, expectAccessible, getButton, saveScreenshots, stack, test } from './support';
import { recordRequests } from './support/requestAllowList';
import { seedLibrary } from './support/seedLibrary';
import { expectStatus, joinLibrary, startSyncing } from './support/syncActions';
import { PROJECT_ID } from '../../dev/stack/addresses';
import { buildAnime, buildEntry } from '../fakes/builders';

const PRIVATE_TEXTS = ['PrivateNote', 'PrivateTag', '2019-03-04', '2019-03-05'] as const;
const [note, tag, startedOn, watchDate] = PRIVATE_TEXTS;
const LIBRARY = {
  entries: [
    buildEntry(1, {
      status: 'watching',
      watchedEpisodes: 2,
      note,
      tags: [tag],
      startedOn,
      watchLog: [[watchDate, 1, 2]],
    }),
  ],
  metadata: [buildAnime(1)],
  preferences: { libraryView: { activeStatus: 'watching' as const } },
};

// Closing a Firestore stream cancels its request, which Chromium logs.
test.beforeEach(({ consoleErrors }) => consoleErrors.allowFailedRequests());

async function readServerData(path: string): Promise<string> {
  const url = `http://${stack.firestoreHost}/v1/projects/${PROJECT_ID}/databases/(default)/documents/${path}`;
  return (await fetch(url, { headers: { Authorization: 'Bearer owner' } })).text();
}

/** Appends the decoded form of each base64 run, so that encoding cannot pass for encryption. */
function appendDecodedText(text: string): string {
  const runs = text.match(/[A-Za-z0-9+/]{16,}/g) ?? [];
  return [text, ...runs.map((run) => Buffer.from(run, 'base64').toString())].join('\n');
}

test('no request or document holds a note, a tag, a watch date or a sync code', async ({
  page: phoneA,
  openIsolatedPage,
}) => {
  const phoneB = await openIsolatedPage();
  await seedLibrary(phoneA, LIBRARY);
  const recorders = [phoneA, phoneB].map((phone) => recordRequests(phone.context()));
  const signUpResponse = phoneA.waitForResponse(/accounts:signUp/);
  const oldCode = await startSyncing(phoneA);
  const { localId: uid } = (await (await signUpResponse).json()) as { localId: string };
  await phoneA.getByTestId('sync-code-row').tap();
  await getButton(phoneA, 'Replace code').tap();
  await getButton(phoneA.getByRole('dialog', { name: 'Replace the sync code?' }), 'Replace code').tap();
  await expect(phoneA.getByTestId('sync-code')).not.toHaveText(oldCode);
  const newCode = await phoneA.getByTestId('sync-code').innerText();
  await joinLibrary(phoneB, newCode);
  await expectStatus(phoneB, 'Synced');

  const download = phoneB.waitForEvent('download');
  await getButton(phoneB, 'Export JSON').tap();
  const backupText = await readFile(await (await download).path(), 'utf8');
  for (const text of PRIVATE_TEXTS) expect(backupText).toContain(text);

  const requests = (await Promise.all(recorders.map((getRequests) => getRequests()))).flat();
  const documents = await Promise.all([`libraries/${uid}`, `libraries/${uid}/entries`].map(readServerData));
  const codes = [oldCode, newCode].flatMap((code) => [code, code.replaceAll('-', '')]);
  for (const text of [unescape(JSON.stringify(requests)), documents.join()].map(appendDecodedText)) {
    expect(['encryptedFields', 'wrappedKey'].filter((name) => !text.includes(name))).toEqual([]);
    expect([...PRIVATE_TEXTS, ...codes].filter((secret) => text.includes(secret))).toEqual([]);
  }
});

test('Erase and Unlink show the code and count the unsent titles', async ({ page }) => {
  await seedLibrary(page, LIBRARY);
  const code = await startSyncing(page);
  await page.getByTestId('storage-mode-local').tap();
  await getButton(page, /^Back$/).tap();
  await page.getByTestId('library-row-1').getByText('+1').tap();
  await getButton(page, 'Settings').tap();
  async function expectWarnings(screenshotName: string) {
    await expect(page.getByText('1 title has unsent changes')).toBeVisible();
    await expect(page.getByTestId('sync-code')).toHaveText(code);
    await expectAccessible(page);
    await saveScreenshots(page, screenshotName);
  }

  await getButton(page, 'Privacy').tap();
  await getButton(page, 'Erase everything').tap();
  await expectWarnings('sync-erase');
  await getButton(page, 'Cancel').tap();
  await getButton(page, /^Back$/).tap();
  await page.getByTestId('sync-unlink-row').tap();
  await expectWarnings('sync-unlink');
  await getButton(page, /^Unlink$/).tap();
  await expect(page.getByTestId('sync-unlink-row')).toBeHidden();
  await getButton(page, /^Back$/).tap();
  await expect(page.getByTestId('library-row-1')).toContainText('3 /');
});

test('closing the sheet cancels Start syncing', async ({ page }) => {
  await page.goto('/settings');
  await page.route('**/createSyncCode', async (route) => {
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Start syncing')).toBeHidden();
    await route.continue();
  });
  await page.getByTestId('storage-mode-cloud').tap();
  const deletionResponse = page.waitForResponse('**/deleteCloudData');
  await getButton(page, 'Start syncing').tap();
  expect((await deletionResponse).ok()).toBe(true);
  await expect(page.getByTestId('storage-mode-local')).toBeChecked();
  await expect(page.getByTestId('sync-code')).toBeHidden();
});
