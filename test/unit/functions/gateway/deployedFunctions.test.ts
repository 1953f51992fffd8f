import { readFileSync } from 'node:fs';

import type { createFunctions } from '../../../../functions/src/createFunctions';

const deployedFunctions = jest.requireActual<ReturnType<typeof createFunctions>>('../../../../functions/src');

it('deploys one private gateway instance behind a scalable API', () => {
  const { callProvider, serveApi } = deployedFunctions;
  expect(callProvider.__endpoint).toMatchObject({ maxInstances: 1, httpsTrigger: { invoker: ['private'] } });
  expect(serveApi.__endpoint.maxInstances).toBeGreaterThan(1);
});

it('names every function and setting in the deployment guide', () => {
  const guide = readFileSync('docs/deployment.md', 'utf8');
  const settingNames = readFileSync('functions/.env.example', 'utf8').match(/[A-Z_]+(?==)/g) ?? [];
  expect(settingNames).toContain('WEB_ORIGINS');
  const names = [...Object.keys(deployedFunctions), ...settingNames];
  expect(names.filter((name) => !guide.includes(`\`${name}\``))).toEqual([]);
});
