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
