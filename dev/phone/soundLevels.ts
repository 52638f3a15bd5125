import { SPEAKER, WIRED, type RingerMode, type Stream, type StreamSteps } from '@/types/audio';
import { clamp } from '@/utils/clamp';
import { followsRinger } from '@/utils/streams';
import type { SoundState } from './state';

const MIN_STEPS = { media: 0, ring: 0, notification: 0, alarm: 1, call: 1 };

/** The stream that holds this one's level. */
export const holderOf = (sound: SoundState, stream: Stream) =>
    sound.linkedRing && stream === 'notification' ? 'ring' : stream;

const outputKind = ({ output }: SoundState) =>
    output === SPEAKER || output === WIRED ? output : 'bluetooth';

const isMuted = ({ ringerMode, dnd }: SoundState, stream: Stream) =>
    followsRinger(stream)
        ? ringerMode !== 'normal' || dnd?.mutesRinger
        : stream === 'media' && dnd?.mutesMedia;

export function levelOf(sound: SoundState, stream: Stream): number {
    const holder = holderOf(sound, stream);
    if (isMuted(sound, holder)) {
        return 0;
    }
    return holder === 'media' ? sound.media[outputKind(sound)] : sound.levels[holder];
}

export const stepsOf = (sound: SoundState, stream: Stream): StreamSteps => ({
    current: levelOf(sound, stream),
    min: MIN_STEPS[stream],
    max: sound.maxSteps[holderOf(sound, stream)],
});

export const passesHearingLimit = (sound: SoundState, stream: Stream, steps: number) =>
    stream === 'media' && sound.output !== SPEAKER && steps > (sound.safeStep ?? Infinity);

/** Returns whether anything changed, as does `changeLevel`. */
export function changeRingerMode(sound: SoundState, mode: RingerMode): boolean {
    if (sound.fixedVolume || mode === sound.ringerMode) {
        return false;
    }
    if (mode === 'silent') {
        sound.dnd ??= {};
    } else if (sound.ringerMode === 'silent') {
        sound.dnd = null;
    }
    sound.ringerMode = mode;
    return true;
}

export function changeLevel(sound: SoundState, stream: Stream, steps: number): boolean {
    const holder = holderOf(sound, stream);
    if (sound.fixedVolume || (holder === 'media' && isMuted(sound, holder))) {
        return false;
    }
    const { current, min, max } = stepsOf(sound, holder);
    const level = clamp(Math.trunc(steps), min, max);
    if (holder === 'ring' && level === 0) {
        return changeRingerMode(sound, 'vibrate');
    }
    if (holder === 'media') {
        sound.media[outputKind(sound)] = level;
    } else {
        sound.levels[holder] = level;
    }
    const ringerCameOn = holder === 'ring' && changeRingerMode(sound, 'normal');
    return ringerCameOn || levelOf(sound, holder) !== current;
}
