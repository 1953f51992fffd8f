export { SeasonLinks } from './components/SeasonLinks';
