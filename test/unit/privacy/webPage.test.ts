import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import createDevPage from '../../../dev/app/createDevPage';

function readPage(path: string): string {
  return readFileSync(resolve(__dirname, '../../..', path), 'utf8').replace(/<!--.*?-->/gs, '');
}

const productionPage = readPage('public/index.html');

test('the web page sends no referrer, and loads scripts and fonts only from its own origin', () => {
  expect(productionPage).toContain('<meta name="referrer" content="no-referrer" />');
  const directives = /"Content-Security-Policy"\s+content="([^"]+)"/.exec(productionPage)?.[1]?.split('; ');
  expect(directives).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "font-src 'self'"]),
  );
});

test('the page that the browser tests load differs only in the sources that development needs', () => {
  const devPage = createDevPage(productionPage);
  expect(devPage).toContain("script-src 'self' 'unsafe-eval';");
  expect(devPage).toContain("connect-src 'self' https: ws: http:;");
  expect(devPage.replace(/ (http:|ws:|'unsafe-eval')/g, '')).toBe(productionPage);
});
