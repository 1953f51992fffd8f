import { readLocalEnvironment, runScript } from './scriptSupport';
import { loadConfig } from './src/config';
import { probeProviders } from './src/providers/probeProviders';

runScript(async () => {
  for (const { source, method, outcome, detail } of await probeProviders(
    loadConfig(await readLocalEnvironment()),
  )) {
    console.log(`${outcome.padEnd(8)}${source.padEnd(14)}${method.padEnd(20)}${detail}`);
    if (outcome === 'failed') process.exitCode = 1;
  }
});
