import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { useLayout } from '@/hooks/useLayout';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import type { AnimeTitles } from '@mitacho/core/catalogue/anime';

import { useTitleCopy } from '../hooks/useTitleCopy';

const LONG_TITLE_LENGTH = 20;

interface TitleBlockProps {
  title: string;
  titles: AnimeTitles | undefined;
  isLoading: boolean;
}

/** The title in the preferred language, above the other two. */
export const TitleBlock = memo(function TitleBlock({ title, titles, isLoading }: TitleBlockProps) {
  const { t } = useTranslation();
  const { isNarrow, isWide } = useLayout();
  const { copyResult, getCopyProps } = useTitleCopy();
  if (isLoading) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="85%" height={24} />
        <SkeletonBlock width="55%" height={12} />
      </Skeleton>
    );
  }
  const otherTitles = [...new Set([titles?.titleJa, titles?.titleRomaji, titles?.titleEn])].filter(
    (text): text is string => Boolean(text) && text !== title,
  );
  const phoneVariant = title.length > LONG_TITLE_LENGTH || isNarrow ? 'heading' : 'title';
  return (
    <View style={styles.titles}>
      <AppText
        {...getCopyProps(title)}
        variant={isWide ? 'display' : phoneVariant}
        headingLevel={1}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </AppText>
      {otherTitles.map((text) => (
        <AppText
          key={text}
          {...getCopyProps(text)}
          variant={isWide ? 'body' : 'caption'}
          color="secondaryText"
          numberOfLines={2}
        >
          {text}
        </AppText>
      ))}
      {copyResult && (
        <AppText role="alert" aria-live="polite" variant="captionBold" color="accentText">
          {t(`detail.titleCopy.${copyResult}`)}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ titles: { gap: 2 }, skeleton: { gap: spacing.sm } });
