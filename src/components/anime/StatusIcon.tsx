import { statusColorNames } from '@/theme';
import type { LibraryStatus } from '@mitacho/core/library/libraryEntry';

import { Icon, type IconName } from '../Icon';

export const STATUS_ICON_NAMES = {
  want: 'bookmark',
  watching: 'eye',
  completed: 'checkmark-done',
  favourite: 'heart',
} as const satisfies Record<LibraryStatus, IconName>;

export function StatusIcon({ status, size }: { status: LibraryStatus; size?: number }) {
  return <Icon name={STATUS_ICON_NAMES[status]} color={statusColorNames[status]} size={size} />;
}
