import { partition } from 'es-toolkit/array/partition';

import { isManifestKey, listRestorePoints } from './readRestorePoints';
import type { RestorePoint } from './RestorePoint';
import type { KeyValueStorage } from '../adapters/KeyValueStorage';
import { getShardKeyPrefix, listShardKeys } from '../commits/manifest';
import { findKeysByPrefix, RESTORE_POINT_KEY_PREFIX } from '../storageKeys';

export const MAX_DAILY_POINT_COUNT = 7;
export const MAX_OPERATION_POINT_COUNT = 10;
export const MAX_RESTORE_POINT_BYTES = 50_000_000;

/** `points` are newest first. The newest daily point and the newest other one are kept at any size. */
export function selectKeptPoints<Point extends RestorePoint>(points: Point[]): Point[] {
  const [dailyPoints, operationPoints] = partition(points, ({ reason }) => reason === 'daily');
  const requiredPoints = [...dailyPoints.slice(0, 1), ...operationPoints.slice(0, 1)];
  const optionalPoints = [
    ...dailyPoints.slice(1, MAX_DAILY_POINT_COUNT),
    ...operationPoints.slice(1, MAX_OPERATION_POINT_COUNT),
  ];
  let totalByteCount = requiredPoints.reduce((sum, { byteCount }) => sum + byteCount, 0);
  return points.filter((point) => {
    if (!optionalPoints.includes(point)) return requiredPoints.includes(point);
    totalByteCount += point.byteCount;
    return totalByteCount <= MAX_RESTORE_POINT_BYTES;
  });
}

/** Removes the points beyond the limits, and the shards that a replaced or interrupted point left. */
export async function pruneRestorePoints(storage: KeyValueStorage): Promise<void> {
  // The keys are listed before the manifests are read, so the shards of another tab's new point are never removed.
  const keys = await findKeysByPrefix(storage, RESTORE_POINT_KEY_PREFIX);
  const keptPoints = selectKeptPoints(await listRestorePoints(storage));
  const keptKeys = new Set(keptPoints.flatMap(({ key, manifest }) => [key, ...listShardKeys(manifest)]));
  // A manifest whose read is rejected may be intact.
  const unreadableKeys: string[] = [];
  const unlistedKeys = keys.filter((key) => !keptKeys.has(key));
  for (const key of unlistedKeys.filter(isManifestKey))
    await storage.getItem(key).catch(() => unreadableKeys.push(key));
  await storage.removeItems(
    unlistedKeys
      .filter(
        (key) =>
          !unreadableKeys.some(
            (manifestKey) => key === manifestKey || key.startsWith(getShardKeyPrefix(manifestKey)),
          ),
      )
      // A manifest sorts before its shards, so an interruption leaves no listed point without them.
      .sort(),
  );
}
