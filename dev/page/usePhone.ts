import { createContext, use, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { createRuntime } from '@/services/createRuntime';
import type { Phone } from '../phone/createPhone';
import type { System } from '../phone/system';

export type PagePhone = Phone<ReturnType<typeof createRuntime>>;

export const PhoneContext = createContext<PagePhone | null>(null);

export const usePhone = () => use(PhoneContext)!;

/** The model changes in place, so select plain values, or a new object or array of them. */
export function usePhoneValue<Value>(select: (system: System) => Value): Value {
    const { system, watch } = usePhone().inside;
    const selectStable = useShallow(select);
    return useSyncExternalStore(watch, () => selectStable(system));
}

/**
 * A ref for an element that follows a drag step by step. `paint` writes to it directly, since a
 * render would take from the app's frame time that it has to itself on a phone.
 */
export function usePhonePaint(paint: (element: HTMLElement, system: System) => void) {
    const { system, watch } = usePhone().inside;
    return (element: HTMLElement | null) => {
        if (element) {
            paint(element, system);
            return watch(() => paint(element, system));
        }
    };
}
