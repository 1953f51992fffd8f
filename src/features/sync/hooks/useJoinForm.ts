import { useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { joinWithCode } from '@/sync/engine/syncAccount';
import { parseSyncCode, SYNC_CODE_LENGTH, type SyncCodeProblem } from '@mitacho/core/sync/syncCode';

import { useSyncOperation } from './useSyncOperation';

export function useJoinForm(onJoined: () => void) {
  const { t } = useTranslation();
  const { isBusy, errorMessage, clearError, startOperation } = useSyncOperation({ onSuccess: onJoined });
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<SyncCodeProblem>();

  function describeProblem(codeProblem: SyncCodeProblem) {
    return codeProblem.type === 'invalidCharacter'
      ? t('sync.join.invalidCharacter', { character: codeProblem.character })
      : t('sync.join.invalidLength', { expectedLength: SYNC_CODE_LENGTH, length: codeProblem.length });
  }

  // The text is kept as typed, because rewriting it would interrupt a Japanese input method.
  function changeText(nextText: string) {
    setText(nextText);
    setProblem(undefined);
    clearError();
  }

  function submitCode() {
    const result = parseSyncCode(text);
    if ('problem' in result) setProblem(result.problem);
    else startOperation((signal) => joinWithCode(result.code, signal));
  }

  return {
    text,
    isBusy,
    errorMessage: problem ? describeProblem(problem) : errorMessage,
    changeText,
    submitCode,
  };
}
