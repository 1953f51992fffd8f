const { defineConfig } = require('eslint/config');

const message = 'Network access belongs in src/services, which records each request.';

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
  'Image',
  'Audio',
];

const NETWORK_PACKAGE_PATTERN =
  /^(axios|axios-retry|@?firebase|expo\/fetch|expo-audio|expo-file-system|expo-linking)(\/|$)/;

/** `no-restricted-imports` checks neither `import()` nor `require()`. */
const noDynamicNetworkImport = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    function checkSource(node) {
      if (NETWORK_PACKAGE_PATTERN.test(node?.value)) context.report({ node, message });
    }
    return {
      ImportExpression: (node) => checkSource(node.source),
      'CallExpression[callee.name="require"]': (node) => checkSource(node.arguments[0]),
    };
  },
};

function restrictImports(extraPaths) {
  const reactNativePath = {
    name: 'react-native',
    importNames: ['Image', 'ImageBackground', 'Linking', 'Networking'],
    message,
  };
  return [
    'error',
    {
      paths: [reactNativePath, ...extraPaths],
      patterns: [{ regex: NETWORK_PACKAGE_PATTERN.source, message }],
    },
  ];
}

module.exports = defineConfig([
  {
    files: ['index.ts', 'src/**', 'packages/**'],
    ignores: ['src/services/**', 'src/sync/firebase/**'],
    plugins: { privacy: { rules: { 'no-dynamic-network-import': noDynamicNetworkImport } } },
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_GLOBALS.map((name) => ({ name, message })),
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'sendBeacon', message },
        { object: 'window', property: 'open', message },
      ],
      'no-restricted-imports': restrictImports([
        { name: 'expo-image', message: 'Use CoverImage, which records its request.' },
      ]),
      'privacy/no-dynamic-network-import': 'error',
    },
  },
  // AppLogo shows a bundled file.
  {
    files: ['src/components/anime/CoverImage.tsx', 'src/components/AppLogo.tsx'],
    rules: { 'no-restricted-imports': restrictImports([]) },
  },
]);
