import { readLocalEnvironment, runScript } from './scriptSupport';
import { loadConfig } from './src/config';
import { probeProviders } from './src/providers/probeProviders';

runScript(async () => {
  for (const { name, outcome, detail } of await probeProviders(loadConfig(await readLocalEnvironment()))) {
    console.log(`${outcome.padEnd(8)}${name.padEnd(14)}${detail}`);
    if (outcome === 'failed') process.exitCode = 1;
  }
});
