import type { ImportFileResult } from '@mitacho/core/backup/parseImportFile';

import { ImportPreviewSheet } from './ImportPreviewSheet';
import { ImportProblemDialog } from './ImportProblemDialog';
import { ImportResultDialog } from './ImportResultDialog';
import { useImportCommit } from '../hooks/useImportCommit';

/** Shows why a file was rejected, or its preview and then the result of the import. */
export function ImportDialog({ result, onClose }: { result: ImportFileResult; onClose: () => void }) {
  const { appliedPlan, outcome, commitImport } = useImportCommit();
  const { file, problem } = result;
  if (!file) return <ImportProblemDialog problem={problem} onClose={onClose} />;
  if (appliedPlan) return <ImportResultDialog plan={appliedPlan} outcome={outcome} onClose={onClose} />;
  return (
    <ImportPreviewSheet
      file={file}
      onSelectMode={(mode) => void commitImport(file, mode)}
      onClose={onClose}
    />
  );
}
