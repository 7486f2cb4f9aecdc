import { createContext } from 'react';

/** While false, a field with `autoFocus` waits. */
export const FocusReadinessContext = createContext(true);
