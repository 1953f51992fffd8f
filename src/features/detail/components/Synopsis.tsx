import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type { AnimeCache } from '@mitacho/core/catalogue/anime';

import { ExternalLink } from './ExternalLink';
import { usePrefersEnglish } from '../hooks/usePrefersEnglish';

const LICENCE_URL = 'https://creativecommons.org/licenses/by-sa/4.0/';
const COLLAPSED_LINE_COUNT = 6;
/** The character counts that exceed the collapsed lines on every phone. */
const LONG_TEXT_LENGTH = { ja: 200, en: 420 };

interface SynopsisTextProps {
  text: string;
  language: 'ja' | 'en';
  label?: string;
  source?: AnimeCache['synopsisSource'];
}

function SynopsisText({ text, language, label, source }: SynopsisTextProps) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = !isWide && text.length > LONG_TEXT_LENGTH[language];
  return (
    <View>
      {label ? (
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      ) : null}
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
      </View>
      {source && (
        <View style={styles.row}>
          <View style={styles.source}>
            <ExternalLink url={source.url} label={t('detail.synopsis.source', { title: source.title })} />
          </View>
          <ExternalLink url={LICENCE_URL} label={t('detail.synopsis.licence')} />
        </View>
      )}
    </View>
  );
}

export function Synopsis({ anime: { synopsisJa, synopsisEn, synopsisSource } }: { anime: AnimeCache }) {
  const { t } = useTranslation();
  const prefersEnglish = usePrefersEnglish();
  const english = { language: 'en', text: synopsisEn ?? '' } as const;

  if (!synopsisJa)
    return (
      <View>
        <View style={styles.note}>
          <Icon name="language-outline" size={15} color="warning" />
          <AppText variant="caption" color="warning" style={styles.noteText}>
            {t('detail.synopsis.untranslated')}
          </AppText>
        </View>
        <SynopsisText {...english} />
      </View>
    );

  if (prefersEnglish && synopsisEn) return <SynopsisText {...english} />;

  const japanese = { language: 'ja', text: synopsisJa, source: synopsisSource } as const;
  if (synopsisSource && synopsisSource.scope !== 'title')
    return (
      <View style={styles.stories}>
        <SynopsisText {...japanese} label={t('detail.synopsis.seriesStory')} />
        {synopsisEn ? <SynopsisText {...english} label={t('detail.synopsis.titleStory')} /> : null}
      </View>
    );

  return <SynopsisText {...japanese} />;
}

const styles = StyleSheet.create({
  stories: { gap: spacing.md },
  label: { marginBottom: spacing.xs },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.sm },
  noteText: { flex: 1 },
  row: { flexDirection: 'row', columnGap: spacing.md },
  source: { flexShrink: 1 },
  actions: { flexWrap: 'wrap', marginHorizontal: -spacing.sm },
});
