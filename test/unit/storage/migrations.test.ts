import { mapValues, range } from 'es-toolkit';
import { z } from 'zod';

import { createEmptyCommit, type Migration, type Partition } from '@/storage/commits/Partition';
import { readCommit } from '@/storage/commits/readCommit';
import { writeCommit } from '@/storage/commits/writeCommit';

import { createMemoryStorage } from '../../fakes/createMemoryStorage';

type Rows = Record<string, Record<string, number>>;

function definePartition(fieldName: string, migrations: Migration[]): Partition {
  const rowSchema = z.object({ [fieldName]: z.number() });
  return {
    key: 'library',
    kind: 'library',
    schema: z.object({ rows: z.record(z.string(), rowSchema) }),
    rowSchemasByPath: { rows: rowSchema },
    migrations,
  };
}

function createMigration(oldName: string, newName: string): Migration {
  return ({ rows }) => ({ rows: mapValues(rows as Rows, (row) => ({ [newName]: row[oldName]! * 60 })) });
}

function buildState(fieldName: string, factor: number): { rows: Rows } {
  return { rows: Object.fromEntries(range(1_200).map((id) => [id, { [fieldName]: id * factor }])) };
}

const migrations = [createMigration('hours', 'minutes'), createMigration('minutes', 'seconds')];
const version1 = definePartition('hours', []);
const version2 = definePartition('minutes', migrations.slice(0, 1));
const version3 = definePartition('seconds', migrations);

async function createStorage(partition: Partition, state: object) {
  const storage = createMemoryStorage();
  await writeCommit(storage, partition, createEmptyCommit({ rows: {} }), state);
  return storage;
}

test.each([
  [1, version1, buildState('hours', 1)],
  [2, version2, buildState('minutes', 60)],
])('version %i runs the later migrations in order, without writing', async (_version, partition, state) => {
  const storage = await createStorage(partition, state);
  const originalValues = new Map(storage.values);
  expect((await readCommit(storage, version3))?.state).toEqual(buildState('seconds', 3_600));
  expect(storage.values).toEqual(originalValues);
});

test('the first edit after a migration rewrites every shard, which the old version then refuses', async () => {
  const storage = await createStorage(version1, buildState('hours', 1));
  const editedState = { rows: { ...buildState('seconds', 3_600).rows, 0: { seconds: 1 } } };
  await writeCommit(storage, version3, (await readCommit(storage, version3))!, editedState);
  expect((await readCommit(storage, version3))?.state).toEqual(editedState);
  await expect(readCommit(storage, version1)).rejects.toMatchObject({ reason: 'newerVersion' });
});

test('a migration with an invalid result leaves the old data in place', async () => {
  const storage = await createStorage(version1, buildState('hours', 1));
  const faultyVersion = definePartition('minutes', [createMigration('days', 'minutes')]);
  await expect(readCommit(storage, faultyVersion)).rejects.toMatchObject({ reason: 'corrupt' });
  expect((await readCommit(storage, version1))?.state).toEqual(buildState('hours', 1));
});
