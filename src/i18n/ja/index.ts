import { launchMessages } from './launchMessages';
import { screenMessages } from './screenMessages';

export const ja = { ...launchMessages, ...screenMessages };
