import { stepsOf } from '../phone/soundLevels';
import type { System } from '../phone/system';
import { renderTune, tuneAt, type Tune } from './tunes';
import type { PagePhone } from './usePhone';

const SAMPLE_RATE = 16_000;
const RANGE_DB = 30;
const GLIDE_SECONDS = 0.02;

function amplitude({ state, process }: System): number {
    const { current, max } = stepsOf(state.sound, 'media');
    const boost = 1 + (process?.boostPct ?? 0) / 100;
    return current === 0 ? 0 : boost * 10 ** ((RANGE_DB * (current / max - 1)) / 20);
}

function createPlayer() {
    const context = new AudioContext();
    const volume = new GainNode(context, { gain: 0 });
    volume.connect(context.destination);
    let playing: { tune: Tune; source: AudioBufferSourceNode } | null = null;
    let level = 0;

    function start(tune: Tune) {
        const samples = renderTune(tune, SAMPLE_RATE);
        const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE });
        buffer.copyToChannel(samples, 0);
        const source = new AudioBufferSourceNode(context, { buffer, loop: true });
        source.connect(volume);
        source.start();
        return { tune, source };
    }

    return (tune: Tune | null, nextLevel: number) => {
        if (tune !== (playing?.tune ?? null)) {
            playing?.source.stop();
            playing = tune && start(tune);
        }
        if (nextLevel !== level) {
            level = nextLevel;
            volume.gain.setTargetAtTime(level, context.currentTime, GLIDE_SECONDS);
        }
    };
}

/** Plays the music player's tune on the computer, as loud as the media level and boost say. */
export function connectSpeaker(phone: PagePhone) {
    const { system, watch } = phone.inside;
    let play: ReturnType<typeof createPlayer> | undefined;

    watch(() => {
        const { sound, track } = system.state;
        const tune = sound.playing && !sound.inCall ? tuneAt(track) : null;
        // Browsers allow sound only once the page has been touched.
        if (tune && navigator.userActivation.hasBeenActive) {
            play ??= createPlayer();
        }
        play?.(tune, amplitude(system));
    });
}
