export { RemindersButton, RemindersSection } from './components/ReminderLaunchers';
export { TitleReminderSwitch } from './components/TitleReminderSwitch';
