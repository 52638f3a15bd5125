import type { InstalledApp, InstalledApps } from '@/native/InstalledApps';
import { iconUri } from './appIcons';
import { openApp } from './frontApp';
import { KEYBOARD, LAUNCHER } from './sampleApps';
import type { System } from './system';

export function installedAppsPort({ state }: System): InstalledApps {
    const isLaunchable = (packageName: string) =>
        state.apps.some((app) => app.packageName === packageName);

    return {
        list: async () => state.apps.map((app) => ({ ...app })),
        icon: async (packageName) => (isLaunchable(packageName) ? iconUri(packageName) : null),
        roles: (packageName) => ({
            launchable: isLaunchable(packageName),
            home: packageName === LAUNCHER,
            keyboard: packageName === KEYBOARD,
        }),
    };
}

export const installedAppControls = (system: System) => ({
    installApps(apps: InstalledApp[]) {
        const all = [...system.state.apps, ...apps];
        system.state.apps = [...new Map(all.map((app) => [app.packageName, app])).values()];
    },
    uninstallApp(packageName: string) {
        const { state } = system;
        state.apps = state.apps.filter((app) => app.packageName !== packageName);
        if (state.frontApp === packageName) {
            openApp(system, LAUNCHER);
        }
    },
});
