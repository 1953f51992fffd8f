import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createScheduleFormatters } from '../utils/createScheduleFormatters';

export function useScheduleFormatters() {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  return useMemo(() => createScheduleFormatters(t, language), [t, language]);
}
