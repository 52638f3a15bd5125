import type { AdSlot } from '@/native/AdSlot';
import type { CrashReporter } from '@/native/CrashReporter';
import type { Network } from '@/native/Device';
import type { AppProcess } from './appProcess';
import type { AdOutcome } from './state';
import type { System } from './system';

export type AdBanner = ReturnType<AdSlot['show']>;

export const networkPort = ({ state, queue }: System, process: AppProcess): Network => ({
    onOnline(listener) {
        const unsubscribe = process.events.online.subscribe(listener);
        let subscribed = true;
        queue.post(process.effect(() => subscribed && listener(state.online)));
        return () => {
            subscribed = false;
            unsubscribe();
        };
    },
});

export function adSlotPort({ state }: System, { effect }: AppProcess, banner: AdBanner): AdSlot {
    const answer = effect((resolve: () => void, reject: (error: Error) => void) => {
        state.counts.adLoads++;
        if (!state.online || state.ad === 'refused') {
            reject(new Error('No ad is available'));
        } else if (state.ad === 'ok') {
            resolve();
        }
    });
    return { load: () => new Promise(answer), show: () => banner };
}

export const crashReporterPort = ({ state }: System, { effect }: AppProcess): CrashReporter => ({
    record: effect((error, context) => state.crashes.push(`${context}: ${error.message}`)),
});

export const networkControls = (system: System) => ({
    setOnline(on: boolean) {
        system.state.online = on;
        system.process?.events.online.emit(on);
    },
    /** Applies from the next load. A slow ad never arrives. */
    setAd(outcome: AdOutcome) {
        system.state.ad = outcome;
    },
});
