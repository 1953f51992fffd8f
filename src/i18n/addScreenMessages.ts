import { once } from 'es-toolkit/function/once';

import { screenMessages as en } from './en/screenMessages';
import { getI18n } from './getI18n';
import { screenMessages as ja } from './ja/screenMessages';

/** Adds the messages that only lazy screens use, which keeps them out of the first screen's bundle. */
export const addScreenMessages = once(() => {
  getI18n('en').addResourceBundle('en', 'translation', en);
  getI18n('ja').addResourceBundle('ja', 'translation', ja);
});
