import { useState } from 'react';
import type { OverlayState } from '@/services/overlay/overlayState';
import { useOverlayState } from './useOverlayState';

const whileFingerIsDown = ({ fingerDown }: OverlayState) => fingerDown;

/** Holds back a change that would move a control from under the finger. */
export function useSteady<Value extends string | number | boolean | null>(
    value: Value,
    isHeld: (state: OverlayState) => boolean = whileFingerIsDown,
): Value {
    const [shown, setShown] = useState(value);
    const held = useOverlayState((state) => value !== shown && isHeld(state));
    if (!held && value !== shown) {
        setShown(value);
    }
    return held ? shown : value;
}
