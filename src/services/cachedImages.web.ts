/** A page cannot query the HTTP cache of another origin, but an image loaded since launch is in it. */
const loadedUrls = new Set<string>();

new PerformanceObserver((list) => {
  for (const { name, initiatorType, responseStart } of list.getEntries() as PerformanceResourceTiming[])
    if (initiatorType === 'img' && responseStart > 0) loadedUrls.add(name);
}).observe({ type: 'resource' });

export async function readCachedImage(url: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  if (!loadedUrls.has(url)) return undefined;
  const response = await fetch(url, { cache: 'force-cache', credentials: 'omit' });
  const isImage = response.ok && response.headers.get('Content-Type')?.startsWith('image/');
  return isImage ? new Uint8Array(await response.arrayBuffer()) : undefined;
}
