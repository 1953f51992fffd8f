import { expect, test } from './support';
import {
  enableSync,
  exportLibrary,
  importIntoEmptyApp,
  joinWithCode,
  mergeFile,
} from './support/season/dataActions';
import { expectModelState, expectStoredLibrary } from './support/season/expectModelState';
import { generateImportedList } from './support/season/generateImportedList';
import { getModelEntry, listExpectedRecords, sumRecords } from './support/season/libraryModel';
import { Phone } from './support/season/Phone';
import { getPastTitle, SHOWS } from './support/season/seasonCatalogue';
import { type SeasonServer, startSeasonServer } from './support/season/startSeasonServer';
import {
  addEpisodes,
  addFromChart,
  addTags,
  catchUpShow,
  chooseTopTen,
  confirmCompletion,
  markFavourite,
  markInSchedule,
  moveToYesterday,
  removeTitle,
  runAndUndo,
  setScore,
  startRewatch,
  stopWatching,
  writeNote,
} from './support/season/viewerActions';

const { weekly, binged, held, dropped, lateNight, sequel } = SHOWS;
const REWATCHED_TITLE = getPastTitle(3);
const REMOVED_TITLE = getPastTitle(14);

let server: SeasonServer;

test.use({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 1, reducedMotion: 'reduce' });
test.beforeEach(async () => {
  server = await startSeasonServer('2026-03-29 20:00');
});
test.afterEach(() => server.close());

test('two linked phones match a model of the viewer through a season', async ({
  page,
  openIsolatedPage,
  consoleErrors,
}) => {
  test.setTimeout(600_000);
  // Going offline and closing a Firestore stream both cancel requests, which Chromium logs.
  consoleErrors.allowFailedRequests();
  const phoneA = new Phone(await openIsolatedPage({ locale: 'ja-JP' }), 'ja', server);
  const phoneB = new Phone(page, 'en', server);
  const importedList = generateImportedList();
  let runningPhones = [phoneA, phoneB];

  async function advanceClock(japanTime: string) {
    server.setTime(`2026-${japanTime}`);
    await Promise.all(runningPhones.map((phone) => phone.resumeApp()));
  }

  function runEvening(date: string, description: string, runActions: () => Promise<void>) {
    return test.step(`${date}: ${description}`, async () => {
      await advanceClock(`${date} 21:00`);
      await runActions();
      await expectModelState(runningPhones);
    });
  }

  for (const phone of runningPhones) {
    await phone.routeRequests();
    await phone.launchApp();
  }

  await runEvening('03-29', 'A imports a list, and B joins with its own titles', async () => {
    await importIntoEmptyApp(phoneA, 'mal', importedList.file);
    phoneA.model = structuredClone(importedList.model);
    await addFromChart(phoneA, 'next', [binged, weekly, held]);
    await addFromChart(phoneB, 'next', [weekly, dropped, lateNight]);
    await joinWithCode(phoneB, await enableSync(phoneA));
    phoneA.model = phoneB.model = new Map([...phoneA.model, ...phoneB.model]);
    await phoneB.tapButton('English', page.getByTestId('title-language-offer'));
  });

  await runEvening('04-05', 'the premieres are marked in Schedule', async () => {
    await markInSchedule(phoneA, [weekly, binged, held]);
    await markInSchedule(phoneB, [dropped, lateNight]);
  });

  await advanceClock('04-12 02:05');
  await addEpisodes(phoneA, [lateNight]);
  await runEvening('04-12', 'a late-night episode, a note and tags', async () => {
    await moveToYesterday(phoneA, lateNight, '2026-04-11');
    await addEpisodes(phoneB, [weekly, held, dropped]);
    await writeNote(phoneA, weekly, '第2話の灯台の場面がよかった。');
    await addTags(phoneA, weekly, ['泣ける', '音楽']);
  });

  await runEvening('04-19', 'a show is dropped, and a removal is undone', async () => {
    await addEpisodes(phoneA, [weekly, held, dropped, lateNight]);
    await stopWatching(phoneA, dropped, 'dropped');
    await expectStoredLibrary(phoneB);
    await runAndUndo(phoneB, weekly, async () => {
      await removeTitle(phoneB, weekly);
    });
  });

  await runEvening('04-26', 'catching up', async () => {
    await catchUpShow(phoneB, binged);
    await runAndUndo(phoneA, held, () => catchUpShow(phoneA, held));
    await addEpisodes(phoneA, [weekly, lateNight]);
  });

  await page.context().setOffline(true);
  phoneB.model = structuredClone(phoneA.model);
  await advanceClock('04-30 21:00');
  await addEpisodes(phoneB, [weekly]);
  await setScore(phoneB, weekly, 7);
  await writeNote(phoneB, weekly, 'Watched episode 5 on the train.');
  await runEvening('05-03', 'B is offline, and both phones edit one title', async () => {
    await setScore(phoneA, weekly, 8);
    await writeNote(phoneA, weekly, '主題歌のCDを買う。');
    await addEpisodes(phoneA, [lateNight]);
    await addTags(phoneB, lateNight, ['cozy']);
  });

  await runEvening('05-10', 'B reconnects, and a show is put on hold', async () => {
    // The later score wins, both notes are kept, and edits of different fields are combined.
    Object.assign(getModelEntry(phoneA.model, weekly), {
      viewings: getModelEntry(phoneB.model, weekly).viewings,
      note: 'Watched episode 5 on the train.\n\n---\n\n主題歌のCDを買う。',
    });
    getModelEntry(phoneA.model, lateNight).tags = ['cozy'];
    phoneB.model = phoneA.model;
    await page.context().setOffline(false);
    await Promise.all(runningPhones.map(expectStoredLibrary));
    await addEpisodes(phoneB, [weekly, lateNight]);
    await stopWatching(phoneB, held, 'on-hold');
  });

  await page.goto('about:blank');
  runningPhones = [phoneA];
  await runEvening('05-17', 'B is closed, and A removes a title', async () => {
    await addEpisodes(phoneA, [weekly, lateNight]);
    await removeTitle(phoneA, REMOVED_TITLE);
  });

  await runEvening('05-24', 'an episode total is announced, and a rewatch starts', async () => {
    await startRewatch(phoneA, REWATCHED_TITLE);
    await addEpisodes(phoneA, [weekly, REWATCHED_TITLE, REWATCHED_TITLE]);
  });

  await runEvening('05-31', 'A relaunches, and nothing is watched', () => phoneA.launchApp());

  await runEvening('06-07', 'several episodes are marked at once', async () => {
    await markInSchedule(phoneA, [weekly, lateNight]);
  });

  await runEvening('06-14', 'B opens after five weeks, and finishes the rewatch', async () => {
    await phoneB.launchApp();
    runningPhones = [phoneA, phoneB];
    await expectStoredLibrary(phoneB);
    await addEpisodes(phoneB, [weekly, lateNight, REWATCHED_TITLE, REWATCHED_TITLE]);
  });

  await runEvening('06-21', 'a finale with a sequel, and the held show resumes', async () => {
    await addEpisodes(phoneA, [weekly]);
    await confirmCompletion(phoneA, weekly, 10, sequel);
    await addEpisodes(phoneB, [held]);
  });

  await runEvening('06-28', 'the last finale, and the Top 10', async () => {
    await markInSchedule(phoneB, [lateNight]);
    await confirmCompletion(phoneB, lateNight, 8);
    await markFavourite(phoneB, weekly);
    await expectStoredLibrary(phoneA);
    await chooseTopTen(phoneA, [weekly, REWATCHED_TITLE, lateNight]);
  });

  await runEvening('07-05', 'the next season starts, and a spring show is finished in it', async () => {
    await markInSchedule(phoneB, [sequel]);
    await catchUpShow(phoneA, binged);
    await confirmCompletion(phoneA, binged, 7);
  });

  await test.step('both phones offer the recap of the season that ended', async () => {
    const { episodes, days } = sumRecords(
      listExpectedRecords(phoneA.model).filter(({ date }) => date >= '2026-04-01' && date < '2026-07-01'),
    );
    for (const phone of runningPhones) {
      const { t } = phone;
      const seasonName = t('common.yearSeason', { year: 2026, season: t('common.season.spring') });
      await phone.openTab('stats');
      await phone.tapOption(t('stats.view.activity'));
      await phone.tapButton([t('stats.recap.season'), seasonName].join(t('stats.value.separator')));
      const recap = phone.page.getByRole('dialog');
      await expect(recap.getByText(String(episodes), { exact: true }).first()).toBeVisible();
      await expect(recap).toContainText(t('stats.recap.activeDays', { count: days }));
      await phone.closeSheet();
      await phone.tapOption(t('stats.view.overview'));
    }
  });

  await runEvening('07-06', 'the exports and the original list are imported again', async () => {
    const backup = await exportLibrary(phoneB, 'json');
    await mergeFile(phoneA, 'json', backup);
    await mergeFile(phoneB, 'mal', await exportLibrary(phoneA, 'mal'));

    const newPhone = new Phone(await openIsolatedPage({ locale: 'ja-JP' }), 'ja', server);
    await newPhone.routeRequests();
    await newPhone.launchApp();
    await importIntoEmptyApp(newPhone, 'json', backup);
    newPhone.model = structuredClone(phoneA.model);
    runningPhones.push(newPhone);

    // The removed title returns, because its tombstone expired after 30 days.
    await mergeFile(phoneA, 'mal', importedList.file, 1);
    phoneA.model.set(REMOVED_TITLE.animeId, getModelEntry(importedList.model, REMOVED_TITLE));
  });
});
