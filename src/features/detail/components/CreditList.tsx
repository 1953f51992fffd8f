import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { listCredits } from '@/store/detail/detailSections';
import type { AnimeDetail, Credit } from '@mitacho/core/catalogue/animeDetail';
import { createNameKey } from '@mitacho/core/search/searchKey';

import { rowStyles } from './RowList';
import { TruncatedList } from './TruncatedList';
import { usePrefersEnglish } from '../hooks/usePrefersEnglish';

/** Fits the common roles that are one word of ten characters, such as キャラクターデザイン. */
const MIN_ROLE_WIDTH = 142;

const getSearchKey = ({ character, role, name }: Credit) => createNameKey(`${character ?? role} ${name}`);

function renderCredit({ character, role, name }: Credit) {
  return (
    <View accessible testID="detail-credit" style={rowStyles.row}>
      <AppText color="bodyText" style={styles.role}>
        {character ?? role}
      </AppText>
      {name ? <Icon name="arrow-forward" size={13} color="faint" /> : null}
      <AppText variant="label" style={rowStyles.text}>
        {name}
      </AppText>
    </View>
  );
}

export function CreditList({ detail, kind }: { detail: AnimeDetail; kind: Credit['kind'] }) {
  const { t } = useTranslation();
  const prefersEnglish = usePrefersEnglish();
  const credits = useMemo(() => listCredits(detail, kind, prefersEnglish), [detail, kind, prefersEnglish]);
  return (
    <TruncatedList
      title={t(`detail.sections.${kind}.title`)}
      items={credits}
      getSearchKey={getSearchKey}
      renderItem={renderCredit}
    />
  );
}

const styles = StyleSheet.create({ role: { flex: 1, minWidth: MIN_ROLE_WIDTH, lineHeight: 19 } });
