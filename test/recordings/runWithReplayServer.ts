import type { ProviderConfig, ProviderName } from '../../functions/src/config';
import { ProviderError, type ProviderErrorKind } from '../../functions/src/providers/ProviderError';
import { buildFunctionsConfig } from '../fakes/backendBuilders';
import { startHttpServer } from '../fakes/startHttpServer';

interface Recording {
  status: number;
  body: string;
}

/** `callAdapter` must create its adapter, because a client stays blocked after a rate-limit response. */
export type ReplayResponse = <Value>(
  recording: Recording,
  callAdapter: (config: ProviderConfig) => Promise<Value>,
) => Promise<{ value?: Value; errorKind?: ProviderErrorKind }>;

/** Serves one recorded response at a time on loopback, so that an adapter reads it through its HTTP client. */
export async function runWithReplayServer(
  name: ProviderName,
  runChecks: (replayResponse: ReplayResponse) => Promise<void>,
): Promise<void> {
  let currentRecording: Recording = { status: 500, body: '' };
  const server = await startHttpServer((_request, response) => {
    response.writeHead(currentRecording.status).end(currentRecording.body);
  });
  const config: ProviderConfig = { ...buildFunctionsConfig().providers.catalogue, name, baseUrl: server.url };

  const replayResponse: ReplayResponse = async (recording, callAdapter) => {
    currentRecording = recording;
    try {
      return { value: await callAdapter(config) };
    } catch (error) {
      if (error instanceof ProviderError) return { errorKind: error.kind };
      throw error;
    }
  };

  await runChecks(replayResponse).finally(server.close);
}
