import { readFile } from 'node:fs/promises';

import { expect } from '..';
import type { Phone } from './Phone';

/** The first upload and the first read transfer the whole library. */
const SYNC_TIMEOUT_MS = 120_000;

function waitUntilSynced({ page, t }: Phone) {
  return expect(page.getByTestId('sync-status')).toHaveText(t('sync.status.synced'), {
    timeout: SYNC_TIMEOUT_MS,
  });
}

/** Resolves to the sync code. */
export async function enableSync(phone: Phone): Promise<string> {
  const { page, t } = phone;
  await phone.openSettings();
  await page.getByTestId('storage-mode-cloud').tap();
  await phone.tapButton(t('sync.setup.start'));
  const code = await page.getByTestId('sync-code').innerText();
  await phone.closeSheet();
  await waitUntilSynced(phone);
  await phone.goBack();
  return code;
}

export async function joinWithCode(phone: Phone, code: string) {
  const { page, t } = phone;
  await phone.openSettings();
  await page.getByTestId('storage-mode-cloud').tap();
  await phone.tapButton(t('sync.setup.join'));
  await page.getByTestId('sync-code-input').fill(code);
  await phone.tapButton(t('sync.join.action'));
  await waitUntilSynced(phone);
  await phone.waitForClosedSheets();
  await phone.goBack();
}

async function chooseFile(phone: Phone, format: 'json' | 'mal', buffer: Buffer) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapRow(phone.t(`backup.import.${format}`)),
  ]);
  const extension = format === 'mal' ? 'xml' : 'json';
  await chooser.setFiles({ name: `list.${extension}`, mimeType: `application/${extension}`, buffer });
}

export async function importIntoEmptyApp(phone: Phone, format: 'json' | 'mal', file: Buffer) {
  await phone.tapRow(phone.t('library.firstRun.import'));
  await expect(phone.page.getByTestId('import-sources')).toBeVisible();
  await chooseFile(phone, format, file);
  await phone.page.getByTestId('import-confirm').tap();
  await phone.waitForClosedSheets();
}

/** Expects the merge to add `addedCount` titles, and to update and remove none. */
export async function mergeFile(phone: Phone, format: 'json' | 'mal', file: Buffer, addedCount = 0) {
  const { page, t } = phone;
  await phone.openSettings();
  await chooseFile(phone, format, file);
  await phone.tapButton(t('backup.preview.merge.action'));
  await expect(
    page.getByTestId('import-result').getByTestId(/^import-(added|updated|removed)-count$/),
  ).toHaveText([String(addedCount), '0', '0']);
  await phone.tapButton(t('backup.result.openLibrary'));
  await phone.waitForClosedSheets();
}

export async function exportLibrary(phone: Phone, format: 'json' | 'mal'): Promise<Buffer> {
  const { page, t } = phone;
  await phone.openSettings();
  const download = page.waitForEvent('download');
  await phone.tapRow(t(`backup.export.${format}`));
  if (format === 'mal') await phone.tapButton(t('backup.export.confirm'));
  const file = await readFile(await (await download).path());
  await phone.waitForClosedSheets();
  await phone.goBack();
  return file;
}
