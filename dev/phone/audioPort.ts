import { BOOST_UNSUPPORTED, type AudioControl, type WriteResult } from '@/native/AudioControl';
import { UNNAMED_BLUETOOTH } from '@/types/audio';
import { isBluetooth } from '@/utils/outputs';
import { followsRinger, mapStreams } from '@/utils/streams';
import { promised, type AppProcess } from './appProcess';
import { killApp } from './lifecycle';
import {
    changeLevel,
    changeRingerMode,
    holderOf,
    passesHearingLimit,
    stepsOf,
} from './soundLevels';
import type { PhoneState, SoundState } from './state';
import type { System } from './system';
import { isInForeground } from './visibility';

function outputSeenByApp({ sound: { output }, grants }: PhoneState) {
    return isBluetooth(output) && !grants.bluetooth ? UNNAMED_BLUETOOTH : output;
}

/** Android 17 drops a write from the background without a word. */
const dropsWrites = (state: PhoneState) =>
    !isInForeground(state) || state.sound.ignoreWrites || state.sound.fixedVolume;

function endDnd(sound: SoundState): boolean {
    const wasOn = sound.dnd !== null;
    sound.dnd = null;
    return wasOn;
}

export function audioPort(system: System, process: AppProcess): AudioControl {
    const { state } = system;
    const { sound, grants, counts } = state;
    const { audio, boostLost } = process.events;

    function dieIfPlanned(when: 'before' | 'after') {
        if (state.plannedKill?.when === when && state.plannedKill.atWrite === counts.volumeWrites) {
            state.plannedKill = null;
            killApp(system);
        }
    }

    const write = process.effect((result: WriteResult, change: () => boolean) => {
        counts.volumeWrites++;
        dieIfPlanned('before');
        if (process.life.alive && result === 'sent' && !dropsWrites(state) && change()) {
            audio.emit();
        }
        dieIfPlanned('after');
    });

    const verdict = (touchesDnd: boolean) => (touchesDnd && !grants.dnd ? 'denied' : 'sent');

    return {
        read: () => ({
            steps: mapStreams((stream) => stepsOf(sound, stream)),
            output: outputSeenByApp(state),
            ringerMode: sound.ringerMode,
            dnd: sound.dnd !== null,
            inCall: sound.inCall,
            playing: sound.playing,
            fixedVolume: sound.fixedVolume,
        }),
        getSteps: (stream) => stepsOf(sound, stream),
        setSteps(stream, steps, output) {
            const result =
                output === outputSeenByApp(state)
                    ? verdict(followsRinger(stream) && sound.dnd !== null)
                    : 'stale';
            write(result, () => {
                if (passesHearingLimit(sound, stream, steps)) {
                    return false;
                }
                const endedDnd = holderOf(sound, stream) === 'ring' && steps > 0 && endDnd(sound);
                return changeLevel(sound, stream, steps) || endedDnd;
            });
            return result;
        },
        setRingerMode(mode) {
            const result = verdict(mode === 'silent' || sound.dnd !== null);
            write(result, () => {
                const endedDnd = mode !== 'silent' && endDnd(sound);
                return changeRingerMode(sound, mode) || endedDnd;
            });
            return result;
        },
        setBoost: promised(
            process.effect((pct: number) => {
                counts.boostWrites++;
                if (pct > 0 && !sound.boostSupported) {
                    const error = new Error('The device refused the audio effect');
                    throw Object.assign(error, { code: BOOST_UNSUPPORTED });
                }
                process.boostPct = pct;
            }),
        ),
        mediaKey: process.effect((key) => {
            state.mediaKeys.push(key);
            if (key === 'playpause') {
                sound.playing = !sound.playing;
                audio.emit();
            } else {
                state.track += key === 'next' ? 1 : -1;
            }
        }),
        onChange: audio.subscribe,
        onBoostLost: boostLost.subscribe,
    };
}
