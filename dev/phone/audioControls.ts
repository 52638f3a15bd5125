import type { RingerMode, Stream } from '@/types/audio';
import { changeLevel, changeRingerMode, levelOf, passesHearingLimit } from './soundLevels';
import type { DndOptions, SoundState, VolumeKey } from './state';
import type { System } from './system';

export const KEY_REPEAT_MS = 50;

function setSteps({ state, process }: System, stream: Stream, steps: number) {
    if (changeLevel(state.sound, stream, steps)) {
        process?.events.audio.emit();
    }
}

export function pressKey(system: System, key: VolumeKey) {
    const { sound } = system.state;
    const stream = sound.inCall ? 'call' : 'media';
    const steps = levelOf(sound, stream) + (key === 'up' ? 1 : -1);
    if (key === 'down' || !passesHearingLimit(sound, stream, steps)) {
        setSteps(system, stream, steps);
    }
}

export function changeSound({ state, process }: System, change: Partial<SoundState>) {
    Object.assign(state.sound, change);
    process?.events.audio.emit();
}

export const audioControls = (system: System) => ({
    setSteps: (stream: Stream, steps: number) => setSteps(system, stream, steps),
    pressKey: (key: VolumeKey) => pressKey(system, key),
    /** The key repeats 20 times a second as the clock advances. */
    setStuckKey(key: VolumeKey | null) {
        system.state.stuckKey = key && { key, due: system.state.uptime + KEY_REPEAT_MS };
    },
    setRingerMode(mode: RingerMode) {
        if (changeRingerMode(system.state.sound, mode)) {
            system.process?.events.audio.emit();
        }
    },
    setDnd(on: boolean, options: DndOptions = {}) {
        const endsSilence = !on && system.state.sound.ringerMode === 'silent';
        changeSound(system, {
            dnd: on ? { ...options } : null,
            ...(endsSilence && { ringerMode: 'normal' }),
        });
    },
    /** An address that is not linked yet is audio that moves before the Bluetooth event. */
    route: (output: string) => changeSound(system, { output }),
    setPlaying: (playing: boolean) => changeSound(system, { playing }),
    skipTrack(by: number) {
        system.state.track += by;
    },
    setCall: (inCall: boolean) => changeSound(system, { inCall }),
    setFixedVolume: (fixedVolume: boolean) => changeSound(system, { fixedVolume }),
    setIgnoreWrites(on: boolean) {
        system.state.sound.ignoreWrites = on;
    },
    setSafeStep(step: number | null) {
        system.state.sound.safeStep = step;
    },
    setBoostSupported(on: boolean) {
        system.state.sound.boostSupported = on;
    },
    loseBoost() {
        if (system.process?.boostPct) {
            system.process.boostPct = 0;
            system.process.events.boostLost.emit();
        }
    },
});
