import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { type AppLanguage, getI18n } from '@/i18n/getI18n';
import type { LibraryStatus } from '@mitacho/core/library/libraryEntry';

import { expect, selectTab, stack } from '..';
import type { LibraryModel } from './libraryModel';
import type { Title } from './seasonCatalogue';
import type { SeasonServer } from './startSeasonServer';
import { formatJapanDate } from '../../../../dev/fake-providers/formatJapanTime';

/** One install of the app: its lifecycle, its navigation and the library that it is expected to show. */
export class Phone {
  /** Linked phones share one model while both are online. */
  model: LibraryModel = new Map();
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: AppLanguage,
    readonly server: SeasonServer,
  ) {
    this.t = getI18n(language).t;
  }

  /** Sync uses the emulators. Their reported time is replaced, or the app would correct its clock to the real date. */
  async routeRequests(): Promise<void> {
    const { page, server } = this;
    const redirects = { [stack.apiUrl]: server.url, [stack.coverUrl]: `${server.url}/covers` };
    for (const [baseUrl, serverUrl] of Object.entries(redirects))
      await page.route(`${baseUrl}/**`, (route) =>
        route.continue({
          url: route.request().url().replace(baseUrl, serverUrl.replace('127.0.0.1', 'localhost')),
        }),
      );
    await page.route(`${stack.functionsUrl}/verifySyncSession`, async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace(/(?<="serverTimeMs":)\d+/, String(server.getNowMs()));
      await route.fulfill({ response, body });
    });
  }

  async launchApp(): Promise<void> {
    await this.page.clock.setSystemTime(this.server.getNowMs());
    await this.page.goto('/');
  }

  /** Returns to the suspended app at the server's time. */
  async resumeApp(): Promise<void> {
    await this.page.clock.setSystemTime(this.server.getNowMs());
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    // Shorter than the toast's own duration.
    await expect(this.page.getByTestId('undo-toast')).toBeHidden({ timeout: 5_000 });
  }

  getToday(): string {
    return formatJapanDate(this.server.getNowMs());
  }

  getTitleName({ titleJa, titleEn }: Title): string {
    return this.language === 'ja' ? titleJa : titleEn;
  }

  tapButton(name: string, scope: Page | Locator = this.page): Promise<void> {
    return scope.getByRole('button', { name, exact: true }).tap();
  }

  /** For a row whose name continues with a description or a value. */
  tapRow(label: string): Promise<void> {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(label, { exact: true }) })
      .last()
      .tap();
  }

  tapOption(name: string): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).tap();
  }

  /** The toast covers the controls at the bottom of the screen. */
  async dismissToast(): Promise<void> {
    const toast = this.page.getByTestId('undo-toast');
    await toast.tap({ position: { x: 30, y: 20 } });
    await expect(toast).toBeHidden();
  }

  goBack(): Promise<void> {
    return this.tapButton(this.t('common.actions.back'));
  }

  async closeSheet(): Promise<void> {
    await this.tapButton(
      this.t('common.actions.close'),
      this.page.getByTestId('sheet-header').filter({ visible: true }).first(),
    );
    await this.waitForClosedSheets();
  }

  waitForClosedSheets(): Promise<void> {
    return expect(this.page.getByTestId('sheet-header')).toHaveCount(0);
  }

  private async ensureTabSelected(testId: string): Promise<void> {
    if ((await this.page.getByTestId(testId).getAttribute('aria-selected')) !== 'true')
      await selectTab(this.page, testId);
  }

  openTab(name: 'library' | 'search' | 'schedule' | 'stats'): Promise<void> {
    return this.ensureTabSelected(`tab-${name}`);
  }

  async openSegment(status: LibraryStatus): Promise<void> {
    await this.openTab('library');
    await this.ensureTabSelected(`library-segment-${status}`);
  }

  async openLibraryMenuItem(name: string): Promise<void> {
    await this.openTab('library');
    await this.tapButton(this.t('library.menu'));
    await this.tapButton(name);
  }

  async openSettings(): Promise<void> {
    await this.openTab('library');
    await this.tapButton(this.t('settings.title'));
  }

  getRow({ animeId }: Title, segment: LibraryStatus = 'watching'): Locator {
    return this.page.getByTestId(`library-list-${segment}`).getByTestId(`library-row-${animeId}`);
  }

  async openEntrySheet(title: Title, segment: LibraryStatus): Promise<void> {
    await this.openSegment(segment);
    await this.tapButton(
      this.t('entry.edit', { title: this.getTitleName(title) }),
      this.getRow(title, segment),
    );
  }
}
