import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type BottomSheetProps, HasOpenSheetContext, SheetHostContext } from '@/components/sheet/BottomSheet';

import { Sheet } from './Sheet';

interface SheetRequest {
  id: string;
  props: BottomSheetProps;
  /** False during the exit animation. */
  isOpen: boolean;
}

/** Stacks every `BottomSheet` of `children` above them, in the order of opening. Only the top sheet takes input. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheets, setSheets] = useState<SheetRequest[]>([]);
  const topSheetId = sheets.findLast(({ isOpen }) => isOpen)?.id;

  const setSheet = useCallback((id: string, props: BottomSheetProps | null) => {
    setSheets((current) =>
      props && !current.some((sheet) => sheet.id === id)
        ? [...current, { id, props, isOpen: true }]
        : current.map((sheet) =>
            sheet.id === id ? { id, props: props ?? sheet.props, isOpen: !!props } : sheet,
          ),
    );
  }, []);
  const removeSheet = useCallback(
    (id: string) => setSheets((current) => current.filter((sheet) => sheet.id !== id)),
    [],
  );

  return (
    <SheetHostContext value={setSheet}>
      <View
        collapsable={false}
        style={styles.content}
        importantForAccessibility={topSheetId ? 'no-hide-descendants' : 'auto'}
      >
        <HasOpenSheetContext value={topSheetId !== undefined}>{children}</HasOpenSheetContext>
      </View>
      {sheets.map(({ id, props, isOpen }) => (
        <Sheet key={id} {...props} id={id} isOpen={isOpen} isTop={id === topSheetId} onExited={removeSheet} />
      ))}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
