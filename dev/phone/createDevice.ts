import type { Device } from '@/native/Device';
import type { AppProcess } from './appProcess';
import { audioPort } from './audioPort';
import { bluetoothPort } from './bluetooth';
import { brightnessPort } from './brightness';
import { clockPort } from './clock';
import { timePickerPort } from './dialogs';
import { foregroundAppPort } from './frontApp';
import { installedAppsPort } from './installedApps';
import { adSlotPort, crashReporterPort, networkPort, type AdBanner } from './network';
import { notificationsPort } from './notifications';
import { overlayPort } from './overlay';
import { permissionsPort } from './permissions';
import { screenPort } from './screen';
import { servicePort } from './service';
import { shakePort } from './shake';
import type { System } from './system';

/** The phone as one process of the app sees it. */
export function createDevice(system: System, process: AppProcess, adBanner?: AdBanner): Device {
    const { stored, counts, info } = system.state;
    return {
        audio: audioPort(system, process),
        brightness: brightnessPort(system, process),
        overlay: overlayPort(system, process),
        foregroundApp: foregroundAppPort(system, process),
        bluetooth: bluetoothPort(system, process),
        shake: shakePort(process),
        clock: clockPort(system, process),
        permissions: permissionsPort(system, process),
        apps: installedAppsPort(system),
        service: servicePort(system, process),
        notifications: notificationsPort(system, process),
        screen: screenPort(system, process),
        timePicker: timePickerPort(process),
        network: networkPort(system, process),
        haptics: { buzz: process.effect(() => counts.buzzes++) },
        storage: {
            getString: (key) => stored[key],
            set: process.effect((key, value) => {
                counts.storageWrites++;
                stored[key] = value;
            }),
        },
        info: { ...info },
        adSlot: adBanner && adSlotPort(system, process, adBanner),
        crashReporter: crashReporterPort(system, process),
    };
}
