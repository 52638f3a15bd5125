import type { SettingsPage } from '../../phone/state';
import type { GlyphName } from '../Glyph';

export const SETTINGS_PAGES: Record<
    SettingsPage,
    { glyph: GlyphName; title: string; about: string }
> = {
    appInfo: { glyph: 'info', title: 'App info', about: 'What Thumbwheel may do on this phone.' },
    sound: {
        glyph: 'volume-2',
        title: 'Sound',
        about: 'The phone’s own levels, in its own steps.',
    },
    battery: {
        glyph: 'battery',
        title: 'Background battery use',
        about: 'A restricted app may be stopped while it is not on the screen.',
    },
    overlay: {
        glyph: 'layers',
        title: 'Appear on top',
        about: 'Lets this app draw on top of the other apps that you use.',
    },
    writeSettings: {
        glyph: 'sun',
        title: 'Write settings',
        about: 'Lets this app change settings such as the screen’s brightness.',
    },
    accessibility: {
        glyph: 'eye',
        title: 'Accessibility',
        about: 'Tells this app’s service about each window that comes forward.',
    },
    notifications: {
        glyph: 'bell',
        title: 'Post notifications',
        about: 'Lets this app show in the shade and on the lock screen.',
    },
    bluetooth: {
        glyph: 'bluetooth',
        title: 'Nearby devices',
        about: 'Lets this app see which Bluetooth devices are connected.',
    },
    dnd: {
        glyph: 'minus-circle',
        title: 'Modes access',
        about: 'Lets this app turn Do Not Disturb on and off.',
    },
    exactAlarm: {
        glyph: 'clock',
        title: 'Alarms and reminders',
        about: 'Lets this app wake the phone at an exact time.',
    },
};
