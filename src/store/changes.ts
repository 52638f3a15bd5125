import type { StoreApi } from 'zustand/vanilla';
import { matchesFields } from '@/utils/matchesFields';

/** Like `setState`, but tells nobody when every field already has that value. */
export function setIfChanged<State>(store: StoreApi<State>, patch: Partial<State>) {
    if (!matchesFields(store.getState(), patch)) {
        store.setState(patch);
    }
}

/** Calls back when any of the named fields changes. */
export const watch = <State>(store: StoreApi<State>, keys: (keyof State)[], run: () => void) =>
    store.subscribe((state, before) => {
        if (keys.some((key) => state[key] !== before[key])) {
            run();
        }
    });
