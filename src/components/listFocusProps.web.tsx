import { sortBy } from 'es-toolkit/array/sortBy';
import type { KeyboardEvent } from 'react';
import { View, type ViewProps } from 'react-native';

function listControls(container: Element): HTMLElement[] {
  return [...container.querySelectorAll<HTMLElement>(':not(:disabled)')].filter(
    ({ tabIndex }) => tabIndex >= 0,
  );
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const container = event.currentTarget.parentElement;
  if (event.key !== 'Tab' || !container) return;
  const cells = [...container.children] as HTMLElement[];
  const controls = sortBy(cells, ['offsetTop', 'offsetLeft']).flatMap(listControls);
  const controlIndex = controls.indexOf(event.target as HTMLElement);
  if (controlIndex === -1) return;
  const nextControl = controls[controlIndex + (event.shiftKey ? -1 : 1)];
  if (nextControl) {
    event.preventDefault();
    nextControl.focus();
  } else {
    // The browser's default action leaves the list from this control.
    listControls(container)
      .at(event.shiftKey ? 0 : -1)
      ?.focus({ preventScroll: true });
  }
}

const keyboardProps = { onKeyDown: handleKeyDown };

function ListCell(props: ViewProps) {
  return <View {...props} {...keyboardProps} />;
}

/** For a FlashList with controls. Tab follows the document order, which recycling changes. */
export const LIST_FOCUS_PROPS = { CellRendererComponent: ListCell };
