import { useMemo } from 'react';
import type { StoreApi } from 'zustand';
import { useRuntime } from '@/hooks/useRuntime';
import type { Runtime } from '@/services/createRuntime';

/** The same store, but silent while the panel is closed. Its listeners catch up before that opens. */
const whileOpen = <State>(
    store: StoreApi<State>,
    { stores: { panel }, overlays }: Runtime,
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
        const follow = () => panel.getState().open && catchUp();
        const cancels = [
            store.subscribe(follow),
            panel.subscribe(follow),
            // Drawing as the finger lands leaves nothing to do when it lifts.
            overlays.state.subscribe(
                (now, before) => now.fingerDown && !before.fingerDown && catchUp(),
            ),
        ];
        return () => cancels.forEach((cancel) => cancel());
    },
});

/** The runtime as the panel sees it, which stays mounted while closed and must cost nothing. */
export function usePanelRuntime(): Runtime {
    const runtime = useRuntime();
    return useMemo(() => {
        const { levels, brightness, boost, notice, agenda } = runtime.stores;
        const stores = {
            ...runtime.stores,
            levels: whileOpen(levels, runtime),
            brightness: whileOpen(brightness, runtime),
            boost: whileOpen(boost, runtime),
            notice: whileOpen(notice, runtime),
            agenda: whileOpen(agenda, runtime),
        };
        return { ...runtime, stores };
    }, [runtime]);
}
