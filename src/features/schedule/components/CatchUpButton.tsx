import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useEntryEditor } from '@/features/entry';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { catchUpProgress } from '@/store/library/editProgress';
import { colors, COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

interface CatchUpButtonProps {
  animeId: number;
  /** The aired episodes that have not been watched. */
  episodeCount: number;
  style?: StyleProp<ViewStyle>;
  onBeforeCatchUp?: () => void;
}

/** Shows "3 behind", and records those episodes as watched today. */
export function CatchUpButton({ animeId, episodeCount, style, onBeforeCatchUp }: CatchUpButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title, progress } = useEntryEditor({ animeId });
  const unwatched = t('schedule.unwatchedCount', { episodeCount });
  const episodeNumber = progress + episodeCount;
  return (
    <Touchable
      aria-label={t('schedule.catchUp', { unwatched, title, episodeNumber })}
      style={[styles.target, style]}
      onPress={() => {
        onBeforeCatchUp?.();
        dispatch(catchUpProgress({ animeId }, episodeNumber));
      }}
    >
      <View style={styles.pill}>
        <AppText
          variant="badge"
          color="warning"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {unwatched}
        </AppText>
        <Icon name="checkmark-done" size={13} color="warning" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'flex-start', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 7,
    paddingVertical: spacing.xs - 1,
    borderWidth: 1,
    borderColor: colors.warning,
    borderRadius: radii.pill,
    backgroundColor: colors.imageBadge,
  },
  label: { flexShrink: 1 },
});
