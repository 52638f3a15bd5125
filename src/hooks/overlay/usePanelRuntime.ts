import { useMemo } from 'react';
import type { StoreApi } from 'zustand';
import { useRuntime } from '@/hooks/useRuntime';
import type { Runtime } from '@/services/createRuntime';
import type { Stores } from '@/store/createStores';

/** The same store, but silent while the panel is closed. Its listeners catch up as that opens. */
const whileOpen = <State>(store: StoreApi<State>, panel: Stores['panel']): StoreApi<State> => ({
    ...store,
    subscribe(listener) {
        let told = store.getState();
        function catchUp() {
            if (panel.getState().open && told !== store.getState()) {
                const before = told;
                told = store.getState();
                listener(told, before);
            }
        }
        const cancels = [store.subscribe(catchUp), panel.subscribe(catchUp)];
        return () => cancels.forEach((cancel) => cancel());
    },
});

/** The runtime as the panel sees it, which stays mounted while closed and must cost nothing. */
export function usePanelRuntime(): Runtime {
    const runtime = useRuntime();
    return useMemo(() => {
        const { panel, levels, brightness, boost, notice, agenda } = runtime.stores;
        const stores = {
            ...runtime.stores,
            levels: whileOpen(levels, panel),
            brightness: whileOpen(brightness, panel),
            boost: whileOpen(boost, panel),
            notice: whileOpen(notice, panel),
            agenda: whileOpen(agenda, panel),
        };
        return { ...runtime, stores };
    }, [runtime]);
}
