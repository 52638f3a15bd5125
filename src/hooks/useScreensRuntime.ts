import { useMemo } from 'react';
import type { StoreApi } from 'zustand';
import type { Runtime } from '@/services/createRuntime';
import { whileSeen } from '@/store/whileSeen';

function betweenTouches<State>(store: StoreApi<State>, { overlays: { state } }: Runtime) {
    const isUntouched = () => !state.getState().fingerDown;
    return whileSeen(store, isUntouched, (catchUp) => [
        state.subscribe(() => isUntouched() && catchUp()),
    ]);
}

/** The runtime as the screens see it. They share a thread with a drag on an overlay, so they wait. */
export const useScreensRuntime = (runtime: Runtime): Runtime =>
    useMemo(() => {
        const { levels, brightness, boost, settings } = runtime.stores;
        const stores = {
            ...runtime.stores,
            levels: betweenTouches(levels, runtime),
            brightness: betweenTouches(brightness, runtime),
            boost: betweenTouches(boost, runtime),
            settings: betweenTouches(settings, runtime),
        };
        return { ...runtime, stores };
    }, [runtime]);
