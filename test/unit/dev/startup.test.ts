import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';

import { readCatalogueFile } from '../../../dev/fake-providers/catalogue/readCatalogueFile';
import { getPorts, PORT_OFFSETS } from '../../../dev/stack/addresses';
import { getFunctionsDirectory, REPOSITORY_ROOT } from '../../../dev/stack/paths';
import { checkPrerequisites, findChromium } from '../../../dev/stack/prerequisites';
import { readPortOffset } from '../../../dev/stack/readPortOffset';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { getExpoEnvironment, TOOL_ENVIRONMENT } from '../../../dev/toolEnvironment';

const directory = mkdtempSync(join(tmpdir(), 'mitacho-startup-'));

afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(directory, { recursive: true }));

describe('readCatalogueFile', () => {
  const record = { mal_id: 1, title: 'Cowboy Bebop', episodes: 26 };
  const line = JSON.stringify({ data: record });

  function readContent(fileName: string, content: string | Buffer) {
    writeFileSync(join(directory, fileName), content);
    return readCatalogueFile(join(directory, fileName));
  }

  it.each([
    ['compressed.jsonl.gz', gzipSync(`${line}\n`)],
    ['windows.jsonl', `\uFEFF${line}\r\n\r\n`],
  ])('reads %s', (fileName, content) => {
    expect(readContent(fileName, content)).toEqual([record]);
  });

  it.each([
    ['truncated.jsonl.gz', gzipSync(line).subarray(0, 20), /Cannot read the catalogue file/],
    ['error-body.jsonl', `${line}\n{"status":404}`, /Line 2 of/],
    ['empty.jsonl', '', /has no records/],
  ])('names the fault of %s', (fileName, content, expectedMessage) => {
    expect(() => readContent(fileName, content)).toThrow(expectedMessage);
  });
});

it('gives each stack its own ports', () => {
  const ports = Object.values(PORT_OFFSETS).flatMap((portOffset) => Object.values(getPorts(portOffset)));
  expect(new Set(ports).size).toBe(ports.length);
});

it.each(['-1', '1.5', 'ten', '60000'])('rejects DEV_PORT_OFFSET=%s', (text) => {
  jest.replaceProperty(process, 'env', { ...process.env, DEV_PORT_OFFSET: text });
  expect(() => readPortOffset(0)).toThrow(`received "${text}"`);
});

it('names a tool that is not on PATH', async () => {
  jest.replaceProperty(process, 'env', { ...process.env, PATH: directory, CHROMIUM_PATH: '' });
  await expect(checkPrerequisites({})).rejects.toThrow('The Firebase CLI is not on PATH');
  expect(findChromium).toThrow('set CHROMIUM_PATH');
});

it.each([
  [undefined, '1'],
  ['192.0.2.1', undefined],
])('with lanHost %s, gives Expo EXPO_OFFLINE=%s and no telemetry', (lanHost, expectedValue) => {
  expect({ ...TOOL_ENVIRONMENT, ...getExpoEnvironment(lanHost) }).toMatchObject({
    EXPO_OFFLINE: expectedValue,
    EXPO_NO_TELEMETRY: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
  });
});

it('writes the functions bundle to a path that the Firebase CLI watches', () => {
  expect(relative(REPOSITORY_ROOT, getFunctionsDirectory(0))).not.toMatch(/(^|[/\\])\.|node_modules/);
});

it('keeps waiting for a slow process, and reports progress until it is ready', async () => {
  jest.useFakeTimers();
  const logMessage = jest.spyOn(console, 'log').mockImplementation();
  const checkCondition = jest.fn<Promise<boolean>, []>().mockRejectedValue(new Error('ECONNREFUSED'));
  const readiness = waitUntil(checkCondition, 'the server');
  await jest.advanceTimersByTimeAsync(310_000);
  expect(logMessage).toHaveBeenLastCalledWith('Still waiting for the server after 310 s…');

  checkCondition.mockResolvedValue(true);
  await Promise.all([readiness, jest.advanceTimersByTimeAsync(60_000)]);
  expect(logMessage).toHaveBeenCalledTimes(31);
  jest.useRealTimers();
});
