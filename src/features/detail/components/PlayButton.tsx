import { ActivityIndicator, StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii } from '@/theme';

import type { PreviewState } from '../hooks/useSongPreviews';

const RING_WIDTH = 3;
const RING_CENTER = MIN_TOUCH_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};

const ACTION_BY_STATE = {
  idle: 'play',
  noPreview: 'play',
  loading: 'stop',
  progress: 'stop',
  failed: 'retry',
} as const;
const ICON_BY_ACTION = { play: 'play', stop: 'stop', retry: 'refresh' } as const;

interface PlayButtonProps {
  songTitle: string;
  state: PreviewState;
  isOnline: boolean;
  onPress: () => void;
}

export function PlayButton({ songTitle, state, isOnline, onPress }: PlayButtonProps) {
  const { t } = useTranslation();
  const action = ACTION_BY_STATE[state.type];
  return (
    <Touchable
      aria-label={t(`detail.songs.${action}`, { song: songTitle })}
      aria-busy={state.type === 'loading'}
      disabled={state.type === 'noPreview' || (!isOnline && action !== 'stop')}
      style={styles.button}
      onPress={onPress}
    >
      {state.type === 'progress' && (
        <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} style={styles.ring}>
          <Circle {...RING_PROPS} stroke={colors.accentOutline} />
          <Circle
            {...RING_PROPS}
            testID="preview-progress"
            stroke={colors.accentBright}
            strokeLinecap="round"
            strokeDasharray={RING_LENGTH}
            strokeDashoffset={RING_LENGTH * (1 - state.fraction)}
          />
        </Svg>
      )}
      {state.type === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      ) : (
        <Icon name={ICON_BY_ACTION[action]} size={18} color="accentBright" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
