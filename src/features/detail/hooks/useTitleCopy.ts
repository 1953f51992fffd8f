import { useEffect, useState } from 'react';
import { Platform, type TextProps } from 'react-native';

import { useServices } from '@/hooks/useServices';

const RESULT_DURATION_MS = 2_000;

/** A phone copies a title on a long press, because its selectable text cannot have controlled line breaks. */
export function useTitleCopy() {
  const { clipboard, haptics } = useServices();
  const [copyResult, setCopyResult] = useState<'copied' | 'failed'>();

  useEffect(() => {
    if (!copyResult) return;
    const timer = setTimeout(() => setCopyResult(undefined), RESULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [copyResult]);

  async function copyTitle(title: string) {
    haptics.playImpact();
    setCopyResult((await clipboard.copyText(title)) ? 'copied' : 'failed');
  }

  function getCopyProps(title: string): TextProps {
    return Platform.OS === 'web' ? { selectable: true } : { onLongPress: () => void copyTitle(title) };
  }

  return { copyResult, getCopyProps };
}
