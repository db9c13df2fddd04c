import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../components/Toast.js';

const DURATION_MS_BY_TONE = { success: 3000, info: 4000, error: 6000 };

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Returns `showToast(message, tone)`, where tone is 'success' (default), 'info' or 'error'. */
export function useToast() {
  return useContext(ToastContext);
}
