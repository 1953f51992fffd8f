import type { BrowserContext } from '@playwright/test';

import { stack } from './stack';

export interface RecordedRequest {
  method: string;
  url: string;
  /** As sent, including those that the browser adds. The names are in lower case. */
  headers: Record<string, string>;
  body: string | null;
  resourceType: string;
}

/**
 * The request lines below `functionsUrl`, and the body fields of each. Deliberately independent of the
 * app's schemas.
 */
const ALLOWED_ENDPOINTS: [requestLine: RegExp, fieldNames: string[]][] = [
  [/^POST \/serveApi\/search$/, ['keyword', 'season', 'year', 'genreIds', 'studioId', 'mediaType', 'sort']],
  [/^GET \/serveApi\/(anime\/\d+|catalogue\/(manifest|\d+\/\d+)|catalogue-changes\/\d{4}-\d\d-\d\d)$/, []],
  [/^POST \/serveApi\/preview$/, ['animeId', 'kind', 'order', 'song', 'isPrefetch']],
  [/^GET \/serveApi\/(search-facets|popular-anime|season\/\d{4}\/[a-z]+|schedule|detail\/\d+)$/, []],
  [/^GET \/serveCoverImage\/\d+\?size=(small|large)$/, []],
];

/** A page cannot set these, and they are the same for every site. */
const BROWSER_HEADER_PATTERN =
  /^(host|connection|origin|user-agent|accept-encoding|content-length|upgrade-insecure-requests|sec-fetch-[a-z-]+|sec-ch-ua(-mobile|-platform)?)$/;

const ALLOWED_HEADER_VALUES: Record<string, RegExp> = {
  accept:
    /^((\*|application|image|text)\/(\*|json|plain|html|css|xhtml\+xml|xml|signed-exchange;v=b3|jxl|avif|webp|apng|svg\+xml)(;q=0\.\d)?,? ?)+$/,
  // The browser's own preference, which the policy discloses.
  'accept-language': /^[a-z]{2}(-[A-Z]{2})?(,[a-z]{2};q=0\.9)?$/,
  'cache-control': /^(no-cache|max-age=0)$/,
  'content-type': /^application\/(json|octet-stream)$/,
  pragma: /^no-cache$/,
  range: /^bytes=\d+-\d*$/,
  referer: /^$/,
};

/** Cache validators of static files. On a request to a function, one could serve as an identifier. */
const VALIDATOR_HEADER_PATTERN = /^if-(none-match|modified-since|range)$/;
const APP_FILE_PATTERN = /^\/(_expo\/|assets\/|favicon\.ico$|.*\.bundle$)/;

/** Records the HTTP requests of every page of `context`, from now on. */
export function recordRequests(context: BrowserContext): () => Promise<RecordedRequest[]> {
  const requests: Promise<RecordedRequest>[] = [];
  context.on('request', (request) => {
    if (!request.url().startsWith('http')) return;
    const fields = {
      method: request.method(),
      url: request.url(),
      body: request.postData(),
      resourceType: request.resourceType(),
    };
    // allHeaders rejects when the page closes first.
    requests.push(
      request
        .allHeaders()
        .catch(() => request.headers())
        .then((headers) => ({ ...fields, headers })),
    );
  });
  return () => Promise.all(requests);
}

export function isAppFileRequest({ method, url, resourceType }: RecordedRequest): boolean {
  const { origin, pathname } = new URL(url);
  return (
    method === 'GET' &&
    origin === stack.appUrl &&
    (resourceType === 'document' || APP_FILE_PATTERN.test(pathname))
  );
}

function findEndpointProblems({ method, url, body }: RecordedRequest): string[] {
  const requestLine = `${method} ${url.slice(stack.functionsUrl.length)}`;
  const [, fieldNames] = ALLOWED_ENDPOINTS.find(([pattern]) => pattern.test(requestLine)) ?? [];
  if (!fieldNames) return ['endpoint'];
  return Object.entries(JSON.parse(body ?? '{}') as Record<string, unknown>)
    .filter(([name, value]) => {
      const isTermOrIds = Array.isArray(value) ? value.every(Number.isInteger) : typeof value !== 'object';
      return !fieldNames.includes(name) || !isTermOrIds;
    })
    .map(([name]) => `body field ${name}`);
}

function findProblems(request: RecordedRequest, tappedUrls: string[]): string[] {
  const isFunctionRequest = request.url.startsWith(`${stack.functionsUrl}/`);
  const headerProblems = Object.entries(request.headers)
    .filter(
      ([name, value]) => !BROWSER_HEADER_PATTERN.test(name) && !ALLOWED_HEADER_VALUES[name]?.test(value),
    )
    .filter(([name]) => isFunctionRequest || !VALIDATOR_HEADER_PATTERN.test(name))
    // Chromium ignores the page's referrer policy for the app's own font.
    .filter(([name]) => !(name === 'referer' && request.resourceType === 'font' && isAppFileRequest(request)))
    .map(([name, value]) => `header ${name}=${value}`);
  if (isFunctionRequest) return [...findEndpointProblems(request), ...headerProblems];
  const isTapped = request.method === 'GET' && tappedUrls.includes(request.url);
  return isTapped || isAppFileRequest(request) ? headerProblems : ['destination'];
}

/**
 * Returns one line for each destination, header or body field that local mode must not send.
 * `tappedUrls` are the exact addresses of the previews that the viewer played and the links that they opened.
 */
export function findRequestViolations(requests: RecordedRequest[], tappedUrls: string[] = []): string[] {
  return requests.flatMap((request) =>
    findProblems(request, tappedUrls).map(
      (problem) => `${problem} is not allowed: ${request.method} ${request.url}`,
    ),
  );
}
