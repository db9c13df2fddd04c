import { createContext } from 'react';

/** Holds `scrollIntoView(view)` of the nearest scrolling Screen, or null outside of one. */
export const ScrollIntoViewContext = createContext(null);
