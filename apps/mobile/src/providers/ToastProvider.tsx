import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Toast } from '../components/common/Toast';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 2_500;

type ShowToast = (toast: { message: string }) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
