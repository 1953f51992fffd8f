const message = 'Network access belongs in src/services.';

module.exports = {
  files: ['src/**', 'packages/**'],
  ignores: ['src/services/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message })),
    ],
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: ['axios', 'firebase', 'firebase/*'], message }] },
    ],
  },
};
