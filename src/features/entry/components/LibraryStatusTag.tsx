import { StyleSheet, View } from 'react-native';

import { STATUS_ICON_NAMES } from '@/components/anime/StatusIcon';
import { AppText } from '@/components/AppText';
import { Tag } from '@/components/Tag';
import { useAppSelector } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { selectEntry } from '@/store/library/librarySelectors';
import { colors, radii, statusColorNames } from '@/theme';

interface LibraryStatusTagProps {
  animeId: number;
  /** Covers the bottom of its parent and takes no space, so a row's height does not depend on the library. */
  isOnCover?: boolean;
}

/** Renders nothing for a title that is not in the library. */
export function LibraryStatusTag({ animeId, isOnCover }: LibraryStatusTagProps) {
  const { t } = useTranslation();
  const entry = useAppSelector((state) => selectEntry(state, animeId));
  if (!entry) return null;
  const { status, inactiveReason } = entry;
  const color = inactiveReason ? 'secondaryText' : statusColorNames[status];
  const label = t(inactiveReason ? `common.inactiveReason.${inactiveReason}` : `common.status.${status}`);
  if (isOnCover) {
    return (
      <View style={styles.strip}>
        <AppText variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {label}
        </AppText>
      </View>
    );
  }
  const inactiveIcon = inactiveReason === 'dropped' ? 'stop' : 'pause';
  return <Tag icon={inactiveReason ? inactiveIcon : STATUS_ICON_NAMES[status]} color={color} label={label} />;
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: 2,
    borderBottomLeftRadius: radii.cover,
    borderBottomRightRadius: radii.cover,
    backgroundColor: colors.imageBadge,
  },
  label: { fontSize: 10, textAlign: 'center' },
});
