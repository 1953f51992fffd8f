import type { ComponentType } from 'react';

import * as screens from './screens';

export function getScreen(name: keyof typeof screens): ComponentType {
  return screens[name];
}

/** A phone's bundle contains every screen. */
export function useScreenPreload(): void {}
