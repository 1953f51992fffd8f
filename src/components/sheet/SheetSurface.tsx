import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

export interface SheetSurfaceProps {
  header: ReactElement;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  onClose: () => void;
}

export function SheetSurface({ header, children, style, onClose }: SheetSurfaceProps) {
  return (
    <View style={style} onAccessibilityEscape={onClose}>
      {header}
      {children}
    </View>
  );
}
