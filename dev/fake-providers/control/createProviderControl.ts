import { z } from 'zod';

import type { Fault, RequestFilter } from './Fault';

export interface ProviderControl {
  addFault: (fault: Fault) => Promise<void>;
  /** Removes the faults that this client added. Those of other tests stay. */
  removeFaults: () => Promise<void>;
  /** Returns the path, decoded query and body of each matching request since the server started. */
  getRequests: (filter?: RequestFilter) => Promise<string[]>;
}

/** Creates a client of the fake provider server's `/control` endpoints. */
export function createProviderControl(fakeProvidersUrl: string): ProviderControl {
  const faultIds: string[] = [];

  async function sendRequest(method: string, path: string, body?: Fault): Promise<Response> {
    const response = await fetch(`${fakeProvidersUrl}/control/${path}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} /control/${path} returned ${response.status}: ${await response.text()}`);
    return response;
  }

  return {
    async addFault(fault) {
      const response = await sendRequest('POST', 'faults', fault);
      faultIds.push(z.object({ faultId: z.string() }).parse(await response.json()).faultId);
    },
    async removeFaults() {
      await Promise.all(faultIds.splice(0).map((faultId) => sendRequest('DELETE', `faults/${faultId}`)));
    },
    async getRequests(filter = {}) {
      const response = await sendRequest('GET', `requests?${new URLSearchParams(filter).toString()}`);
      return z.array(z.string()).parse(await response.json());
    },
  };
}
