import { STREAMS, type AudioReading, type OutputId, type Stream } from '@/types/audio';
import { SILENT, type Slot } from '@/types/levels';
import { isHeadphones } from '@/utils/outputs';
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

/** The highest step that the stream may take on the present output. */
export function ceilingOf({ phone, world }: Scene, stream: Stream): number {
    const { max } = phone.steps[stream];
    return stream === 'media' && world.headphoneLimitPct !== null && isHeadphones(phone.output)
        ? Math.max(1, Math.floor((world.headphoneLimitPct * max) / 100))
        : max;
}

/** A call takes media to the earpiece, which has its own level. The hang-up shows what is real. */
function isMediaAwayOnCall(scene: Scene): boolean {
    const { inCall, output, steps } = scene.phone;
    const { current } = steps.media;
    return (
        inCall &&
        current !== (scene.ledger.seen[slotOf('media', output)] ?? current) &&
        current <= ceilingOf(scene, 'media')
    );
}

/** The ringer mode, Do Not Disturb or a call hides the stream's real step. */
export function isMasked(scene: Scene, stream: Stream): boolean {
    const { phone, ledger } = scene;
    if (stream === 'media') {
        return ledger.mediaMutedByDnd || isMediaAwayOnCall(scene);
    }
    if (heardSteps(phone, stream) > 0) {
        return false;
    }
    switch (stream) {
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
