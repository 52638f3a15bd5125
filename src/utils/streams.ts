import type { Stream } from '@/types/audio';

export const mapStreams = <Value>(valueOf: (stream: Stream) => Value): Record<Stream, Value> => ({
    media: valueOf('media'),
    ring: valueOf('ring'),
    notification: valueOf('notification'),
    alarm: valueOf('alarm'),
    call: valueOf('call'),
});

export const followsRinger = (stream: Stream) => stream === 'ring' || stream === 'notification';
