import { OWN_PACKAGE } from '@/config/identity';
import type { ForegroundService, ServiceAction } from '@/native/ForegroundService';
import type { AppProcess } from './appProcess';
import { openDialog } from './dialogs';
import { openApp, openShade } from './frontApp';
import { LAUNCHER } from './sampleApps';
import type { PhoneState } from './state';
import type { System } from './system';

const WIDGET_ACTIONS = { down: 'widgetDown', mute: 'widgetMute', up: 'widgetUp' } as const;
const TILE_PROMPT_API = 33;

/** What the service shows until JavaScript fills its notification in. */
const PLAIN_NOTIFICATION = { title: 'Thumbwheel', text: '', buttons: [] };

function deliverNextAction(system: System) {
    const { process, state } = system;
    const action = process?.events.action.isHeard() && state.waitingActions.shift();
    if (action) {
        system.queue.post(() => deliverNextAction(system));
        process?.events.action.deliver(action);
    }
}

export function sendAction(system: System, action: ServiceAction) {
    system.state.waitingActions.push(action);
    system.queue.post(() => {
        if (system.state.waitingActions.length > 0) {
            system.ensureProcess();
            deliverNextAction(system);
        }
    });
}

export function startService(system: System, action: ServiceAction) {
    const { state } = system;
    if (!state.serviceRunning && state.grants.notifications) {
        state.notifications.controls = PLAIN_NOTIFICATION;
    }
    state.serviceRunning = true;
    sendAction(system, action);
}

export function stopService(state: PhoneState) {
    if (state.serviceRunning) {
        state.serviceRunning = false;
        delete state.notifications.controls;
    }
}

export function servicePort(system: System, process: AppProcess): ForegroundService {
    const { state, queue } = system;
    // Both go through the system, so `isRunning` lags behind them.
    const later = (task: () => void) => process.effect(() => queue.post(task));

    return {
        start: later(() => startService(system, 'started')),
        stop: later(() => stopService(state)),
        isRunning: () => state.serviceRunning,
        mirror: process.effect((flags) => {
            state.flags = { ...flags };
        }),
        onAction(listener) {
            queue.post(() => deliverNextAction(system));
            return process.events.action.subscribe(listener);
        },
        canOffer: (shortcut) => shortcut === 'widget' || state.info.apiLevel >= TILE_PROMPT_API,
        // This phone has both in place from the start, so accepting leads to where they are.
        offer: process.effect((shortcut) =>
            openDialog(process, { kind: 'shortcut', shortcut }, (accepted) => {
                if (accepted && shortcut === 'tile') {
                    openShade(system);
                } else if (accepted) {
                    openApp(system, LAUNCHER);
                }
            }),
        ),
    };
}

export const serviceControls = (system: System) => ({
    /** All the taps land before the app hears of the first, or has even started. */
    pressWidget(button: keyof typeof WIDGET_ACTIONS, taps = 1) {
        for (let tap = 0; tap < taps; tap++) {
            startService(system, WIDGET_ACTIONS[button]);
        }
    },
    pressTile() {
        // Starting the service takes an activity, and starting that folds the shade away.
        system.state.shadeOpen &&= system.state.serviceRunning;
        startService(system, 'tile');
    },
    /** A long press starts the app's screens afresh. */
    holdTile() {
        if (system.process) {
            system.process.activityStarts++;
        }
        openApp(system, OWN_PACKAGE);
    },
});
