import { getScreen } from '@/shell/screenLoader';

export default getScreen('BrowseScreen');
