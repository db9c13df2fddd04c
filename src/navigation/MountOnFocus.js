import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Defers a screen of a restored history, and its requests, until the member goes back to it. */
export function MountOnFocus({ children }) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? children : null;
}
