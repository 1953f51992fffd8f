import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';

interface HeaderActionsProps {
  isSearchOpen: boolean;
  onToggleSearch: () => void;
}

export const HeaderActions = memo(function HeaderActions({
  isSearchOpen,
  onToggleSearch,
}: HeaderActionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <IconButton
        variant={isSearchOpen ? 'tinted' : 'outlined'}
        icon={isSearchOpen ? 'close' : 'search'}
        label={t(isSearchOpen ? 'library.search.close' : 'library.search.open')}
        onPress={onToggleSearch}
      />
      <IconButton
        variant="outlined"
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
});
