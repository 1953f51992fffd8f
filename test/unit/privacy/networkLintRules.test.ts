import { Linter } from 'eslint';
import globals from 'globals';

import networkRules from '../../../eslint.network.config';

function countErrors(code: string, filename: string): number {
  const baseConfig = {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  };
  return new Linter().verify(code, [baseConfig, ...networkRules], filename).length;
}

test.each([
  'fetch(url)',
  'globalThis.fetch(url)',
  'global.fetch(url)',
  'new XMLHttpRequest()',
  'new window.WebSocket(url)',
  'new EventSource(url)',
  'new Image().src = url',
  'navigator.sendBeacon(url)',
  'window.open(url)',
  "import axios from 'axios'",
  "import { fetch } from 'expo/fetch'",
  "import { getAuth } from 'firebase/auth'",
  "export * from '@firebase/app'",
  "import('firebase/firestore')",
  "require('axios')",
  "import { Image } from 'react-native'",
  "import { Image } from 'expo-image'",
  "import { openURL } from 'expo-linking'",
  "import { createAudioPlayer } from 'expo-audio'",
])('%s is allowed only in src/services', (code) => {
  expect(countErrors(code, 'src/services/example.ts')).toBe(0);
  for (const filename of [
    'src/features/search/Example.tsx',
    'src/store/example.ts',
    'packages/core/src/example.ts',
  ]) {
    expect(countErrors(code, filename)).toBe(1);
  }
});
