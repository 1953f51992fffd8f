export { AiringStatus } from './components/AiringStatus';
export { CatchUpButton } from './components/CatchUpButton';
export { useScheduleRefresh } from './hooks/useScheduleRefresh';
