import { createContext, useContext } from 'react';

/** The Minimal theme drops headings, captions and inner cards, and keeps every control. */
export const MinimalContext = createContext(false);

export const useIsMinimal = () => useContext(MinimalContext);
