import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { CONSTANT_HEADERS } from '@/services/requestPolicy';
import { selectIsOnline } from '@/store/network/networkSlice';
import { colors, COVER_ASPECT_RATIO, radii } from '@/theme';
import type { AnimeCache, CoverSize } from '@mitacho/core/catalogue/anime';

import { Icon } from '../Icon';

/** Without `imageUrl`, the cover is requested by id. An empty `imageUrl` means that there is none. */
export type CoverSource = Pick<AnimeCache, 'animeId'> & Partial<Pick<AnimeCache, 'imageUrl'>>;

interface CoverImageProps {
  anime: CoverSource | undefined;
  size?: CoverSize;
  blurRadius?: number;
  /** Called when the cover, or the icon that replaces a missing one, is displayed. */
  onSettled?: (animeId: number) => void;
  /** Sets the width. The height follows from the aspect ratio. */
  style?: StyleProp<ViewStyle>;
}

export const CoverImage = memo(function CoverImage({
  anime,
  size = 'small',
  blurRadius,
  onSettled,
  style,
}: CoverImageProps) {
  const { animeApi, networkLog } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const url = anime && anime.imageUrl !== '' ? animeApi.getCoverUrl(anime.animeId, size) : null;
  // The key includes connectivity, so that a cover that failed offline loads after reconnection.
  const requestKey = `${url} ${isOnline}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string>();
  const activeUrl = failedRequestKey === requestKey ? null : url;

  useEffect(() => {
    if (activeUrl) networkLog.recordRequest({ purpose: 'cover', method: 'GET', url: activeUrl });
  }, [networkLog, activeUrl]);

  useEffect(() => {
    if (anime && !activeUrl) onSettled?.(anime.animeId);
  }, [anime, activeUrl, onSettled]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {anime && activeUrl ? (
        <Image
          accessibilityLabel=""
          source={{ uri: activeUrl, headers: CONSTANT_HEADERS }}
          recyclingKey={activeUrl}
          cachePolicy="memory-disk"
          loading={onSettled ? 'eager' : 'lazy'}
          blurRadius={blurRadius}
          draggable={false}
          onDisplay={() => onSettled?.(anime.animeId)}
          onError={() => setFailedRequestKey(requestKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="film-outline" size={24} color="faint" />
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
