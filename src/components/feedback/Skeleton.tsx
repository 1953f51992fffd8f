import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTranslation } from '@/i18n/useTranslation';
import { colors } from '@/theme';

import { createTiming } from '../animation';

const PULSE_DURATION_MS = 800;

/** Pulses its children and announces them as one loading indicator. */
export function Skeleton({ style, ...props }: ViewProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.sequence([0.4, 1].map((toValue) => createTiming(opacity, toValue, PULSE_DURATION_MS))),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      {...props}
      style={[style, { opacity }]}
    />
  );
}

export function SkeletonBlock(style: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>) {
  return <View style={[styles.block, style]} />;
}

const styles = StyleSheet.create({ block: { borderRadius: 4, backgroundColor: colors.border } });
