export interface Bundle {
  name: string;
  code: string;
  /** The paths in its source map, from the repository root and with a leading slash. */
  sources: string[];
  isFirstWebLoad: boolean;
}

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|functions)\//;
const FIREBASE_SOURCE_PATTERN = /\/node_modules\/@?firebase\/([^/]+)/;
const ALLOWED_FIREBASE_PACKAGES = [
  'app',
  'auth',
  'component',
  'firestore',
  'functions',
  'logger',
  'util',
  'webchannel-wrapper',
];
const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;
const TRACKING_PACKAGE_PATTERN = new RegExp(
  [
    'analytics|telemetry|tracking|insights|amplitude|mixpanel|posthog|@segment/|appsflyer|adjust|expo-observe',
    'admob|\\bads?\\b|applovin|fbsdk',
    'crash|sentry|bugsnag|rollbar|datadog|newrelic|logrocket|instabug',
    'messaging|notification|onesignal|braze|intercom|expo-updates',
  ].join('|'),
);
const FORBIDDEN_TEXT_PATTERN =
  /demo-mitacho|google-analytics\.com|googletagmanager\.com|doubleclick\.net|app-measurement\.com|firebaseinstallations\.|fonts\.(googleapis|gstatic)\.com|sentry\.io/g;
const SCREEN_SOURCE_PATTERN = /^\/src\/features\/([^/]+)\/screens\//;
const FIRST_SCREEN_FEATURES = ['library', 'navigation', 'recovery'];

function findSourceViolation(source: string, isFirstWebLoad: boolean): string | undefined {
  const firebasePackage = FIREBASE_SOURCE_PATTERN.exec(source)?.[1];
  const screenFeature = SCREEN_SOURCE_PATTERN.exec(source)?.[1];
  if (DEVELOPMENT_SOURCE_PATTERN.test(source)) return 'is not app code';
  if (firebasePackage && !ALLOWED_FIREBASE_PACKAGES.includes(firebasePackage))
    return 'is a Firebase package that sync does not need';
  if (TRACKING_PACKAGE_PATTERN.test(PACKAGE_NAME_PATTERN.exec(source)?.[1] ?? ''))
    return 'is an analytics, ads, crash or messaging SDK';
  const isSyncSource = firebasePackage !== undefined || source.includes('/node_modules/@noble/');
  const isLazySource = isSyncSource || (screenFeature && !FIRST_SCREEN_FEATURES.includes(screenFeature));
  return isFirstWebLoad && isLazySource ? 'belongs outside the first web load' : undefined;
}

export function findBundleViolations({ name, code, sources, isFirstWebLoad }: Bundle): string[] {
  const sourceViolations = sources.flatMap((source) => {
    const violation = findSourceViolation(source, isFirstWebLoad);
    return violation ? `${source} ${violation}` : [];
  });
  const textViolations = [...new Set(code.match(FORBIDDEN_TEXT_PATTERN))].map((text) => `contains "${text}"`);
  return [...sourceViolations, ...textViolations].map((violation) => `${name}: ${violation}`);
}

/** Prevents a false pass when the source maps are empty or use another path format. */
export function findMissingSources(bundles: Bundle[]): string[] {
  const sources = bundles.flatMap((bundle) => bundle.sources);
  return ['/index.ts', '/src/features/privacy/screens/', '/node_modules/@firebase/firestore/'].filter(
    (prefix) => !sources.some((source) => source.startsWith(prefix)),
  );
}
