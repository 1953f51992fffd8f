import { StyleSheet, View } from 'react-native';

import { CoverImage } from '@/components/anime/CoverImage';
import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { useTitleFormatter } from '@/hooks/useTitleFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { radii, spacing } from '@/theme';
import type { Relation } from '@mitacho/core/catalogue/animeDetail';

import { LibraryStatusTag } from './LibraryStatusTag';
import { useEntryEditor } from '../hooks/useEntryEditor';

export function SequelOffer({ relation }: { relation: Relation }) {
  const { t } = useTranslation();
  const formatTitle = useTitleFormatter();
  const { relatedId: animeId, title: titleRomaji, titleJa = null, titleEn = null, imageUrl = '' } = relation;
  const { entry, applyEdit } = useEntryEditor({ animeId });
  const title = formatTitle(animeId, { titleRomaji, titleJa, titleEn });
  return (
    <View testID={`sequel-offer-${animeId}`} style={[cardStyles.surface, styles.card]}>
      <CoverImage isStoredOnly anime={{ animeId, imageUrl }} style={styles.cover} />
      <View style={styles.text}>
        <AppText variant="captionBold" color="accentText">
          {t('detail.relations.sequel')}
        </AppText>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {entry ? (
        <LibraryStatusTag animeId={animeId} />
      ) : (
        <Button
          variant="text"
          icon="add"
          label={t('common.status.want')}
          aria-label={t('entry.completionPrompt.addSequel', { title })}
          onPress={() => applyEdit({ type: 'status', status: 'want' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  cover: { width: 44, borderRadius: radii.tag },
  text: { flex: 1, gap: 2 },
});
