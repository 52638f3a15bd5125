import type { Subscribe } from '@/types/events';
import type { AdSlot } from './AdSlot';
import type { AudioControl } from './AudioControl';
import type { BluetoothEvents } from './BluetoothEvents';
import type { Brightness } from './Brightness';
import type { Clock } from './Clock';
import type { CrashReporter } from './CrashReporter';
import type { ForegroundApp } from './ForegroundApp';
import type { ForegroundService } from './ForegroundService';
import type { InstalledApps } from './InstalledApps';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Notifications } from './Notifications';
import type { Overlay } from './Overlay';
import type { Permissions } from './Permissions';
import type { ScreenState } from './ScreenState';
import type { Shake } from './Shake';

export interface PhoneInfo {
    maker: string;
    model: string;
    androidVersion: string;
    apiLevel: number;
    /** Such phones may not offer drawing over other apps at all. */
    lowRam: boolean;
    /** Differs after each reboot, which tells one from a process death. */
    bootCount: number;
}

export interface TimePicker {
    /** In minutes after midnight; null when dismissed. */
    pick(initialMinute: number): Promise<number | null>;
}

export interface Network {
    /** Reports the present state soon after subscribing, then each change. */
    onOnline: Subscribe<boolean>;
}

export interface Haptics {
    buzz(ms: number): void;
}

/** Everything outside the app. An entry point builds one and hands it to `createRuntime`. */
export interface Device {
    audio: AudioControl;
    brightness: Brightness;
    overlay: Overlay;
    foregroundApp: ForegroundApp;
    bluetooth: BluetoothEvents;
    shake: Shake;
    clock: Clock;
    permissions: Permissions;
    apps: InstalledApps;
    service: ForegroundService;
    notifications: Notifications;
    screen: ScreenState;
    timePicker: TimePicker;
    network: Network;
    haptics: Haptics;
    storage: KeyValueStorage;
    info: PhoneInfo;
    adSlot?: AdSlot;
    crashReporter?: CrashReporter;
}
