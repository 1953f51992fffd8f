import { httpUrlSchema } from '@mitacho/core/primitives';

import { openExternalUrl } from './openExternalUrl';
import type { NetworkLog } from '../network/NetworkLog';

export interface LinkService {
  /** Rejects when `url` is not an http or https address, or when no app can open it. */
  openLink: (url: string) => Promise<void>;
}

export function createLinkService(networkLog: NetworkLog): LinkService {
  return {
    async openLink(url) {
      if (!httpUrlSchema.safeParse(url).success) throw new Error('url must be an http or https address');
      networkLog.recordRequest({ purpose: 'link', method: 'GET', url });
      await openExternalUrl(url);
    },
  };
}
