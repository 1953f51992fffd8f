import { range } from 'es-toolkit';

import type { InactiveReason } from '@mitacho/core/library/libraryEntry';
import { getBroadcastTime } from '@mitacho/core/schedule/broadcastTime';

import { expect, selectTab } from '..';
import { getLatestViewing, getModelEntry, type ModelEntry } from './libraryModel';
import type { Phone } from './Phone';
import { countAiredEpisodes, type Show, type Title } from './seasonCatalogue';

// Each action operates the interface, and records its intended effect in `phone.model`.

function addModelEntry({ model }: Phone, title: Title) {
  model.set(title.animeId, { title, status: 'want', viewings: [{ episodeDates: [] }] });
}

function getProgress({ model }: Phone, title: Title): number {
  return getLatestViewing(getModelEntry(model, title)).episodeDates.length;
}

function logEpisodes(phone: Phone, title: Title, episodeCount: number) {
  const entry = getModelEntry(phone.model, title);
  const viewing = getLatestViewing(entry);
  viewing.episodeDates.push(...range(episodeCount).map(() => phone.getToday()));
  if (entry.viewings.length === 1) Object.assign(entry, { status: 'watching', inactiveReason: undefined });
  else if (viewing.episodeDates.length === title.episodesTotal) viewing.finishedOn = phone.getToday();
}

/** Finds `title` with the library search, and opens its sheet, which `edit` must close. */
async function editEntry(phone: Phone, title: Title, edit: (entry: ModelEntry) => Promise<void>) {
  const { page, t } = phone;
  const entry = getModelEntry(phone.model, title);
  await phone.openSegment(entry.status);
  await phone.tapButton(t('library.search.open'));
  await page.getByLabel(t('library.search.label')).fill(phone.getTitleName(title));
  await phone.openEntrySheet(title, entry.status);
  await edit(entry);
  await phone.waitForClosedSheets();
  await phone.tapButton(t('library.search.close'));
}

export async function addFromChart(phone: Phone, season: 'current' | 'next', shows: Show[]) {
  await phone.openTab('search');
  await phone.tapButton(phone.t(`season.${season}`));
  for (const show of shows) {
    await phone.tapButton(phone.t('season.add', { title: show.titleJa }));
    addModelEntry(phone, show);
  }
  await phone.goBack();
}

export async function addEpisodes(phone: Phone, titles: Title[]) {
  await phone.openSegment('watching');
  for (const title of titles) {
    const row = phone.getRow(title);
    await row.getByText('+1').tap();
    logEpisodes(phone, title, 1);
    const progress = getProgress(phone, title);
    if (progress < title.episodesTotal) await expect(row).toContainText(`${progress} / `);
  }
}

/** Taps "Mark" on this week's slot of each show. */
export async function markInSchedule(phone: Phone, shows: Show[]) {
  await phone.openTab('schedule');
  for (const show of shows) {
    const episodeNumber = countAiredEpisodes(show, phone.server.getNowMs());
    await selectTab(phone.page, `schedule-day-${getBroadcastTime(show.premiereMs).weekday}`);
    await phone.tapButton(
      phone.t('schedule.recordEpisode', { title: phone.getTitleName(show), episodeNumber }),
    );
    logEpisodes(phone, show, episodeNumber - getProgress(phone, show));
  }
}

export async function catchUpShow(phone: Phone, show: Show) {
  const episodeCount = countAiredEpisodes(show, phone.server.getNowMs()) - getProgress(phone, show);
  await phone.openSegment('watching');
  await phone.getRow(show).getByText(phone.t('schedule.unwatchedCount', { episodeCount })).tap();
  logEpisodes(phone, show, episodeCount);
}

/** Answers "Mark completed?", which the last episode has opened. */
export async function confirmCompletion(phone: Phone, title: Title, userScore: number, sequel?: Show) {
  const { t } = phone;
  if (sequel) {
    await phone.tapButton(t('entry.completionPrompt.findSequel'));
    await phone.tapButton(t('entry.completionPrompt.addSequel', { title: phone.getTitleName(sequel) }));
    addModelEntry(phone, sequel);
  }
  await phone.tapOption(t('entry.score.value', { score: userScore }));
  await phone.tapButton(t('entry.completionPrompt.confirm'));
  await phone.waitForClosedSheets();
  await phone.dismissToast();
  const entry = getModelEntry(phone.model, title);
  Object.assign(entry, { status: 'completed', userScore });
  entry.viewings[0].finishedOn = phone.getToday();
}

export function stopWatching(phone: Phone, title: Title, inactiveReason: InactiveReason) {
  return editEntry(phone, title, async (entry) => {
    await phone.tapOption(phone.t(`common.inactiveReason.${inactiveReason}`));
    entry.inactiveReason = inactiveReason;
  });
}

/** `title` must be completed. */
export function markFavourite(phone: Phone, title: Title) {
  return editEntry(phone, title, async (entry) => {
    await phone.tapOption(phone.t('common.status.favourite'));
    entry.status = 'favourite';
  });
}

export function setScore(phone: Phone, title: Title, score: number) {
  return editEntry(phone, title, async (entry) => {
    await phone.tapOption(phone.t('entry.score.value', { score }));
    await phone.closeSheet();
    entry.userScore = score;
  });
}

async function submitText(phone: Phone, rowLabel: string, fieldLabel: string, text: string) {
  const field = phone.page.getByRole('textbox', { name: fieldLabel, exact: true });
  await phone.tapRow(rowLabel);
  await field.fill(text);
  await phone.tapButton(phone.t('common.actions.done'));
  await expect(phone.page.getByTestId('sheet-header')).toHaveCount(1);
  await phone.closeSheet();
}

export function writeNote(phone: Phone, title: Title, note: string) {
  return editEntry(phone, title, async (entry) => {
    await submitText(phone, phone.t('entry.note.label'), phone.t('entry.note.label'), note);
    entry.note = note;
  });
}

export function addTags(phone: Phone, title: Title, tags: string[]) {
  return editEntry(phone, title, async (entry) => {
    const text = tags.join(phone.language === 'ja' ? '、' : ', ');
    await submitText(phone, phone.t('entry.tags.label'), phone.t('entry.tags.input'), text);
    entry.tags = [...(entry.tags ?? []), ...tags];
  });
}

export function startRewatch(phone: Phone, title: Title) {
  return editEntry(phone, title, async (entry) => {
    await phone.tapButton(phone.t('entry.rewatch'));
    entry.viewings.push({ episodeDates: [] });
  });
}

export function removeTitle(phone: Phone, title: Title) {
  return editEntry(phone, title, async () => {
    await phone.tapButton(phone.t('entry.remove'));
    phone.model.delete(title.animeId);
  });
}

/** Runs `editTitle`, and reverts it with the toast. */
export async function runAndUndo(phone: Phone, title: Title, editTitle: () => Promise<void>) {
  const previousEntry = structuredClone(getModelEntry(phone.model, title));
  await editTitle();
  await phone.tapButton(phone.t('common.actions.undo'), phone.page.getByTestId('undo-toast'));
  phone.model.set(title.animeId, previousEntry);
}

/** Moves today's episode of `title` to the day before, in History. */
export async function moveToYesterday(phone: Phone, title: Title, yesterday: string) {
  const { page, t } = phone;
  await phone.openLibraryMenuItem(t('history.title'));
  await page
    .getByTestId(`history-record-${phone.getToday()}-${title.animeId}`)
    .getByText(t('history.moveToYesterdayShort'))
    .tap();
  await phone.goBack();
  getLatestViewing(getModelEntry(phone.model, title)).episodeDates.splice(-1, 1, yesterday);
}

export async function chooseTopTen(phone: Phone, titles: Title[]) {
  const { page, t } = phone;
  await phone.openSegment('favourite');
  await phone.tapRow(t('library.topTen.title'));
  await phone.tapButton(t('library.topTen.choose'));
  for (const [index, title] of titles.entries()) {
    const name = phone.getTitleName(title);
    await page.getByLabel(t('library.topTen.find')).fill(name);
    await page.getByRole('checkbox').getByText(name, { exact: true }).tap();
    getModelEntry(phone.model, title).topRank = index + 1;
  }
  await phone.tapButton(t('common.actions.done'));
  await phone.waitForClosedSheets();
  await phone.goBack();
}
