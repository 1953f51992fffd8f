import { createLanguageHook } from '@/hooks/createLanguageHook';
import { createFormatters } from '@/i18n/createFormatters';

import { createStatsFormatters } from '../utils/createStatsFormatters';

export const useStatsFormatters = createLanguageHook((t, language) =>
  createStatsFormatters(t, language, createFormatters(t, language)),
);
