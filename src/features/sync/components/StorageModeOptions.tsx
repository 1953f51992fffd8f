import { View } from 'react-native';

import { SettingsRow } from '@/components/controls/SettingsGroup';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import type { Settings } from '@mitacho/core/settings';

const OPTIONS = [
  { mode: 'local', icon: 'phone-portrait-outline' },
  { mode: 'cloud', icon: 'cloud-outline' },
] as const;

interface StorageModeOptionsProps {
  selectedMode: Settings['storageMode'];
  onSelect: (mode: Settings['storageMode']) => void;
}

export function StorageModeOptions({ selectedMode, onSelect }: StorageModeOptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('sync.title')}>
      {OPTIONS.map(({ mode, icon }) => {
        const isSelected = mode === selectedMode;
        return (
          <SettingsRow
            key={mode}
            testID={`storage-mode-${mode}`}
            role="radio"
            aria-checked={isSelected}
            icon={icon}
            label={t(`sync.mode.${mode}`)}
            description={t(`sync.mode.${mode}Hint`)}
            trailing={
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? 'accentText' : 'secondaryText'}
              />
            }
            onPress={() => onSelect(mode)}
          />
        );
      })}
    </View>
  );
}
