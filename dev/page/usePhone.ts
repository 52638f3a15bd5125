import { createContext, use, useRef, useSyncExternalStore } from 'react';
import type { createRuntime } from '@/services/createRuntime';
import { matchesFields } from '@/utils/matchesFields';
import type { Phone } from '../phone/createPhone';
import type { System } from '../phone/system';

export type PagePhone = Phone<ReturnType<typeof createRuntime>>;

export const PhoneContext = createContext<PagePhone | null>(null);

export const usePhone = () => use(PhoneContext)!;

// Every part of the page asks on each step of a drag, and zustand's `shallow` builds maps to answer.
const isSame = <Value>(a: Value, b: Value) =>
    a === b ||
    (a instanceof Object && b instanceof Object && matchesFields(a, b) && matchesFields(b, a));

/** The model changes in place, so select plain values, or a new object or array of them. */
export function usePhoneValue<Value>(select: (system: System) => Value): Value {
    const { system, watch } = usePhone().inside;
    const last = useRef(select(system));
    return useSyncExternalStore(watch, () => {
        const next = select(system);
        return isSame(last.current, next) ? last.current : (last.current = next);
    });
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
