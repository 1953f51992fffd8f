import { readFileSync } from 'node:fs';

import appConfig from '../../app.json';
import functionsManifest from '../../functions/package.json';
import { version } from '../../package.json';

// The functions send their version to providers, and rebuild the catalogue index when it changes.
test('the app, the functions and the newest changelog section have the version of package.json', () => {
  expect(appConfig.expo.version).toBe(version);
  expect(functionsManifest.version).toBe(version);
  expect(/^## (\d.*)$/m.exec(readFileSync('CHANGELOG.md', 'utf8'))?.[1]).toBe(version);
});
