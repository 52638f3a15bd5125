import { useEffect, useRef, useState, type KeyboardEvent } from 'react';

/** Props for a layer that takes the keyboard when it opens, gives it back and closes on Escape. */
export function useLayerFocus(onClose: () => void) {
    const ref = useRef<HTMLDivElement>(null);
    // Read while rendering, because what the layer covers turns inert and loses focus next.
    const [opener] = useState(() => document.activeElement as HTMLElement | null);

    useEffect(() => {
        const first = ref.current?.querySelector<HTMLElement>('[data-first-field]');
        (first ?? ref.current)?.focus();
        return () => opener?.focus({ preventScroll: true });
    }, [opener]);

    return {
        ref,
        tabIndex: -1,
        onKeyUp(event: KeyboardEvent) {
            if (event.key === 'Escape') {
                // One of the app's sheets may be waiting underneath for the same key.
                event.stopPropagation();
                onClose();
            }
        },
    };
}
