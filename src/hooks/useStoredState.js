import { useCallback, useState } from 'react';
import { useSession } from '../context/SessionContext.js';

/** `useState` that is kept in the member's storage under `name`, and erased at sign-out. */
export function useStoredState(name, schema, defaultValue) {
  const { memberStorage } = useSession();
  const [value, setValue] = useState(() => memberStorage.read(name, schema) ?? defaultValue);
  const storeValue = useCallback(
    (newValue) => {
      setValue(newValue);
      memberStorage.write(name, newValue);
    },
    [memberStorage, name],
  );
  return [value, storeValue];
}
