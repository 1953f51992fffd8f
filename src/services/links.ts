import { canOpenURL, openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';

import { httpUrlSchema } from '@mitacho/core/primitives';

import type { NetworkLog } from './networkLog';

const X_ACCOUNT_PATTERN = /^https:\/\/x\.com\/(\w+)$/;

/** Opens an X account in the X app when it is installed, and everything else in the browser. */
async function openExternalUrl(url: string): Promise<void> {
  // This opens a new tab without an opener, whereas expo-linking would replace the app's own page.
  if (Platform.OS === 'web') return void (await Linking.openURL(url));
  const handle = X_ACCOUNT_PATTERN.exec(url)?.[1];
  const appUrl = handle && `twitter://user?screen_name=${handle}`;
  // canOpenURL rejects in a host app that has not declared the scheme, such as Expo Go.
  await openURL(appUrl && (await canOpenURL(appUrl).catch(() => false)) ? appUrl : url);
}

export interface LinkService {
  /** Rejects when `url` is not an http or https address, or when no app can open it. */
  openLink: (url: string) => Promise<void>;
}

export function createLinkService(networkLog: NetworkLog): LinkService {
  return {
    async openLink(url) {
      if (!httpUrlSchema.safeParse(url).success) throw new Error('url must be an http or https address');
      networkLog.recordRequest({ purpose: 'link', method: 'GET', url });
      await openExternalUrl(url);
    },
  };
}
