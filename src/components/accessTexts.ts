import type { Access } from '@/types/access';
import type { IconName } from './Icon';

interface AccessText {
    icon: IconName;
    name: string;
    /** What it is for. */
    purpose: string;
    /** What is lost while it is missing. */
    without: string;
}

export const ACCESS_TEXTS: Record<Access, AccessText> = {
    overlay: {
        icon: 'layers',
        name: 'Draw over other apps',
        purpose: 'Shows the button and panel.',
        without: 'The button, panel and edge swipe are off.',
    },
    writeSettings: {
        icon: 'sun',
        name: 'Modify system settings',
        purpose: 'Changes the brightness.',
        without: 'The brightness slider is disabled.',
    },
    accessibility: {
        icon: 'eye',
        name: 'Accessibility service',
        purpose: 'Tells which app is open.',
        without: 'Per-app rules are kept, but paused.',
    },
    notifications: {
        icon: 'bell',
        name: 'Notifications',
        purpose: 'Shows the service’s controls.',
        without: 'The lock screen has no volume controls.',
    },
    bluetooth: {
        icon: 'bluetooth',
        name: 'Nearby devices',
        purpose: 'Tells Bluetooth devices apart.',
        without: 'Bluetooth levels are not remembered.',
    },
    dnd: {
        icon: 'bell-off',
        name: 'Do Not Disturb access',
        purpose: 'Lets a profile silence the ringer.',
        without: 'Silent falls back to vibrate.',
    },
    exactAlarm: {
        icon: 'clock',
        name: 'Alarms and reminders',
        purpose: 'Starts schedules on time.',
        without: 'Schedules may start late.',
    },
};
