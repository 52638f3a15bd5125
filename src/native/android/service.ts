import { ToastAndroid } from 'react-native';
import {
    type ForegroundService,
    SERVICE_ACTIONS,
    type ServiceAction,
} from '@/native/ForegroundService';
import type { Spec as Control } from '@/native/specs/NativeControl';
import type { Spec as Shortcuts } from '@/native/specs/NativeShortcuts';
import type { Spec as WallClock } from '@/native/specs/NativeWallClock';
import { changesOf } from './feed';

export function createService(
    native: Control,
    shortcuts: Shortcuts,
    wallClock: WallClock,
): ForegroundService {
    const listeners = new Set<(action: ServiceAction) => void>();

    // One at a time: Android refuses a stop until the last start has been taken, so the service
    // stays in the foreground for the writes of every tap still waiting.
    function deliverWaiting() {
        while (listeners.size > 0) {
            const taken = native.takeAction();
            if (taken === null) {
                return;
            }
            // A widget drawn by an older release may send an action that no longer exists.
            const action = SERVICE_ACTIONS.find((known) => known === taken) ?? 'started';
            listeners.forEach((listener) => listener(action));
            if (action === 'alarm') {
                wallClock.releaseWakeLock();
            }
        }
    }

    async function offerTile() {
        const alreadyThere = await shortcuts.offerTile();
        // Android shows no dialog then, so the tap would seem to do nothing.
        if (alreadyThere) {
            ToastAndroid.show('The tile is already in Quick Settings.', ToastAndroid.SHORT);
        }
    }

    changesOf(native).subscribe(deliverWaiting);

    return {
        start: () => native.start(),
        stop: () => native.stop(),
        isRunning: () => native.isRunning(),
        mirror: ({ enabled, startAtBoot, buttonShown, muted }) =>
            native.mirror(enabled, startAtBoot, buttonShown, muted),
        onAction(listener) {
            listeners.add(listener);
            // Not at once: the subscriber may still be setting itself up.
            void Promise.resolve().then(deliverWaiting);
            return () => listeners.delete(listener);
        },
        canOffer: (shortcut) =>
            shortcut === 'tile' ? shortcuts.canOfferTile() : shortcuts.canOfferWidget(),
        offer: (shortcut) => (shortcut === 'tile' ? offerTile() : shortcuts.offerWidget()),
    };
}
