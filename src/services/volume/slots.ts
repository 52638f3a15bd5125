import { STREAMS, type AudioReading, type OutputId, type Stream } from '@/types/audio';
import { SILENT, type Slot } from '@/types/levels';
import type { Scene } from './model';

const MEDIA_PREFIX = 'media:';

export const slotOf = (stream: Stream, output: OutputId): Slot =>
    stream === 'media' ? MEDIA_PREFIX + output : stream;

export const streamOf = (slot: Slot): Stream => STREAMS.find((name) => name === slot) ?? 'media';

export const outputOf = (slot: Slot): OutputId | null =>
    slot.startsWith(MEDIA_PREFIX) ? slot.slice(MEDIA_PREFIX.length) : null;

/** A copy with the key set, or removed for undefined. The same record if that changes nothing. */
export function put<Key extends string, Value>(
    record: Partial<Record<Key, Value>>,
    key: Key,
    value: Value | undefined,
): Partial<Record<Key, Value>> {
    if (record[key] === value) {
        return record;
    }
    const copy = { ...record, [key]: value };
    if (value === undefined) {
        delete copy[key];
    }
    return copy;
}

/** The stream's step, with the ringer mode folded into the ring's. */
export function heardSteps(phone: AudioReading, stream: Stream): number {
    if (stream === 'ring' && phone.ringerMode !== 'normal') {
        return phone.ringerMode === 'silent' ? SILENT : 0;
    }
    return phone.steps[stream].current;
}

/** The stream reads 0 because of the ringer mode or Do Not Disturb, and its real step is hidden. */
export function isMasked({ phone, ledger }: Scene, stream: Stream): boolean {
    if (heardSteps(phone, stream) > 0) {
        return false;
    }
    switch (stream) {
        case 'media':
            return ledger.mediaMutedByDnd;
        case 'ring':
            return ledger.dnd === 'theirs';
        case 'notification':
            return phone.dnd || phone.ringerMode !== 'normal';
        default:
            return phone.dnd || phone.steps[stream].min > 0;
    }
}

/** Where ring and notification share one level, ring stands for both. */
export const leaderOf = ({ ledger }: Scene, stream: Stream): Stream =>
    stream === 'notification' && ledger.ringLinked ? 'ring' : stream;

export const isLocked = (scene: Scene, stream: Stream) =>
    scene.world.enabled && scene.world.locked.some((locked) => leaderOf(scene, locked) === stream);
