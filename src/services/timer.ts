import type { Cancel } from '@/types/events';
import type { ServiceContext } from './ServiceContext';

/** One pending call on the device's clock. Setting it again replaces it, and null cancels it. */
export function createTimer({ device, guarded }: ServiceContext, name: string, run: () => void) {
    let cancel: Cancel | null = null;
    const fire = guarded(name, () => {
        cancel = null;
        run();
    });
    return {
        set(ms: number | null) {
            cancel?.();
            cancel = ms === null ? null : device.clock.after(ms, fire);
        },
    };
}
