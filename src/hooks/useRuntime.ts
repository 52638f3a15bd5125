import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';
import type { Runtime } from '@/services/createRuntime';
import type { Stores } from '@/store/createStores';
import type { Settings } from '@/types/settings';

type States = { [Name in keyof Stores]: ExtractState<Stores[Name]> };

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
    const runtime = useContext(RuntimeContext);
    if (!runtime) {
        throw new Error('useRuntime needs a RuntimeContext above it');
    }
    return runtime;
}

/** Follows one part of a store. Wrap a selector that builds an object in zustand's `useShallow`. */
export function useSelect<Name extends keyof States, Part>(
    name: Name,
    select: (state: States[Name]) => Part,
): Part {
    const stores: { [Key in keyof States]: StoreApi<States[Key]> } = useRuntime().stores;
    const store: StoreApi<States[Name]> = stores[name];
    return useStore(store, select);
}

export const usePreference = <Key extends keyof Settings>(key: Key) =>
    useSelect('settings', (settings) => settings[key]);
