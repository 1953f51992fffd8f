import { httpUrlSchema } from '@mitacho/core/primitives';

import type { LinkService } from './LinkService';
import { openExternalUrl } from './openExternalUrl';
import type { NetworkLog } from '../network/NetworkLog';

export function createLinkService(networkLog: NetworkLog): LinkService {
  return {
    async openLink(url) {
      if (!httpUrlSchema.safeParse(url).success) throw new Error('url must be an http or https address');
      networkLog.recordRequest({ purpose: 'link', method: 'GET', url });
      await openExternalUrl(url);
    },
  };
}
