import type { StoreApi } from 'zustand/vanilla';
import type { Cancel } from '@/types/events';

/** Calls back whenever the watcher may have come into sight. Returns how to stop. */
type OnReveal = (catchUp: () => void) => Cancel[];

/** The same store, for a watcher that is often out of sight and should cost nothing then. */
export const whileSeen = <State>(
    store: StoreApi<State>,
    isSeen: () => boolean,
    onReveal: OnReveal,
): StoreApi<State> => ({
    ...store,
    subscribe(listener) {
        let told = store.getState();
        function catchUp() {
            const before = told;
            told = store.getState();
            if (told !== before) {
                listener(told, before);
            }
        }
        const cancels = [store.subscribe(() => isSeen() && catchUp()), ...onReveal(catchUp)];
        return () => cancels.forEach((cancel) => cancel());
    },
});
