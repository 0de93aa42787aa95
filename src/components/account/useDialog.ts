import { useCallback, useState } from 'react';

interface DialogState<Subject> {
  /** Outlives `isOpen`, so that the dialog keeps its text while it fades out. */
  subject: Subject | null;
  isOpen: boolean;
  /** Use it as the dialog's `key` to start each opening with fresh state. */
  openCount: number;
}

/** The state of a dialog or sheet that is about one subject, such as a reservation. */
export function useDialog<Subject>() {
  const [state, setState] = useState<DialogState<Subject>>({
    subject: null,
    isOpen: false,
    openCount: 0,
  });
  const open = useCallback(
    (subject: Subject) =>
      setState(({ openCount }) => ({ subject, isOpen: true, openCount: openCount + 1 })),
    [],
  );
  const close = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return { ...state, open, close };
}

/** The props of a component that `useDialog` controls. */
export interface DialogProps {
  visible: boolean;
  onClose: () => void;
}
