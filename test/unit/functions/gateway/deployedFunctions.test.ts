import type { createFunctions } from '../../../../functions/src/createFunctions';

it('deploys one private gateway instance behind a scalable API', () => {
  const { callProvider, serveApi } =
    jest.requireActual<ReturnType<typeof createFunctions>>('../../../../functions/src');
  expect(callProvider.__endpoint).toMatchObject({ maxInstances: 1, httpsTrigger: { invoker: ['private'] } });
  expect(serveApi.__endpoint.maxInstances).toBeGreaterThan(1);
});
