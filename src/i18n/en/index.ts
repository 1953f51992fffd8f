import { launchMessages } from './launchMessages';
import { screenMessages } from './screenMessages';

export const en = { ...launchMessages, ...screenMessages };
