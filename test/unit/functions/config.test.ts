import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { type Environment, loadConfig, validateSettings } from '../../../functions/src/config';

const REQUIRED_VARIABLES = {
  CONTACT_URL: 'https://contact.invalid/about',
  CATALOGUE_BASE_URL: 'https://catalogue.invalid/v4/',
  COVER_HOSTS: 'Images.invalid, http://127.0.0.1:4010/',
  COVER_BASE_URL: ' https://functions.invalid/serveCoverImage/ ',
};

describe('loadConfig', () => {
  it('needs only the catalogue, and normalizes addresses', () => {
    expect(loadConfig({ ...REQUIRED_VARIABLES, MUSIC_BASE_URL: '' })).toEqual({
      providers: {
        catalogue: {
          name: 'catalogue',
          baseUrl: 'https://catalogue.invalid/v4',
          userAgent: expect.stringMatching(
            /^Mitacho\/[\d.]+ \(\+https:\/\/contact\.invalid\/about\)$/,
          ) as string,
          rateLimit: { requestsPerSecond: 4, requestsPerMinute: 120, concurrency: 4, gapAfterResponseMs: 0 },
        },
      },
      cataloguePageSize: 100,
      coverOrigins: ['https://images.invalid', 'http://127.0.0.1:4010'],
      webOrigins: [],
      coverBaseUrl: 'https://functions.invalid/serveCoverImage',
    });
  });

  it('names every missing variable at once', () => {
    expect(() => loadConfig({ CONTACT_URL: ' ' })).toThrow(
      'CONTACT_URL is missing; CATALOGUE_BASE_URL is missing; COVER_HOSTS is missing; COVER_BASE_URL is missing',
    );
  });

  it.each([
    ['MUSIC_BASE_URL', 'music.invalid'],
    ['CONTACT_URL', 'mailto:operator@contact.invalid'],
    ['CATALOGUE_PAGE_SIZE', '0'],
    ['CATALOGUE_REQUESTS_PER_MINUTE', 'many'],
    ['COVER_HOSTS', 'file:///etc'],
    ['COVER_HOSTS', ','],
    ['PROVIDER_TOKENS', '{"comunity":"token"}'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} is invalid`);
  });

  it('does not quote a malformed secret', () => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, PROVIDER_TOKENS: 'raw-token' })).toThrow(
      /^Invalid functions configuration: PROVIDER_TOKENS is invalid \(Expected a JSON object\)$/,
    );
  });

  it('requires a token for the community service', () => {
    const variables = { ...REQUIRED_VARIABLES, COMMUNITY_BASE_URL: 'https://community.invalid' };
    expect(() => loadConfig(variables)).toThrow('PROVIDER_TOKENS has no "community" token');
    const { providers } = loadConfig({ ...variables, PROVIDER_TOKENS: '{"community":"token"}\n' });
    expect([providers.community?.token, providers.catalogue.token]).toEqual(['token', undefined]);
  });

  it('validates the other variables for a function that has no access to the secret', () => {
    const variables = { ...REQUIRED_VARIABLES, COMMUNITY_BASE_URL: 'https://community.invalid' };
    expect(() => validateSettings(variables)).not.toThrow();
    expect(() => validateSettings({ ...variables, COVER_HOSTS: '' })).toThrow('COVER_HOSTS is missing');
  });

  it('sends broadcast requests serially with a gap, which a variable can change', () => {
    const variables = { ...REQUIRED_VARIABLES, BROADCAST_BASE_URL: 'https://calendar.invalid' };
    const getRateLimit = (overrides?: Environment) =>
      loadConfig({ ...variables, ...overrides }).providers.broadcast?.rateLimit;
    expect(getRateLimit()).toMatchObject({ concurrency: 1, gapAfterResponseMs: 1_000 });
    expect(getRateLimit({ BROADCAST_GAP_AFTER_RESPONSE_MS: '0' })?.gapAfterResponseMs).toBe(0);
  });

  it('accepts .env.example once its two blank values are filled in', () => {
    const example = parseEnv(readFileSync(join(__dirname, '../../../functions/.env.example'), 'utf8'));
    const { CONTACT_URL, COVER_BASE_URL } = REQUIRED_VARIABLES;
    expect(loadConfig({ ...example, CONTACT_URL, COVER_BASE_URL }).coverOrigins).toHaveLength(2);
  });
});
