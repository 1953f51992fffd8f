import { sample } from 'es-toolkit/array/sample';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useOpenDetail } from '@/hooks/useOpenDetail';

import { ITEM_MARGIN } from './LibraryItem';
import type { ListItem } from '../utils/buildListItems';

/** Picks among the listed titles, so a filter narrows the choice. */
export function RandomPickButton({ items }: { items: readonly ListItem[] }) {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  return (
    <Button
      variant="secondary"
      icon="dice-outline"
      label={t('library.pickRandom')}
      style={styles.button}
      onPress={() => openDetail(sample(items.filter((item) => typeof item === 'number')))}
    />
  );
}

const styles = StyleSheet.create({ button: { margin: ITEM_MARGIN } });
