import { createCoverStore } from '@/services/covers';

import { createMemoryCoverFiles } from '../../fakes/createMemoryCoverFiles';

function createDevice() {
  const files = createMemoryCoverFiles();
  const downloadCover = jest.fn(() => Promise.resolve(new Uint8Array(10)));
  return { downloadCover, openStore: () => createCoverStore(files, downloadCover) };
}

it('downloads a cover once, across concurrent rows and launches', async () => {
  const { downloadCover, openStore } = createDevice();
  const covers = openStore();
  await Promise.all([covers.storeCover(1, 'small'), covers.storeCover(1, 'small')]);
  expect(await openStore().storeCover(1, 'small')).toBe('1-small.img');
  expect(await openStore().findStoredCover(1, 'large')).toBe('1-small.img');
  expect(downloadCover).toHaveBeenCalledTimes(1);
});

it('retries a failed download, but not a cover that the server lacks', async () => {
  const { downloadCover, openStore } = createDevice();
  const covers = openStore();
  downloadCover.mockRejectedValueOnce(new Error('Timeout')).mockResolvedValueOnce(new Uint8Array());
  await expect(covers.storeCover(1, 'small')).rejects.toThrow('Timeout');
  expect([await covers.storeCover(1, 'small'), await openStore().storeCover(1, 'small')]).toEqual([
    null,
    null,
  ]);
  expect(downloadCover).toHaveBeenCalledTimes(2);
});

it('deletes the covers of removed titles, including one that is being downloaded', async () => {
  const covers = createDevice().openStore();
  await Promise.all([
    covers.storeCover(1, 'small'),
    covers.storeCover(1, 'large'),
    covers.storeCover(2, 'small'),
  ]);
  await Promise.all([covers.storeCover(3, 'small'), covers.retainCovers((animeId) => animeId === 1)]);
  expect(await covers.findStoredCover(2)).toBeUndefined();
  expect(await covers.measureCovers()).toEqual({ titleCount: 1, byteCount: 20 });
});
