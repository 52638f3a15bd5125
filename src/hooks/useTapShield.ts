import { createContext, useContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

export const RaiseShieldContext = createContext<((tap: GestureResponderEvent) => void) | null>(
    null,
);

/** Covers the place of a tap for a moment. Null in the overlays, where taps are meant to repeat. */
export const useTapShield = () => useContext(RaiseShieldContext);
