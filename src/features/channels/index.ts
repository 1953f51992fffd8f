export { TitleChannels } from './components/TitleChannels';
