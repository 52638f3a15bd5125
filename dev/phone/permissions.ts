import type { Permissions } from '@/native/Permissions';
import type { Access, SystemPage } from '@/types/access';
import { promised, type AppProcess } from './appProcess';
import { closeDialog, openDialog } from './dialogs';
import { openApp, openSettings, reportWindow } from './frontApp';
import { killApp } from './lifecycle';
import { PERMISSION_DIALOG } from './sampleApps';
import type { System } from './system';

// Android stops showing the dialog after this many refusals.
const REFUSALS_ALLOWED = 2;

function changeAccess(system: System, access: Access, granted: boolean) {
    const { state } = system;
    if (state.grants[access] === granted) {
        return;
    }
    state.grants[access] = granted;
    system.process?.events.permissions.emit();
    if (!granted && access === 'accessibility') {
        state.lastReported = null;
    }
    if (!granted && access === 'notifications') {
        state.notifications = {};
    }
    if (!granted && access === 'exactAlarm') {
        const { frontApp } = state;
        state.alarm = null;
        killApp(system);
        // The user did this in Settings, and going back from there opens the app afresh.
        if (state.frontApp !== frontApp && state.display === 'unlocked') {
            openApp(system, frontApp);
        }
    }
}

export function permissionsPort(system: System, process: AppProcess): Permissions {
    const { state } = system;

    const ask = process.effect((access: Access, done: () => void) => {
        const refusals = state.refusals[access] ?? 0;
        const hasDialog = access === 'notifications' || access === 'bluetooth';
        if (!hasDialog || refusals >= REFUSALS_ALLOWED) {
            openSettings(system, access);
            done();
        } else if (state.grants[access]) {
            done();
        } else {
            reportWindow(system, PERMISSION_DIALOG);
            openDialog(process, { kind: 'permission', access }, (allowed) => {
                state.refusals[access] = allowed ? 0 : refusals + 1;
                changeAccess(system, access, allowed);
                done();
            });
        }
    });

    return {
        read: () => ({ ...state.grants }),
        isBatteryRestricted: () => state.batteryRestricted,
        request: (access) => new Promise((resolve) => ask(access, resolve)),
        open: promised(process.effect((page: SystemPage) => openSettings(system, page))),
        onChange: process.events.permissions.subscribe,
    };
}

export const permissionControls = (system: System) => ({
    /** If the phone is asking about this access, that is the answer, and the app comes back. */
    setAccess(access: Access, granted: boolean, { stayOnPage = false } = {}) {
        changeAccess(system, access, granted);
        const { settings } = system.state;
        const prompt = system.process?.dialog?.prompt;
        if (prompt?.kind === 'permission' && prompt.access === access) {
            closeDialog(system.process, granted);
        } else if (settings?.page === access && !stayOnPage) {
            openApp(system, settings.openedBy);
        }
    },
    setBatteryRestricted(on: boolean) {
        system.state.batteryRestricted = on;
        system.process?.events.permissions.emit();
    },
});
