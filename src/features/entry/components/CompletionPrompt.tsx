import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';

import { ScorePicker } from './ScorePicker';
import { SequelSection } from './SequelSection';
import { useEntryEditor } from '../hooks/useEntryEditor';

/** A sheet grows upwards, so a sequel that loads late moves neither the scores nor the buttons. */
export function CompletionPrompt({ animeId, onClose }: { animeId: number; onClose: () => void }) {
  const { t } = useTranslation();
  const { entry, title, applyEdit } = useEntryEditor({ animeId });
  const footer = (
    <>
      <Button
        label={t('entry.completionPrompt.confirm')}
        onPress={() => {
          onClose();
          applyEdit({ type: 'status', status: 'completed' });
        }}
      />
      <Button variant="secondary" label={t('entry.completionPrompt.cancel')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={t('entry.completionPrompt.title')} footer={footer} onClose={onClose}>
      <AppText color="bodyText">{t('entry.completionPrompt.message', { title })}</AppText>
      <SequelSection animeId={animeId} />
      <ScorePicker
        userScore={entry?.userScore}
        onChange={(userScore) => applyEdit({ type: 'score', userScore })}
      />
    </BottomSheet>
  );
}
