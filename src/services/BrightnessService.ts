import { setIfChanged, watch } from '@/store/changes';
import { readAccess } from '@/store/liveStores';
import { clamp } from '@/utils/clamp';
import type { ServiceContext } from './ServiceContext';

// The system minimum is as unreadable in sunlight as the dimmer is.
const READABLE_PCT = 40;

/** One scale: the system's brightness from 100 down to 0, and below that the dimmer. */
export function createBrightnessService({ device, stores, guarded }: ServiceContext) {
    const { brightness, overlay } = device;
    let writesInFlight = 0;
    /** The slider switched adaptive brightness off while this panel was open. */
    let tookOver = false;

    const dimPct = () => stores.settings.getState().dimPct;
    const canDim = () =>
        stores.settings.getState().serviceEnabled && stores.access.getState().overlay;

    function reread() {
        // Until the last write lands, a reading is an older one of our own.
        if (writesInFlight > 0) {
            return;
        }
        const reading = brightness.read();
        setIfChanged(stores.brightness, reading);
        if (reading.pct > 0) {
            setIfChanged(stores.settings, { dimPct: 0 });
        }
    }

    const write = guarded('brightness', async (change: Promise<void>) => {
        writesInFlight++;
        // It rejects when the permission has gone, of which Android says nothing.
        await change.catch(() => setIfChanged(stores.access, readAccess(device)));
        writesInFlight--;
        reread();
    });

    function writeAdaptive(adaptive: boolean) {
        stores.brightness.setState({ adaptive });
        write(brightness.setAdaptive(adaptive));
    }

    function set(level: number) {
        if (!stores.access.getState().writeSettings) {
            return;
        }
        const floor = canDim() ? stores.settings.getState().dimFloorPct : 0;
        const whole = clamp(Math.round(level), -floor, 100);
        const pct = Math.max(whole, 0);
        if (stores.brightness.getState().adaptive) {
            tookOver = true;
            writeAdaptive(false);
        }
        if (pct !== stores.brightness.getState().pct) {
            stores.brightness.setState({ pct });
            write(brightness.set(pct));
        }
        if (whole < 0 && dimPct() === 0) {
            stores.effects.setState({ wasAdaptive: tookOver });
        }
        setIfChanged(stores.settings, { dimPct: pct - whole });
    }

    function endDimming() {
        if (dimPct() > 0) {
            stores.settings.setState({ dimPct: 0 });
            if (stores.effects.getState().wasAdaptive) {
                writeAdaptive(true);
            }
        }
    }

    function keepWithinBounds() {
        if (canDim()) {
            const { dimFloorPct } = stores.settings.getState();
            setIfChanged(stores.settings, { dimPct: Math.min(dimPct(), dimFloorPct) });
        } else {
            endDimming();
        }
    }

    const draw = () => overlay.dim(dimPct() / 100);

    return {
        start(rebooted: boolean) {
            if (rebooted) {
                endDimming();
            }
            keepWithinBounds();
            if (dimPct() > 0) {
                draw();
            }
            watch(stores.settings, ['dimPct'], draw);
            watch(stores.settings, ['serviceEnabled', 'dimFloorPct'], keepWithinBounds);
            watch(stores.access, ['overlay'], keepWithinBounds);
            watch(stores.panel, ['open'], () => (tookOver = false));
            brightness.onChange(guarded('brightness', reread));
        },
        /** The way out of a screen too dark to read. */
        clearDimmer() {
            const wasDimmed = dimPct() > 0;
            endDimming();
            if (wasDimmed && !stores.brightness.getState().adaptive) {
                set(READABLE_PCT);
            }
        },
        controls: {
            /** From minus the dimmer's floor to 100. */
            set,
            setAdaptive(adaptive: boolean) {
                if (adaptive) {
                    setIfChanged(stores.settings, { dimPct: 0 });
                }
                writeAdaptive(adaptive);
            },
        },
    };
}

export type BrightnessService = ReturnType<typeof createBrightnessService>;
