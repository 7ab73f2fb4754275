import { type PropsWithChildren, createContext, use, useEffect, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 4000;

interface Toast {
  message: string;
  tone: 'success' | 'error';
}

// Two contexts, so that showing a toast does not render the components that can show one.
const ToastContext = createContext<Toast | null>(null);
const [ShowToastContext, useShowToast] =
  createRequiredContext<(toast: Toast) => void>('ShowToastContext');

export { useShowToast };

export function useToast(): Toast | null {
  return use(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}
