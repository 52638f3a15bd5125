import type { Stream } from '@/types/audio';
import type { Obstacle } from '@/types/levels';

export const STREAM_NAMES: Record<Stream, string> = {
    media: 'Media',
    ring: 'Ring',
    notification: 'Notification',
    alarm: 'Alarm',
    call: 'Call',
};

export const OBSTACLE_TEXTS: Record<Obstacle, string> = {
    dnd: 'Do Not Disturb is holding this level.',
    ringerOff: 'Notifications stay quiet while the ringer is off.',
    fixed: 'This device has a fixed volume.',
    safety: 'The phone is holding this level to protect your hearing.',
    device: 'The Bluetooth device keeps setting its own level.',
    playing: 'Kept low until playback stops.',
    ignored: 'The phone ignored this change.',
};

export const SILENT_FALLBACK_TEXT = 'Silent needs Do Not Disturb access. Using vibrate instead.';
export const SAVE_FAILED_TEXT = 'This change could not be saved. The phone may be full.';
export const BOOST_UNSUPPORTED_TEXT = 'Boost not supported on this device.';

export const lockOfferText = (stream: Stream) =>
    `A volume button seems stuck. Lock ${STREAM_NAMES[stream].toLowerCase()} against it?`;
