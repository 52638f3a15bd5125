import { OWN_PACKAGE } from '@/config/identity';
import type { InstalledApp } from '@/native/InstalledApps';

export const LAUNCHER = 'com.example.launcher';
export const MUSIC = 'com.example.music';
export const VIDEO = 'com.example.video';
export const MAPS = 'com.example.maps';
export const WEATHER = 'com.example.weather';
export const CAFE = 'com.example.cafe';
export const KEYBOARD = 'com.example.keyboard';
export const SETTINGS = 'com.android.settings';
export const SYSTEM_UI = 'com.android.systemui';
export const PERMISSION_DIALOG = 'com.android.permissioncontroller';

/** The launchable apps. Like most keyboards, this one has an icon for its settings. */
export const SAMPLE_APPS: InstalledApp[] = [
    { packageName: MUSIC, label: 'Music' },
    { packageName: VIDEO, label: 'Video' },
    { packageName: MAPS, label: 'Maps' },
    { packageName: OWN_PACKAGE, label: 'Thumbwheel' },
    { packageName: WEATHER, label: 'Météo' },
    { packageName: CAFE, label: 'Café' },
    { packageName: KEYBOARD, label: 'Keyboard' },
    { packageName: SETTINGS, label: 'Settings' },
];
