import { useState } from 'react';

import { useAsyncOperation } from '@/hooks/useAsyncOperation';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { mapAnilistIds } from '@/store/metadata/mapAnilistIds';
import { type ImportFileResult, type PickedFile, readImportFile } from '@mitacho/core/backup/parseImportFile';

export function useImportPicker() {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number>();
  const { result, isPending, hasFailed, runOperation, resetOperation } =
    useAsyncOperation<ImportFileResult>();

  const readFile = (file: PickedFile, signal: AbortSignal) =>
    readImportFile(file, {
      mapAnilistIds: (anilistIds, onProgress) => dispatch(mapAnilistIds(anilistIds, { signal, onProgress })),
      onProgress: setProgress,
    }).finally(() => {
      setProgress(undefined);
      file.release();
    });

  // Some browsers never report a cancelled picker, so the operation starts only when a file is chosen.
  const pickFile = () =>
    files.pickFile().then(
      (file) => file && runOperation((signal) => readFile(file, signal)),
      (error: Error) => runOperation(() => Promise.reject(error)),
    );

  return {
    pickedImport: result,
    isReading: isPending,
    progress,
    hasFailed,
    pickFile,
    closeDialog: resetOperation,
  };
}
