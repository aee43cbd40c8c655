import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '../components/Toast.jsx';

const DURATIONS_MS = { success: 3000, error: 7000 };

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((kind, message) => setToast({ kind, message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} kind={toast.kind} message={toast.message} />}
    </ToastContext>
  );
}

/** Returns `showToast(kind, message)`, where `kind` is 'success' or 'error'. */
export function useToast() {
  return useContext(ToastContext);
}
