import { type Bundle, findBundleViolations, findMissingSources } from '../../bundles/findBundleViolations';

function buildBundle(overrides: Partial<Bundle>): Bundle {
  return { name: 'app.js', code: '', sources: [], isFirstWebLoad: false, ...overrides };
}

test.each([
  '/dev/app/connectEmulators.ts',
  '/test/fakes/createFakeAnimeApi.ts',
  '/node_modules/@firebase/analytics/dist/index.js',
  '/node_modules/firebase/node_modules/@firebase/installations/dist/index.js',
  '/node_modules/@sentry/react-native/dist/index.js',
  '/node_modules/react-native-google-mobile-ads/lib/index.js',
  '/node_modules/expo/node_modules/expo-notifications/build/index.js',
])('%s fails any bundle', (source) => {
  expect(findBundleViolations(buildBundle({ sources: ['/index.ts', source] }))).toEqual([
    expect.stringContaining(source),
  ]);
});

test.each([
  '/node_modules/@firebase/firestore/dist/index.js',
  '/src/features/search/screens/SearchScreen.tsx',
])('%s fails only the first web load', (source) => {
  expect(findBundleViolations(buildBundle({ sources: [source] }))).toEqual([]);
  expect(findBundleViolations(buildBundle({ sources: [source], isFirstWebLoad: true }))).toEqual([
    `app.js: ${source} belongs outside the first web load`,
  ]);
});

test.each(['demo-mitacho', 'googletagmanager.com', 'fonts.googleapis.com'])(
  'the text %s fails a bundle',
  (text) => {
    expect(findBundleViolations(buildBundle({ code: `load("https://${text}/")` }))).toEqual([
      `app.js: contains "${text}"`,
    ]);
  },
);

test('source maps in another path format do not pass unchecked', () => {
  expect(findMissingSources([buildBundle({ sources: ['index.ts', 'dev/app/index.ts'] })])).toContain(
    '/index.ts',
  );
});
