import { Image } from 'expo-image';
import { memo, type ReactNode, use, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { recordNativeCoverRequest } from '@/services/coverRequests';
import { CONSTANT_HEADERS } from '@/services/requestPolicy';
import { colors, COVER_ASPECT_RATIO, radii } from '@/theme';
import type { AnimeCache, CoverSize } from '@mitacho/core/catalogue/anime';

import { TimedOutCoversContext } from './TimedOutCoversContext';
import { useCoverUri } from './useCoverUri';
import { Icon } from '../Icon';

/** Without `imageUrl`, the cover is requested by id. An empty `imageUrl` means that there is none. */
export type CoverSource = Pick<AnimeCache, 'animeId'> & Partial<Pick<AnimeCache, 'imageUrl'>>;

interface CoverImageProps {
  anime: CoverSource | undefined;
  size?: CoverSize;
  /** Downloads `size` although another size is stored. Only for a title that the viewer has opened. */
  needsExactSize?: boolean;
  /** Sends no request. For a title that was selected from the library's contents, such as a sequel. */
  isStoredOnly?: boolean;
  /** Replaces the icon when no cover can be displayed. */
  fallback?: ReactNode;
  blurRadius?: number;
  /** Called when the cover, or the icon that replaces a missing one, is displayed. */
  onSettled?: (animeId: number) => void;
  /** Sets the width. The height follows from the aspect ratio. */
  style?: StyleProp<ViewStyle>;
}

export const CoverImage = memo(function CoverImage({
  anime,
  size = 'small',
  needsExactSize = false,
  isStoredOnly = false,
  fallback,
  blurRadius,
  onSettled,
  style,
}: CoverImageProps) {
  const { networkLog } = useServices();
  const { uri, isRemote, isOnline } = useCoverUri(anime?.imageUrl === '' ? undefined : anime?.animeId, {
    size,
    needsExactSize,
    isStoredOnly,
  });
  // The key includes connectivity, so that a cover that failed offline loads after reconnection.
  const requestKey = `${uri} ${isOnline}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string>();
  const hasTimedOut = anime !== undefined && use(TimedOutCoversContext).includes(anime.animeId);
  const activeUrl = hasTimedOut || failedRequestKey === requestKey ? null : uri;

  useEffect(() => {
    if (anime && activeUrl === null) onSettled?.(anime.animeId);
  }, [anime, activeUrl, onSettled]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {anime && activeUrl ? (
        <Image
          accessibilityLabel=""
          source={{ uri: activeUrl, headers: isRemote ? CONSTANT_HEADERS : undefined }}
          recyclingKey={String(anime.animeId)}
          cachePolicy={isRemote ? 'memory-disk' : 'memory'}
          loading={onSettled ? 'eager' : 'lazy'}
          blurRadius={blurRadius}
          draggable={false}
          onDisplay={() => onSettled?.(anime.animeId)}
          onLoad={({ cacheType }) => {
            if (isRemote && cacheType === 'none') recordNativeCoverRequest(networkLog, activeUrl);
          }}
          onError={() => {
            if (isRemote && isOnline) recordNativeCoverRequest(networkLog, activeUrl);
            setFailedRequestKey(requestKey);
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        activeUrl === null && (fallback || <Icon name="film-outline" size={24} color="faint" />)
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.cover,
    backgroundColor: colors.inset,
    pointerEvents: 'none',
  },
});
