import express, { type Express } from 'express';

import { createJikanRecord } from './catalogue/createJikanRecord';
import { createJikanRouter } from './catalogue/createJikanRouter';
import type { JikanRecord } from './catalogue/JikanRecord';
import { loadSampleTitles } from './catalogue/loadSampleTitles';
import { createControlRouter } from './control/createControlRouter';
import { createCoverRouter } from './covers/createCoverRouter';

export interface FakeProviderOptions {
  /** Replaces the catalogue's title records. The other sample data stays. */
  catalogueRecords?: JikanRecord[];
}

export function createFakeProviders({ catalogueRecords }: FakeProviderOptions = {}): Express {
  const records = catalogueRecords ?? loadSampleTitles().map(createJikanRecord);
  const recordsById = new Map(records.map((record) => [record.mal_id, record]));
  return express()
    .use(express.json(), createControlRouter())
    .use('/catalogue', createJikanRouter(recordsById))
    .use('/covers', createCoverRouter(recordsById));
}
