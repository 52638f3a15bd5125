import { useRuntime } from '@/hooks/useRuntime';

/** Wraps a panel action so that it restarts the timeout, also when no finger set it off. */
export function usePanelUse() {
    const { overlays } = useRuntime();
    return <Args extends unknown[]>(action: (...args: Args) => void) =>
        (...args: Args) => {
            overlays.keepPanelOpen();
            action(...args);
        };
}
