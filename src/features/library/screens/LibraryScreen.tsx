import { useAppSelector } from '@/hooks/useStore';
import { selectEntries } from '@/store/library/librarySelectors';

import { FirstRun } from '../components/FirstRun';
import { LibraryContent } from '../components/LibraryContent';

export default function LibraryScreen() {
  const isEmpty = useAppSelector((state) => selectEntries(state).length === 0);
  return isEmpty ? <FirstRun /> : <LibraryContent />;
}
