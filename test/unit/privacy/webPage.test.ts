import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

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
  expect(readPage('dev/app/public/index.html').replace(/ (http:|ws:|'unsafe-eval')/g, '')).toBe(
    productionPage,
  );
});
