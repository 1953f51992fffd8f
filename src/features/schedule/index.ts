export { AiringStatus } from './components/AiringStatus';
export { CatchUpButton } from './components/CatchUpButton';
export { useScheduleRefresh } from './hooks/useScheduleRefresh';
export { useReminderScheduling } from './hooks/useReminderScheduling';
export { useScheduleFormatters } from './hooks/useScheduleFormatters';
export { joinParts } from './utils/createScheduleFormatters';
