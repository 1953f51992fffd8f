import { attempt } from 'es-toolkit';

const X_HOST_PATTERN = /^(?:www\.|mobile\.)?(?:twitter|x)\.com$/;
const X_RESERVED_PATHS = ['hashtag', 'home', 'i', 'intent', 'search', 'share'];
const BARE_HOST_PATTERN = /^(?:[a-z\d-]+\.)+[a-z]{2,}(?:\/|$)/i;

/** Accepts http and https addresses, and a host name without a scheme. */
export function parseHttpUrl(text: string): URL | null {
  const trimmedText = text.trim();
  const address = BARE_HOST_PATTERN.test(trimmedText) ? `https://${trimmedText}` : trimmedText;
  return /^https?:\/\//i.test(address) && URL.canParse(address) ? new URL(address) : null;
}

/** An address on X is not a site of the title's own. */
export function parseOfficialSiteUrl(text: string): string | null {
  const url = parseHttpUrl(text);
  return url && !X_HOST_PATTERN.test(url.hostname) ? url.href : null;
}

export function createXUrl(handle: string): string | null {
  const name = /^@?(\w{1,15})$/.exec(handle.trim())?.[1];
  return name && !X_RESERVED_PATHS.includes(name.toLowerCase()) ? `https://x.com/${name}` : null;
}

/** Returns the canonical address of the account that `text` links to. A link to a post gives null. */
export function parseXUrl(text: string): string | null {
  const url = parseHttpUrl(text.replace('/#!/', '/'));
  return url && X_HOST_PATTERN.test(url.hostname) ? createXUrl(url.pathname.replace(/^\/|\/$/g, '')) : null;
}

/** Returns the article title in a link to Japanese Wikipedia. The link itself is never requested. */
export function parseArticleTitle(text: string): string | null {
  const url = parseHttpUrl(text);
  const encodedTitle =
    url && /^ja\.(?:m\.)?wikipedia\.org\/wiki\/(.+)/.exec(url.hostname + url.pathname)?.[1];
  const [, title] = attempt(() => decodeURIComponent(encodedTitle ?? ''));
  return title?.replaceAll('_', ' ').trim() || null;
}

/** Returns the title id in a link to the broadcast calendar. The link itself is never requested. */
export function parseCalendarId(text: string): number | null {
  const url = parseHttpUrl(text);
  return (
    Number(url && /^cal\.syoboi\.jp\/tid\/(\d{1,9})(?:\/|$)/.exec(url.hostname + url.pathname)?.[1]) || null
  );
}
