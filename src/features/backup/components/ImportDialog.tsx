import type { ImportFile } from '@mitacho/core/backup/parseImportFile';

import { ImportPreviewSheet } from './ImportPreviewSheet';
import { ImportResultDialog } from './ImportResultDialog';
import { useImportCommit } from '../hooks/useImportCommit';

/** Shows the preview of a file, and then the result of its import. */
export function ImportDialog({ file, onClose }: { file: ImportFile; onClose: () => void }) {
  const { isFirstImport, isBusy, appliedPlan, outcome, commitImport, openLibrary } = useImportCommit(
    file,
    onClose,
  );
  if (appliedPlan)
    return (
      <ImportResultDialog
        plan={appliedPlan}
        outcome={outcome}
        onOpenLibrary={openLibrary}
        onClose={onClose}
      />
    );
  return (
    <ImportPreviewSheet
      file={file}
      isFirstImport={isFirstImport}
      isBusy={isBusy}
      onConfirm={(source, mode) => void commitImport(source, mode)}
      onClose={onClose}
    />
  );
}
