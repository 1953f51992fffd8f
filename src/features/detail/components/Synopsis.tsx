import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

import { ExternalLink } from './ExternalLink';

const LICENCE_URL = 'https://creativecommons.org/licenses/by-sa/4.0/';
const COLLAPSED_LINE_COUNT = 6;
/** The character counts that exceed the collapsed lines on every phone. */
const LONG_TEXT_LENGTH = { ja: 200, en: 420 };

export function Synopsis({ anime: { synopsisJa, synopsisEn, synopsisSource } }: { anime: AnimeCache }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isEnglishSelected, setIsEnglishSelected] = useState(false);
  const language = !synopsisJa || (isEnglishSelected && synopsisEn) ? 'en' : 'ja';
  const text = (language === 'ja' ? synopsisJa : synopsisEn) ?? '';
  const isCollapsible = !isWide && text.length > LONG_TEXT_LENGTH[language];
  return (
    <View>
      {!synopsisJa && (
        <View style={styles.note}>
          <Icon name="language-outline" size={15} color="warning" />
          <AppText variant="caption" color="warning" style={styles.noteText}>
            {t('detail.synopsis.untranslated')}
          </AppText>
        </View>
      )}
      <AppText
        color="bodyText"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      <View style={[styles.row, styles.actions]}>
        {isCollapsible && (
          <Button
            variant="text"
            aria-expanded={isExpanded}
            label={t(isExpanded ? 'detail.synopsis.readLess' : 'detail.synopsis.readMore')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {synopsisJa && synopsisEn ? (
          <Button
            variant="text"
            icon="language-outline"
            label={t(language === 'ja' ? 'detail.synopsis.showEnglish' : 'detail.synopsis.showJapanese')}
            onPress={() => setIsEnglishSelected(language === 'ja')}
          />
        ) : null}
      </View>
      {language === 'ja' && synopsisSource && (
        <View style={styles.row}>
          <View style={styles.source}>
            <ExternalLink
              url={synopsisSource.url}
              label={t('detail.synopsis.source', { title: synopsisSource.title })}
            />
          </View>
          <ExternalLink url={LICENCE_URL} label={t('detail.synopsis.licence')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.sm },
  noteText: { flex: 1 },
  row: { flexDirection: 'row', columnGap: spacing.md },
  source: { flexShrink: 1 },
  actions: { flexWrap: 'wrap', marginHorizontal: -spacing.sm },
});
