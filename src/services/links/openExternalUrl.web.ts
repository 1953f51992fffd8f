import { Linking } from 'react-native';

/** Opens a new tab without an opener. expo-linking would replace the app's own page. */
export async function openExternalUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}
