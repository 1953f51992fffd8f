import { range } from 'es-toolkit';

import { runSimulation } from './simulation/runSimulation';
import { installFakeClock } from './syncHelpers';

// A library of five titles then uploads in batches too.
jest.mock('@/sync/engine/pendingWrites', () => ({
  ...jest.requireActual<object>('@/sync/engine/pendingWrites'),
  WRITE_BATCH_SIZE: 3,
}));

const RUNS_PER_TEST = 100;
const [FIRST_SEED = 0, END_SEED = 0] = String(process.env.SIMULATION_SEEDS ?? '0-300')
  .split('-')
  .map(Number);

installFakeClock();

it.each(range(FIRST_SEED, END_SEED, RUNS_PER_TEST))(
  `three phones converge and lose no edit in ${RUNS_PER_TEST} runs from seed %i`,
  async (firstSeed) => {
    const coverage = { checkedEditCount: 0, purgedCount: 0, batchCount: 0 };
    for (const seed of range(firstSeed, firstSeed + RUNS_PER_TEST)) {
      const { phoneResults, batchCount, serverEntries, checkedEdits, removedByJoining, purgedCount } =
        await runSimulation(seed);
      const lostEdits = checkedEdits.filter(({ hasSurvived }) => !hasSurvived);
      expect({ seed, lostEdits, removedByJoining }).toEqual({ seed, lostEdits: [], removedByJoining: [] });
      for (const result of phoneResults)
        expect({ seed, ...result }).toEqual({ seed, status: 'synced', entries: serverEntries });
      coverage.batchCount += batchCount;
      coverage.checkedEditCount += checkedEdits.length;
      coverage.purgedCount += purgedCount;
    }
    expect(coverage.checkedEditCount).toBeGreaterThan(4 * RUNS_PER_TEST);
    expect(coverage.batchCount).toBeGreaterThan(RUNS_PER_TEST);
    expect(coverage.purgedCount).toBeGreaterThan(0);
  },
);
