import { PROVIDER_NAMES, type Environment } from '../../functions/src/config';

export const FAKE_COMMUNITY_TOKEN = 'fake-community-token';

/**
 * Returns the functions' variables that select the fake server for every provider and disable the rate
 * limits.
 */
export function getFakeProviderEnvironment(fakeProvidersUrl: string): Environment {
  const providerVariables = PROVIDER_NAMES.flatMap((name) =>
    Object.entries({
      BASE_URL: `${fakeProvidersUrl}/${name}`,
      REQUESTS_PER_SECOND: '1000',
      REQUESTS_PER_MINUTE: '60000',
      GAP_AFTER_RESPONSE_MS: '0',
    }).map(([suffix, value]) => [`${name.toUpperCase()}_${suffix}`, value] as const),
  );
  return {
    ...Object.fromEntries(providerVariables),
    CONTACT_URL: 'https://mitacho.example/contact',
    ID_TABLE_URL: `${fakeProvidersUrl}/id-table/arm.json`,
    COVER_HOSTS: fakeProvidersUrl,
    PROVIDER_TOKENS: JSON.stringify({ community: FAKE_COMMUNITY_TOKEN }),
  };
}
