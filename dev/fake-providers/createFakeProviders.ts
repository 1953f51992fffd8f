import express, { type Express } from 'express';

import { createSyoboiRouter } from './broadcast/createSyoboiRouter';
import { createFullRecords } from './catalogue/createFullRecords';
import { createJikanRouter } from './catalogue/createJikanRouter';
import type { JikanRecord } from './catalogue/JikanRecord';
import { createAnnictRouter } from './community/createAnnictRouter';
import { createControlRouter } from './control/createControlRouter';
import { createCoverRouter } from './covers/createCoverRouter';
import { createIdTableRouter } from './createIdTableRouter';
import { createMediaWikiRouter } from './encyclopedia/createMediaWikiRouter';
import { createAudioRouter } from './music/createAudioRouter';
import { createItunesRouter } from './music/createItunesRouter';
import { loadSampleData } from './samples/loadSampleData';

export interface FakeProviderOptions {
  /** Replaces the catalogue's title records. The other sample data stays. */
  catalogueRecords?: JikanRecord[];
  /** Determines the week and season in which the sample shows air. The default is the current time. */
  nowMs?: number;
}

/** Creates one app that serves the wire protocol of each of the five providers, plus covers and audio. */
export function createFakeProviders({
  catalogueRecords,
  nowMs = Date.now(),
}: FakeProviderOptions = {}): Express {
  const sampleData = loadSampleData(nowMs);
  const { works } = sampleData;
  const recordsById = new Map(
    (catalogueRecords ?? createFullRecords(works)).map((record) => [record.mal_id, record]),
  );
  return express()
    .use(express.json(), createControlRouter())
    .use('/catalogue', createJikanRouter(recordsById, works))
    .use('/community', createAnnictRouter(works))
    .use('/broadcast', createSyoboiRouter(sampleData))
    .use('/encyclopedia', createMediaWikiRouter(works))
    .use('/music', createItunesRouter(works))
    .use('/id-table', createIdTableRouter(works))
    .use('/covers', createCoverRouter(recordsById))
    .use('/audio', createAudioRouter());
}
