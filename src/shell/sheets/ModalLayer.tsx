import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

export interface ModalLayerProps {
  title: string;
  isOpen: boolean;
  isTop: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Not a native `Modal`: iOS drops one that is presented while another is open or closing. */
export function ModalLayer({ isTop, onClose, children }: ModalLayerProps) {
  // Blurs an input that is covered or leaving. It runs before a new `autoFocus` input reports its focus.
  useLayoutEffect(() => Keyboard.dismiss(), [isTop]);

  const requestClose = useLatestCallback(onClose);
  useEffect(() => {
    if (!isTop) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTop, requestClose]);

  return (
    <View
      collapsable={false}
      aria-modal={isTop}
      aria-hidden={!isTop}
      pointerEvents={isTop ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      {children}
    </View>
  );
}
