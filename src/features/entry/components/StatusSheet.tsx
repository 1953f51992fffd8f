import { StatusIcon } from '@/components/anime/StatusIcon';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { useTranslation } from '@/i18n/useTranslation';
import type { EditTarget } from '@/store/library/entryEditorSlice';
import { LIBRARY_STATUSES, type LibraryStatus } from '@mitacho/core/library/libraryEntry';

import { useEntryEditor } from '../hooks/useEntryEditor';

interface StatusSheetProps {
  title: string;
  value: LibraryStatus | undefined;
  onSelect: (status: LibraryStatus) => void;
  onClose: () => void;
}

export function StatusSheet(props: StatusSheetProps) {
  const { t } = useTranslation();
  const options = LIBRARY_STATUSES.map((value) => ({
    value,
    label: t(`common.status.${value}`),
    leading: <StatusIcon status={value} />,
  }));
  return <OptionSheet {...props} options={options} />;
}

export function QuickAddSheet({ target, onClose }: { target: EditTarget; onClose: () => void }) {
  const { entry, title, applyEdit } = useEntryEditor(target);
  return (
    <StatusSheet
      title={title}
      value={entry?.status}
      onSelect={(status) => applyEdit({ type: 'status', status })}
      onClose={onClose}
    />
  );
}
