import { Fragment, useId, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { create } from 'zustand';

const usePresentedSheets = create(() => ({}));

/** Like the library's provider, it renders the presented sheets beside its children, not inside them. */
export function FakeSheetProvider({ children }) {
  return (
    <>
      {children}
      {Object.entries(usePresentedSheets()).map(([id, sheet]) => (
        <Fragment key={id}>{sheet?.children}</Fragment>
      ))}
    </>
  );
}

function dismissAll() {
  for (const sheet of Object.values(usePresentedSheets.getState())) sheet?.ref.current.dismiss();
}

export function useFakeSheetModal() {
  return { dismissAll };
}

export function FakeSheetModal({ ref, onDismiss, children }) {
  const id = useId();
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    close: () => setIsPresented(false),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  useLayoutEffect(() => {
    if (!isPresented) return;
    usePresentedSheets.setState({ [id]: { ref, children } });
    return () => usePresentedSheets.setState({ [id]: undefined });
  }, [children, id, isPresented, ref]);
  return null;
}
