/** Sends a request when the HTTP cache lacks `url`, because a page cannot query it for another origin. */
export async function readCachedImage(url: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const response = await fetch(url, { cache: 'force-cache', credentials: 'omit' });
  const isImage = response.ok && response.headers.get('Content-Type')?.startsWith('image/');
  return isImage ? new Uint8Array(await response.arrayBuffer()) : undefined;
}
