import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useSession } from './SessionContext.js';

const STARTUP_TIMEOUT_MS = 4000;

const StartupContext = createContext(null);

/** Lets badges and background listeners wait until the first search request has settled. */
export function StartupProvider({ children }) {
  const { isAuthPending } = useSession();
  const [hasSearchSettled, setHasSearchSettled] = useState(false);
  const isStartupComplete = hasSearchSettled && !isAuthPending;

  useEffect(() => {
    const timer = setTimeout(() => setHasSearchSettled(true), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const value = useMemo(
    () => ({ isStartupComplete, completeStartup: () => setHasSearchSettled(true) }),
    [isStartupComplete],
  );
  return <StartupContext value={value}>{children}</StartupContext>;
}

export function useStartup() {
  return useContext(StartupContext);
}
