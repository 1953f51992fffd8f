import type { FunctionsConfig } from '../config';
import { logWarning } from '../logger';
import { ProviderError } from '../providers/ProviderError';
import { sendHttpRequest } from '../providers/sendHttpRequest';

// SVG is absent because it can carry scripts and references to other hosts.
const RASTER_CONTENT_TYPES = ['image/webp', 'image/jpeg', 'image/png', 'image/gif', 'image/avif'];

export interface CoverImage {
  contentType: string;
  bytes: Buffer;
}

/**
 * Resolves with undefined when `sourceUrl` is outside the configured origins or no longer exists.
 *
 * @throws ProviderError for a redirect and for a response that is not a raster image.
 */
export async function fetchCoverImage(
  sourceUrl: string,
  config: FunctionsConfig,
): Promise<CoverImage | undefined> {
  const url = URL.canParse(sourceUrl) ? new URL(sourceUrl) : undefined;
  if (!url || !config.coverOrigins.includes(url.origin)) {
    logWarning('A cover address of the catalogue is outside COVER_HOSTS');
    return undefined;
  }
  const { status, headers, data } = await sendHttpRequest('catalogue', {
    url: url.href,
    headers: { Accept: RASTER_CONTENT_TYPES.join(','), 'User-Agent': config.providers.catalogue.userAgent },
    timeoutMs: 10_000,
    maxResponseBytes: 3_000_000,
  });
  if (status === 404) return undefined;
  if (status !== 200) throw new ProviderError('catalogue', 'http-error', { status });
  const mediaType = String(headers['content-type']).split(';')[0]?.trim().toLowerCase();
  const contentType = RASTER_CONTENT_TYPES.find((type) => type === mediaType);
  if (!contentType || data.length === 0) throw new ProviderError('catalogue', 'invalid-response');
  return { contentType, bytes: data };
}
