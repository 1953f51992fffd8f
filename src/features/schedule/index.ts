export { AiringStatus } from './components/AiringStatus';
export { useNextAiringTimes } from './hooks/useNextAiringTimes';
export { useScheduleRefresh } from './hooks/useScheduleRefresh';
