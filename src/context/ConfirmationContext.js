import { createContext, useCallback, useContext, useState } from 'react';
import { ConfirmationDialog } from '../components/ConfirmationDialog.js';

const ConfirmationContext = createContext(null);

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ options, resolve })),
    [],
  );

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && <ConfirmationDialog {...request.options} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}

/** Returns a function that shows a ConfirmationDialog and resolves to true when confirmed. */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
