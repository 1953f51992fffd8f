import { z } from 'zod';

export interface AppConfig {
  /** The address under which each Cloud Function is served by its name, without a trailing slash. */
  functionsUrl: string;
  firebaseApiKey: string;
  firebaseProjectId: string;
}

const requiredText = z.string({ error: 'is not set' }).trim().min(1, 'is empty');

const environmentSchema = z.object({
  EXPO_PUBLIC_FUNCTIONS_URL: requiredText.regex(/^https:\/\/[^\s/]\S*$/, 'must be an https URL'),
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredText,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredText,
});

/** Throws an error that names each missing or invalid variable of `environment`. */
export function parseAppConfig(environment: Record<string, unknown>): AppConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid app configuration: ${problems.join('; ')}`);
  }
  return {
    functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
    firebaseApiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
    firebaseProjectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
}
