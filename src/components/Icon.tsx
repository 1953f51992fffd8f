import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo } from 'react';

import { type ColorName, colors } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** An icon renders empty until the font has loaded, and loads it again after a failure. */
export function preloadIconFont(): void {
  Ionicons.loadFont().catch(() => undefined);
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control supplies the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'secondaryText' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
