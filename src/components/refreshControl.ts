import { colors } from '@/theme';

export const REFRESH_CONTROL_COLORS = {
  tintColor: colors.accentText,
  colors: [colors.accentText],
  progressBackgroundColor: colors.surface,
};
