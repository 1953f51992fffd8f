import { mapValues, omitBy } from 'es-toolkit';
import { z } from 'zod';

import { httpUrlSchema } from '@mitacho/core/primitives';

import { version } from '../package.json';
import { OperatorError } from './OperatorError';
import type { ProviderTransport } from './providers/ProviderTransport';

export const FUNCTIONS_REGION = 'asia-northeast1';
export const PROVIDER_NAMES = ['catalogue', 'community', 'broadcast', 'encyclopedia', 'music'] as const;
/** One JSON secret holds every token, because a deployment fails when a declared secret does not exist. */
export const TOKENS_SECRET_NAME = 'PROVIDER_TOKENS';

export type ProviderName = (typeof PROVIDER_NAMES)[number];
export type Environment = Record<string, string | undefined>;

/** The limits of the whole deployment. */
export interface RateLimit {
  requestsPerSecond: number;
  requestsPerMinute: number;
  concurrency: number;
  /** The time for which a concurrency slot stays occupied after its response has arrived. */
  gapAfterResponseMs: number;
}

export interface ProviderConfig {
  name: ProviderName;
  /** Has no trailing slash. */
  baseUrl: string;
  token: string | undefined;
  userAgent: string;
  rateLimit: RateLimit;
  /** Set by `connectProviders`. Without it, a client calls the provider itself and owns the whole quota. */
  transport?: ProviderTransport;
}

export interface FunctionsConfig {
  providers: { catalogue: ProviderConfig } & Partial<Record<ProviderName, ProviderConfig>>;
  cataloguePageSize: number;
  /** A table in the format of arm's `arm.json`, which updates the bundled one daily. */
  idTableUrl?: string;
  /** The origins (scheme, host and port) that `serveCoverImage` may fetch from. */
  coverOrigins: string[];
  /** The public address of `serveCoverImage`, without a trailing slash. */
  coverBaseUrl: string;
  /** The origins of the web app. A request from any other web page is refused. */
  webOrigins: string[];
}

// The published limits of the public service of each protocol.
export const DEFAULT_RATE_LIMITS: Record<ProviderName, RateLimit> = {
  catalogue: { requestsPerSecond: 4, requestsPerMinute: 120, concurrency: 4, gapAfterResponseMs: 0 },
  community: { requestsPerSecond: 20, requestsPerMinute: 600, concurrency: 10, gapAfterResponseMs: 0 },
  broadcast: { requestsPerSecond: 1, requestsPerMinute: 60, concurrency: 1, gapAfterResponseMs: 1_000 },
  encyclopedia: { requestsPerSecond: 10, requestsPerMinute: 200, concurrency: 3, gapAfterResponseMs: 0 },
  music: { requestsPerSecond: 5, requestsPerMinute: 20, concurrency: 3, gapAfterResponseMs: 0 },
};

const urlSchema = z
  .string()
  .refine(
    (value) => httpUrlSchema.safeParse(value).success && URL.canParse(value),
    'Expected an http(s) URL',
  );
const baseUrlSchema = urlSchema.transform((url) => url.replace(/\/+$/, ''));
const positiveIntegerSchema = z.coerce.number().int().positive();
const tokenSchema = z.string().trim().min(1).optional();

const tokensSchema = z
  .string()
  .default('{}')
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      // The message of the SyntaxError would quote the secret.
      context.addIssue({ code: 'custom', message: 'Expected a JSON object' });
      return z.NEVER;
    }
  })
  .pipe(z.strictObject({ catalogue: tokenSchema, community: tokenSchema }));

const originListSchema = z
  .string()
  .transform((text) =>
    text
      .split(/[\s,]+/)
      .filter(Boolean)
      .map((host) => (host.includes('://') ? host : `https://${host}`)),
  )
  .pipe(z.array(urlSchema.transform((url) => new URL(url).origin)).min(1));

/** @throws OperatorError naming every variable of `environment` that is missing or invalid. */
export function loadConfig(environment: Environment): FunctionsConfig {
  const variables = omitBy(
    mapValues(environment, (value) => value?.trim()),
    (value) => !value,
  );
  const problems: string[] = [];

  function readVariable<Value>(name: string, schema: Pick<z.ZodType<Value>, 'safeParse'>) {
    const { data, error } = schema.safeParse(variables[name]);
    if (error)
      problems.push(`${name} is ${variables[name] ? `invalid (${error.issues[0]?.message})` : 'missing'}`);
    return data;
  }

  const contactUrl = readVariable('CONTACT_URL', urlSchema);
  const tokens: Partial<Record<ProviderName, string>> | undefined = readVariable(
    TOKENS_SECRET_NAME,
    tokensSchema,
  );

  function readProvider(name: ProviderName): ProviderConfig | undefined {
    const prefix = name.toUpperCase();
    const baseUrl = readVariable(
      `${prefix}_BASE_URL`,
      name === 'catalogue' ? baseUrlSchema : baseUrlSchema.optional(),
    );
    if (!baseUrl) return undefined;
    const readLimit = (suffix: string, schema = positiveIntegerSchema) =>
      readVariable(`${prefix}_${suffix}`, schema.optional());
    const defaults = DEFAULT_RATE_LIMITS[name];
    return {
      name,
      baseUrl,
      token: tokens?.[name],
      userAgent: `Mitacho/${version} (+${contactUrl && new URL(contactUrl).href})`,
      rateLimit: {
        requestsPerSecond: readLimit('REQUESTS_PER_SECOND') ?? defaults.requestsPerSecond,
        requestsPerMinute: readLimit('REQUESTS_PER_MINUTE') ?? defaults.requestsPerMinute,
        concurrency: readLimit('CONCURRENCY') ?? defaults.concurrency,
        gapAfterResponseMs:
          readLimit('GAP_AFTER_RESPONSE_MS', z.coerce.number().int().min(0)) ?? defaults.gapAfterResponseMs,
      },
    };
  }

  const { catalogue, ...optionalProviders } = mapValues(DEFAULT_RATE_LIMITS, (_limit, name) =>
    readProvider(name),
  );
  const cataloguePageSize = readVariable('CATALOGUE_PAGE_SIZE', positiveIntegerSchema.default(100));
  const idTableUrl = readVariable('ID_TABLE_URL', urlSchema.optional());
  const coverOrigins = readVariable('COVER_HOSTS', originListSchema);
  const webOrigins = readVariable('WEB_ORIGINS', originListSchema.optional()) ?? [];
  const coverBaseUrl = readVariable('COVER_BASE_URL', baseUrlSchema);
  if (tokens && optionalProviders.community && !tokens.community)
    problems.push(`${TOKENS_SECRET_NAME} has no "community" token, which COMMUNITY_BASE_URL requires`);

  if (problems.length > 0 || !catalogue || !cataloguePageSize || !coverOrigins || !coverBaseUrl)
    throw new OperatorError(`Invalid functions configuration: ${problems.join('; ')}`);
  return {
    providers: { catalogue, ...optionalProviders },
    cataloguePageSize,
    idTableUrl,
    coverOrigins,
    coverBaseUrl,
    webOrigins,
  };
}

/** Validates every variable except the secret, which the build and the sync functions cannot read. */
export function validateSettings(environment: Environment): void {
  loadConfig({ ...environment, [TOKENS_SECRET_NAME]: '{"community":"unavailable"}' });
}
