import { canOpenURL, openURL } from 'expo-linking';

const X_ACCOUNT_PATTERN = /^https:\/\/x\.com\/(\w+)$/;

/** Opens an X account in the X app when it is installed, and everything else in the browser. */
export async function openExternalUrl(url: string): Promise<void> {
  const handle = X_ACCOUNT_PATTERN.exec(url)?.[1];
  const appUrl = handle && `twitter://user?screen_name=${handle}`;
  // canOpenURL rejects in a host app that has not declared the scheme, such as Expo Go.
  await openURL(appUrl && (await canOpenURL(appUrl).catch(() => false)) ? appUrl : url);
}
