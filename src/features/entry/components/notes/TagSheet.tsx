import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';

import { DiscardTextDialog } from './DiscardTextDialog';
import { TagEditor, type TagEditorHandle } from './TagEditor';
import { useEntryEditor } from '../../hooks/useEntryEditor';

export function TagSheet({ animeId, onClose }: { animeId: number; onClose: () => void }) {
  const { t } = useTranslation();
  const { entry, applyEdit } = useEntryEditor({ animeId });
  const editorRef = useRef<TagEditorHandle>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = () => (editorRef.current?.submitText() === false ? setIsConfirming(true) : onClose());
  return (
    <>
      <BottomSheet
        title={t('entry.tags.label')}
        onClose={requestClose}
        footer={<Button label={t('common.actions.done')} onPress={requestClose} />}
      >
        <TagEditor
          ref={editorRef}
          tags={entry?.tags ?? []}
          onAdd={(addedTags) => applyEdit({ type: 'tags', addedTags, removedTags: [] })}
          onRemove={(tag) => applyEdit({ type: 'tags', addedTags: [], removedTags: [tag] })}
        />
      </BottomSheet>
      {isConfirming && <DiscardTextDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
