import { once } from 'es-toolkit';
import { projectID } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';

import { createRemoteGateway } from './createRemoteGateway';
import type { ProviderGateway } from './ProviderGateway';
import { FUNCTIONS_REGION } from '../config';

/** Connects to this project's `callProvider` with an ID token of the functions' service account. */
export function connectDeployedGateway(): ProviderGateway {
  const url = `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net/callProvider`;
  // The client reuses its token until shortly before it expires.
  const getTokenClient = once(() => new GoogleAuth().getIdTokenClient(url));
  return createRemoteGateway(url, async () => {
    const headers = await (await getTokenClient()).getRequestHeaders();
    return headers.get('authorization');
  });
}
