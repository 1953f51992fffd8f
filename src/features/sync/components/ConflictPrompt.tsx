import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/OptionRow';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useAppDispatch } from '@/hooks/useStore';
import { type ConflictChoice, conflictChoiceChanged } from '@/store/sync/syncStatusSlice';

const OPTIONS = [
  { choice: 'cloud', icon: 'cloud-outline' },
  { choice: 'phone', icon: 'phone-portrait-outline' },
] as const;

/** Asks once for all the titles on which a joining phone and the cloud differ. */
export function ConflictPrompt({ conflictCount }: { conflictCount: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(true);
  const [selectedChoice, setSelectedChoice] = useState<ConflictChoice>('cloud');

  return (
    <>
      <Button label={t('sync.status.choose')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet
          title={t('sync.conflict.title')}
          testID="sync-conflict-sheet"
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t('sync.conflict.action')}
              onPress={() => dispatch(conflictChoiceChanged(selectedChoice))}
            />
          }
        >
          <AppText color="bodyText">{t('sync.conflict.summary', { count: conflictCount })}</AppText>
          <View role="radiogroup" aria-label={t('sync.conflict.title')}>
            {OPTIONS.map(({ choice, icon }) => (
              <OptionRow
                key={choice}
                leading={<Icon name={icon} color="accentText" />}
                label={t(`sync.conflict.${choice}`)}
                description={t(`sync.conflict.${choice}Hint`)}
                isSelected={choice === selectedChoice}
                onPress={() => setSelectedChoice(choice)}
              />
            ))}
          </View>
          <AppText variant="caption" color="secondaryText">
            {t('sync.conflict.otherTitles')}
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}
