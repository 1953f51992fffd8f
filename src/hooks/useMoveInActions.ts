import { router } from 'expo-router';

/** The `sheet` parameter of the Settings route. */
export type SettingsSheetName = 'import' | 'join';

function openSettingsSheet(sheet: SettingsSheetName): void {
  router.push({ pathname: '/settings', params: { sheet } });
}

const MOVE_IN_ACTIONS = {
  openImport: () => openSettingsSheet('import'),
  openJoin: () => openSettingsSheet('join'),
};

/** Both flows run in Settings, which keeps the parsers and the sync client out of the first web load. */
export function useMoveInActions() {
  return MOVE_IN_ACTIONS;
}
