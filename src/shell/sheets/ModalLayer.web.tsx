import { type CSSProperties, useCallback, useState } from 'react';

import type { ModalLayerProps } from './ModalLayer';

/** A modal `dialog` traps the focus, reports Escape, and restores the focus when it closes. */
export function ModalLayer({ title, isOpen, isTop, onClose, children }: ModalLayerProps) {
  // The content mounts after `showModal`, which would otherwise record an `autoFocus` input as the opener.
  const [hasOpened, setHasOpened] = useState(false);
  const openDialog = useCallback((dialog: HTMLDialogElement) => {
    dialog.showModal();
    setHasOpened(true);
    return () => dialog.close();
  }, []);

  return (
    <dialog
      ref={isOpen ? openDialog : undefined}
      inert={!isOpen}
      aria-label={title}
      aria-modal={isTop}
      aria-hidden={!isTop}
      style={dialogStyle}
      onCancel={(event) => {
        event.preventDefault();
        onClose();
      }}
      // A browser ignores `preventDefault` on a repeated Escape.
      onClose={({ currentTarget }) => isOpen && currentTarget.showModal()}
    >
      {hasOpened && children}
    </dialog>
  );
}

const dialogStyle: CSSProperties = {
  all: 'unset',
  position: 'fixed',
  inset: 0,
  display: 'flex',
  overflow: 'clip',
};
