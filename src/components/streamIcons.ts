import type { Stream } from '@/types/audio';
import type { IconName } from './Icon';

export const STREAM_ICONS: Record<Stream, IconName> = {
    media: 'music',
    ring: 'bell',
    notification: 'message-square',
    alarm: 'clock',
    call: 'phone',
};
