import { createContext, type ReactNode, use, useId, useLayoutEffect } from 'react';

export interface BottomSheetProps {
  title: string;
  /** Called by the close button, the scrim, a drag, Escape and Android's back button. It may refuse by doing nothing. */
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no scroll view, for children that are a virtualized list. */
  hasListContent?: boolean;
  /** Centres the sheet on phones too, and disables the scrim. */
  isDialog?: boolean;
  testID?: string;
}

/** Opens or updates the sheet `id`, or closes it when `props` is null. */
export const SheetHostContext = createContext<(id: string, props: BottomSheetProps | null) => void>(() => {
  throw new Error('BottomSheet requires a SheetHost ancestor.');
});

export const HasOpenSheetContext = createContext(false);

/** Open while it is mounted. `SheetHost` renders the content, which therefore cannot read a screen's contexts. */
export function BottomSheet(props: BottomSheetProps) {
  const id = useId();
  const setSheet = use(SheetHostContext);
  useLayoutEffect(() => setSheet(id, props), [id, props, setSheet]);
  useLayoutEffect(() => () => setSheet(id, null), [id, setSheet]);
  return null;
}
