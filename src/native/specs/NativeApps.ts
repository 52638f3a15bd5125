import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type LauncherEntry = { packageName: string; label: string };

export interface Spec extends TurboModule {
    /** An app appears once for each of its launcher icons. */
    launcherEntries(): Promise<LauncherEntry[]>;
    /** A PNG in base64, or null for an app that is not installed. */
    icon(packageName: string, sizePx: number): Promise<string | null>;
    roles(packageName: string): { launchable: boolean; home: boolean; keyboard: boolean };
}

export default TurboModuleRegistry.getEnforcing<Spec>('Apps');
