import { createLanguageHook } from '@/hooks/createLanguageHook';

import { createScheduleFormatters } from '../utils/createScheduleFormatters';

export const useScheduleFormatters = createLanguageHook(createScheduleFormatters);
