import { createContext, useContext, useEffect, useMemo, useState } from 'react';

const STARTUP_TIMEOUT_MS = 4000;

const StartupContext = createContext(null);

/** Lets badges and background listeners wait until the first search request has settled. */
export function StartupProvider({ children }) {
  const [isStartupComplete, setIsStartupComplete] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsStartupComplete(true), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const value = useMemo(
    () => ({ isStartupComplete, completeStartup: () => setIsStartupComplete(true) }),
    [isStartupComplete],
  );
  return <StartupContext value={value}>{children}</StartupContext>;
}

export function useStartup() {
  return useContext(StartupContext);
}
