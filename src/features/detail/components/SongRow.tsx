import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { describeRequestFailure } from '@/components/feedback/EmptyState';
import { Tag } from '@/components/Tag';
import { useTranslation } from '@/i18n/useTranslation';
import type { ThemeSong } from '@mitacho/core/catalogue/animeDetail';

import { ExternalLink } from './ExternalLink';
import { PlayButton } from './PlayButton';
import { rowStyles } from './RowList';
import type { PreviewState } from '../hooks/useSongPreviews';

interface SongRowProps {
  themeSong: ThemeSong;
  state: PreviewState;
  storeUrl: string | undefined;
  isOnline: boolean;
  onToggle: () => void;
}

function describeState(t: TFunction, state: PreviewState): string | undefined {
  if (state.type === 'noPreview') return t('detail.songs.noPreview');
  if (state.type === 'failed')
    return state.code ? describeRequestFailure(t, state.code) : t('detail.songs.playbackFailed');
  return state.type === 'loading' && state.isRateLimited ? t('common.retrying') : undefined;
}

export function SongRow({
  themeSong: { kind, order, song, artist },
  state,
  storeUrl,
  isOnline,
  onToggle,
}: SongRowProps) {
  const { t } = useTranslation();
  const stateText = describeState(t, state);
  return (
    <View testID={`detail-song-${kind}${order}`} style={rowStyles.row}>
      <PlayButton songTitle={song} state={state} isOnline={isOnline} onPress={onToggle} />
      <View style={rowStyles.text}>
        <AppText variant="label">{song}</AppText>
        <View style={styles.artistLine}>
          <View>
            <Tag color={kind === 'OP' ? 'info' : 'favourite'} label={`${kind}${order}`} />
          </View>
          <AppText variant="caption" color="secondaryText" numberOfLines={2} style={rowStyles.text}>
            {artist}
          </AppText>
        </View>
        {stateText && (
          <AppText
            role="status"
            aria-live="polite"
            variant="caption"
            color={state.type === 'noPreview' ? 'secondaryText' : 'warning'}
          >
            {stateText}
          </AppText>
        )}
      </View>
      {storeUrl && (
        <ExternalLink
          url={storeUrl}
          label={t('detail.songs.store')}
          accessibleLabel={t('detail.songs.openStore', { song })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ artistLine: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
