import type { CatalogueTitle } from '../../functions/src/catalogue/CatalogueProvider';
import {
  type Environment,
  type FunctionsConfig,
  loadConfig,
  PROVIDER_NAMES,
} from '../../functions/src/config';

export function buildCatalogueTitle(
  overrides: Partial<CatalogueTitle> & Pick<CatalogueTitle, 'animeId'>,
): CatalogueTitle {
  return {
    titleJa: null,
    titleRomaji: `Title ${overrides.animeId}`,
    titleEn: null,
    synonyms: [],
    season: null,
    year: null,
    genres: [],
    studios: [],
    episodesTotal: null,
    memberCount: 0,
    airingStatus: 'finished',
    isExplicit: false,
    coverSources: null,
    ...overrides,
  };
}

/** A valid configuration without rate limits. `overrides` holds environment variables. */
export function buildFunctionsConfig(overrides: Environment = {}): FunctionsConfig {
  const rateLimits = PROVIDER_NAMES.map((name) => name.toUpperCase()).flatMap(
    (prefix): [string, string][] => [
      [`${prefix}_REQUESTS_PER_SECOND`, '100000'],
      [`${prefix}_REQUESTS_PER_MINUTE`, '100000'],
      [`${prefix}_GAP_AFTER_RESPONSE_MS`, '0'],
    ],
  );
  return loadConfig({
    CONTACT_URL: 'https://contact.invalid/',
    CATALOGUE_BASE_URL: 'https://catalogue.invalid',
    COVER_HOSTS: 'images.invalid',
    COVER_BASE_URL: 'https://covers.invalid',
    PROVIDER_TOKENS: '{"community":"test-token"}',
    ...Object.fromEntries(rateLimits),
    ...overrides,
  });
}
