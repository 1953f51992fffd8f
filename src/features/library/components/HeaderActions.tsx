import { useRouter } from 'expo-router';
import { type ComponentProps, memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { OptionRow } from '@/components/controls/OptionRow';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';
import { TagListSheet } from './TagListSheet';
import { type LibrarySheetName, useLibraryActions } from '../hooks/useLibraryActions';
import type { LibraryScreenModel } from '../hooks/useLibraryScreen';

const BUTTON_COUNTS = { compact: 2, wide: 5 };

const MemoizedIconButton = memo(IconButton);

/** The header renders on every edit, keystroke and segment switch, which seldom change a button. */
function HeaderButton({ onPress, ...props }: ComponentProps<typeof IconButton> & { onPress: () => void }) {
  return <MemoizedIconButton {...props} onPress={useLatestCallback(onPress)} />;
}

/** The first actions are buttons, and the others are in a menu. */
export function HeaderActions({ model }: { model: LibraryScreenModel }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isWide } = useLayout();
  const [openSheet, setOpenSheet] = useState<LibrarySheetName | 'menu'>();
  const closeSheet = () => setOpenSheet(undefined);
  const actions = useLibraryActions(model, setOpenSheet);
  const { activeStatus, listedEntries, query, selection } = model;
  const buttonCount = BUTTON_COUNTS[isWide && !selection.selectedIds ? 'wide' : 'compact'];

  return (
    <View style={styles.actions}>
      {actions.slice(0, buttonCount).map(({ id, icon, label, isActive, isDisabled, onPress }) => (
        <HeaderButton
          key={id}
          variant={isActive ? 'tinted' : 'plain'}
          icon={icon}
          iconSize={21}
          label={label}
          disabled={isDisabled}
          onPress={onPress}
        />
      ))}
      {selection.selectedIds ? (
        <Button variant="text" label={t('common.actions.done')} onPress={selection.stopSelection} />
      ) : (
        <>
          <HeaderButton
            icon="ellipsis-horizontal-circle-outline"
            iconSize={23}
            label={t('library.menu')}
            onPress={() => setOpenSheet('menu')}
          />
          <HeaderButton
            icon="settings-outline"
            iconSize={21}
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      )}
      {openSheet === 'menu' && (
        <BottomSheet title={t('library.menu')} onClose={closeSheet}>
          <View>
            {actions.slice(buttonCount).map(({ id, icon, label, isDisabled, onPress }) => (
              <OptionRow
                key={id}
                role="button"
                label={label}
                leading={<Icon name={icon} color="accentText" />}
                disabled={isDisabled}
                onPress={() => {
                  closeSheet();
                  onPress();
                }}
              />
            ))}
          </View>
        </BottomSheet>
      )}
      {openSheet === 'sort' && <SortSheet status={activeStatus} onClose={closeSheet} />}
      {openSheet === 'filter' && (
        <FilterSheet
          filter={query.filter}
          matchCount={listedEntries.length}
          onChange={query.setFilter}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'tags' && <TagListSheet onTagReplaced={query.replaceFilterTag} onClose={closeSheet} />}
    </View>
  );
}

// The margin aligns the last icon, rather than its touch target, with the gutter.
const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -spacing.sm } });
