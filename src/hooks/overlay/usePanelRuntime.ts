import { useMemo } from 'react';
import type { StoreApi } from 'zustand';
import { useRuntime } from '@/hooks/useRuntime';
import type { Runtime } from '@/services/createRuntime';
import { whileSeen } from '@/store/whileSeen';

function whileOpen<State>(store: StoreApi<State>, { stores: { panel }, overlays }: Runtime) {
    const isOpen = () => panel.getState().open;
    return whileSeen(store, isOpen, (catchUp) => [
        panel.subscribe(() => isOpen() && catchUp()),
        // Drawing as the finger lands leaves nothing to do when it lifts.
        overlays.state.subscribe(
            (now, before) => now.fingerDown && !before.fingerDown && catchUp(),
        ),
    ]);
}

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
