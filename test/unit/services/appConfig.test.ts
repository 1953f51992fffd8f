import { parseAppConfig } from '@/services/appConfig';

it('names every missing or invalid variable', () => {
  expect(() =>
    parseAppConfig({ EXPO_PUBLIC_FUNCTIONS_URL: 'http://functions.test', EXPO_PUBLIC_FIREBASE_API_KEY: ' ' }),
  ).toThrow(
    'EXPO_PUBLIC_FUNCTIONS_URL must be an https URL; EXPO_PUBLIC_FIREBASE_API_KEY is empty; EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set',
  );
});

it('removes spaces and a trailing slash', () => {
  const environment = {
    EXPO_PUBLIC_FUNCTIONS_URL: ' https://functions.test/ ',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  };
  expect(parseAppConfig(environment)).toEqual({
    functionsUrl: 'https://functions.test',
    firebaseApiKey: 'key',
    firebaseProjectId: 'project',
  });
});
