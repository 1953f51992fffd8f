import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, getButton, saveScreenshots, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { stack } from './support/stack';
import { getStackDirectory } from '../../dev/stack/paths';
import { createWebExportApp } from '../../dev/stack/serveWebExport';
import { addServiceWorker } from '../../web/addServiceWorker';
import { buildEntry } from '../fakes/builders';
import { startHttpServer } from '../fakes/startHttpServer';

test.use({ serviceWorkers: 'allow' });

const entries = [buildEntry(52991, { status: 'watching', watchedEpisodes: 3 })];

async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

test('after one visit, the app starts offline on every screen and keeps an edit', async ({
  page,
  context,
  consoleErrors,
}) => {
  consoleErrors.allowFailedRequests();
  await seedLibrary(page, { entries });
  await page.goto('/');
  await expect(page.getByText('葬送のフリーレン')).toBeVisible();
  await waitForServiceWorker(page);
  await context.setOffline(true);

  expect((await page.reload())?.fromServiceWorker()).toBe(true);
  const row = page.getByTestId('library-row-52991');
  await getButton(page, '+1 episode of 葬送のフリーレン').tap();
  await expect(row).toContainText(/4 ?\//);
  await page.goto('/search');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  for (const [path, name] of Object.entries({
    '/schedule': 'Schedule',
    '/stats': 'Stats',
    '/history': 'History',
    '/settings': 'Settings',
    '/settings/privacy': 'Privacy',
  })) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await page.goto('/anime/52991');
  await expect(page.getByRole('heading', { name: '葬送のフリーレン' }).first()).toBeVisible();
  await page.goto('/');
  await expect(row).toContainText(/4 ?\//);
});

test('the browser can install the app', async ({ page, context }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  // Every test context is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('an update installs only whole, leaves open tabs alone, and applies once they are closed', async ({
  page,
  context,
  consoleErrors,
}, testInfo) => {
  // This copy is served on a port of its own, from which the dev entry derives no running backend.
  consoleErrors.allowFailedRequests();
  const outputDirectory = testInfo.outputPath('web');
  await cp(join(getStackDirectory(stack.portOffset), 'web'), outputDirectory, { recursive: true });
  const server = await startHttpServer(createWebExportApp(outputDirectory));
  const appUrl = `http://localhost:${new URL(server.url).port}`;
  await context.route(
    (url) => url.origin !== appUrl,
    (route) => route.abort(),
  );
  await page.goto(`${appUrl}/search`);
  await waitForServiceWorker(page);
  await page.getByTestId('search-input').fill('typed text');

  const pagePath = join(outputDirectory, 'index.html');
  const previousHtml = await readFile(pagePath, 'utf8');
  const nextHtml = previousHtml.replace('<body>', '<body data-release="next">');
  await writeFile(pagePath, nextHtml);
  await addServiceWorker(outputDirectory);

  // The host serves the new worker while it still serves the previous page.
  await writeFile(pagePath, previousHtml);
  const workerState = await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing;
    await new Promise((resolve) => worker?.addEventListener('statechange', resolve));
    return worker?.state;
  });
  expect(workerState).toBe('redundant');

  await writeFile(pagePath, nextHtml);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(page.getByTestId('search-input')).toHaveValue('typed text');
  await expect(page.locator('body')).not.toHaveAttribute('data-release');

  await page.close();
  await expect(async () => {
    const nextPage = await context.newPage();
    await nextPage.goto(appUrl);
    const release = await nextPage.locator('body').getAttribute('data-release');
    await nextPage.close();
    expect(release).toBe('next');
  }).toPass();
  await server.close();
});

test('"Erase everything" removes the service worker and its caches', async ({ page }) => {
  await page.goto('/settings/privacy');
  await waitForServiceWorker(page);
  await getButton(page, 'Erase everything').tap();
  await getButton(page, /^Erase$/).tap();
  await expect(page.getByText('Everything was erased')).toBeVisible();
  expect(await page.evaluate(() => caches.keys())).toEqual([]);
  expect(await page.evaluate(async () => (await navigator.serviceWorker.getRegistrations()).length)).toBe(0);
});

for (const isPersisted of [false, true])
  test(`Settings ${isPersisted ? 'has no warning after' : 'warns without'} a grant of persistent storage`, async ({
    page,
  }) => {
    await page.addInitScript((result) => {
      navigator.storage.persist = () => Promise.resolve(result);
    }, isPersisted);
    await seedLibrary(page, { entries });
    await page.goto('/settings');
    await expect(getButton(page, 'Export for MyAnimeList')).toBeVisible();
    await expect(page.getByTestId('eviction-banner')).toBeVisible({ visible: !isPersisted });
    await saveScreenshots(page, `settings-persisted-${isPersisted}`);
  });
