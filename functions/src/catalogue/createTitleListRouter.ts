import { gunzipSync, gzipSync } from 'node:zlib';

import { memoize } from 'es-toolkit';
import { type Response, Router } from 'express';
import { z } from 'zod';

import type { TitleListManifest, TitlePage } from '@mitacho/core/catalogue/titlePage';
import { calendarDateSchema } from '@mitacho/core/primitives';

import { memoizeByIndex } from './CatalogueIndex';
import { CHANGE_RETENTION_DAYS, createTitleList } from './titleList';
import { HttpError } from '../api/HttpError';
import { parseRequest } from '../api/parseRequest';
import type { BackendContext } from '../BackendContext';

const MIN_VERSION_CHECK_INTERVAL_MS = 1_000;
const MANIFEST_CACHE_CONTROL = 'public, max-age=600';
const IMMUTABLE_CACHE_CONTROL = `public, max-age=${CHANGE_RETENTION_DAYS * 86_400}, immutable`;

const wholeNumberSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,14})$/, 'Expected a whole number')
  .transform(Number);
const pageParametersSchema = z.object({ version: wholeNumberSchema, pageIndex: wholeNumberSchema });
const changesParametersSchema = z.object({ date: calendarDateSchema });

const compressPage = (page: TitlePage) => gzipSync(JSON.stringify(page), { level: 9 });

/** Compresses each file once for each version of the index. */
const getCompressedList = memoizeByIndex((index) => {
  const { manifest, getPage, getChanges } = createTitleList(index);
  return {
    manifest,
    getPage: memoize((pageIndex: number) => compressPage(getPage(pageIndex))),
    getChanges: memoize((date: string) => compressPage(getChanges(date))),
  };
});

function sendCompressedJson(response: Response, gzipBytes: Buffer): void {
  response.vary('Accept-Encoding').type('json');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipBytes);
  else response.send(gunzipSync(gzipBytes));
}

/** Serves the public title list. Every response is the same for every viewer. */
export function createTitleListRouter({
  getCatalogueIndex,
}: Pick<BackendContext, 'getCatalogueIndex'>): Router {
  /** The request's manifest can come from an instance that has loaded a newer version than this one. */
  async function loadList(isOutdated?: (manifest: TitleListManifest) => boolean) {
    const list = getCompressedList(await getCatalogueIndex());
    return isOutdated?.(list.manifest)
      ? getCompressedList(await getCatalogueIndex(MIN_VERSION_CHECK_INTERVAL_MS))
      : list;
  }

  return Router()
    .get('/catalogue/manifest', async (_request, response) => {
      const { manifest } = await loadList();
      response.set('Cache-Control', MANIFEST_CACHE_CONTROL).json(manifest);
    })
    .get('/catalogue/:version/:pageIndex', async (request, response) => {
      const { version, pageIndex } = parseRequest(pageParametersSchema, request.params);
      const { manifest, getPage } = await loadList((loaded) => version > Number(loaded.version));
      if (pageIndex >= manifest.pageCount)
        throw new HttpError('not-found', `pageIndex: Expected less than pageCount=${manifest.pageCount}`);
      if (version > Number(manifest.version)) throw new HttpError('unavailable', 'version: Not loaded yet');
      // A replaced version gets the current page, uncached, so that a download in progress can finish.
      if (version === Number(manifest.version)) response.set('Cache-Control', IMMUTABLE_CACHE_CONTROL);
      sendCompressedJson(response, getPage(pageIndex));
    })
    .get('/catalogue-changes/:date', async (request, response) => {
      const { date } = parseRequest(changesParametersSchema, request.params);
      const { manifest, getChanges } = await loadList((loaded) => date > loaded.date);
      if (date > manifest.date) throw new HttpError('unavailable', 'date: Not published yet');
      if (date <= manifest.changesSince)
        throw new HttpError('not-found', `date: Expected a date after changesSince=${manifest.changesSince}`);
      sendCompressedJson(response.set('Cache-Control', IMMUTABLE_CACHE_CONTROL), getChanges(date));
    });
}
