import { OWN_PACKAGE } from '@/config/identity';
import type { ForegroundApp } from '@/native/ForegroundApp';
import type { AppProcess } from './appProcess';
import { closeDialog } from './dialogs';
import { KEYBOARD, LAUNCHER, SETTINGS, SYSTEM_UI } from './sampleApps';
import { changeScreen } from './screen';
import type { SettingsPage } from './state';
import type { System } from './system';

/** Tells the accessibility service of a window coming forward. One that closes reports nothing. */
export function reportWindow({ state, process }: System, packageName: string) {
    if (state.grants.accessibility) {
        state.lastReported = packageName;
        process?.events.window.emit({ packageName });
    }
}

/** Whoever opens an app has woken and unlocked the phone. */
export function openApp(system: System, frontApp: string) {
    closeDialog(system.process, false);
    changeScreen(system, { frontApp, display: 'unlocked', shadeOpen: false, settings: null });
    reportWindow(system, frontApp);
    if (frontApp === OWN_PACKAGE) {
        system.queue.post(() => {
            system.ensureProcess().activityStarts ||= 1;
        });
    }
}

export function openSettings(system: System, page: SettingsPage) {
    const openedBy = system.state.settings?.openedBy ?? system.state.frontApp;
    openApp(system, SETTINGS);
    system.state.settings = { page, openedBy };
}

export function openShade(system: System) {
    system.state.shadeOpen = true;
    reportWindow(system, SYSTEM_UI);
}

export const foregroundAppPort = ({ state }: System, { events }: AppProcess): ForegroundApp => ({
    latest: () => state.lastReported,
    onChange: events.window.subscribe,
});

export const frontAppControls = (system: System) => ({
    openApp: (packageName: string) => openApp(system, packageName),
    openSettings: (page: SettingsPage) => openSettings(system, page),
    openSystemWindow: (kind: 'keyboard' | 'shade') =>
        kind === 'shade' ? openShade(system) : reportWindow(system, KEYBOARD),
    /** Leaves whatever is on top: the shade, a dialog, a settings page or the app in front. */
    goBack() {
        const { state, process } = system;
        if (state.shadeOpen) {
            state.shadeOpen = false;
        } else if (process?.dialog) {
            closeDialog(process, false);
        } else {
            openApp(system, state.settings?.openedBy ?? LAUNCHER);
        }
    },
});
