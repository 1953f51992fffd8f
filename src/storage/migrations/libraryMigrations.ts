import { migrateSyncProgress } from './migrateSyncProgress';
import type { Migration } from '../commits/Partition';

export const LIBRARY_MIGRATIONS: Migration[] = [
  // To version 2. An entry of version 1 is valid as it is, because absent edit times are implied.
  migrateSyncProgress,
];
