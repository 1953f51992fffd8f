import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import { type ImportFileResult, readImportFile } from '@mitacho/core/backup/parseImportFile';

export function useImportPicker() {
  const { files } = useServices();
  const { result, isPending, hasFailed, runOperation, resetOperation } =
    useAsyncOperation<ImportFileResult>();

  // Some browsers never report a cancelled picker, so the operation starts only when a file is chosen.
  const pickFile = () =>
    files.pickFile().then(
      (file) => file && runOperation(() => readImportFile(file).finally(() => file.release())),
      (error: Error) => runOperation(() => Promise.reject(error)),
    );

  return { pickedImport: result, isReading: isPending, hasFailed, pickFile, closeDialog: resetOperation };
}
