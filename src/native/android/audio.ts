import { type AudioControl, BOOST_UNSUPPORTED } from '@/native/AudioControl';
import type { Clock } from '@/native/Clock';
import type { Spec as Boost } from '@/native/specs/NativeBoost';
import type { Spec as Streams } from '@/native/specs/NativeStreams';
import type { AudioReading, Stream, StreamSteps } from '@/types/audio';
import type { Cancel } from '@/types/events';
import { mapStreams } from '@/utils/streams';
import { changesOf, createFeed } from './feed';
import { createLateLooks } from './lateLooks';
import type { Route } from './outputs';

// The values of Android's AudioManager.MODE_* constants.
const CALL_MODES = Object.values({
    ringtone: 1,
    inCall: 2,
    inCommunication: 3,
    callScreening: 4,
    callRedirect: 5,
    communicationRedirect: 6,
});
const FIRST_API_WITH_CALL_EVENT = 31;
const CALL_POLL_MS = 1000;
const PLAYING_LAGS_MS = [1000, 5000];

interface AudioParts {
    streams: Streams;
    boost: Boost;
    route: Route;
    clock: Pick<Clock, 'after' | 'every'>;
    apiLevel: number;
}

/** +100% is twice the amplitude. */
const boostMillibels = (pct: number) => Math.round(2000 * Math.log10(1 + pct / 100));

export function createAudio({ streams, boost, route, clock, apiLevel }: AudioParts): AudioControl {
    const changes = changesOf(streams);
    route.onChange(changes.emit);

    // Android's "playing" can lag behind this event.
    const lookAgain = createLateLooks(clock, PLAYING_LAGS_MS, changes.emit);
    streams.onPlayback(() => {
        lookAgain();
        changes.emit();
    });

    let stopPolling: Cancel | null = null;
    let wantedPct = 0;

    function releaseBoost() {
        boost.release();
        stopPolling?.();
        stopPolling = null;
    }

    const losses = createFeed();
    boost.onLost(() => {
        releaseBoost();
        losses.emit();
    });

    function getSteps(stream: Stream): StreamSteps {
        const steps = streams.readSteps(stream);
        // Android 8 cannot be asked for a minimum, but has this one.
        return stream === 'call' ? { ...steps, min: Math.max(steps.min, 1) } : steps;
    }

    function read(): AudioReading {
        const output = route.current();
        const { audioMode, ...state } = streams.readState();
        const steps = mapStreams(getSteps);
        // Levels belong to an output, so a reading that straddles a switch is taken again.
        return output === route.current()
            ? { ...state, steps, output, inCall: CALL_MODES.includes(audioMode) }
            : read();
    }

    return {
        read,
        getSteps,
        setSteps(stream, steps, output) {
            if (output !== route.current()) {
                return 'stale';
            }
            return streams.writeSteps(stream, steps) ? 'sent' : 'denied';
        },
        setRingerMode: (mode) => (streams.writeRingerMode(mode) ? 'sent' : 'denied'),
        async setBoost(pct) {
            wantedPct = pct;
            if (pct === 0) {
                releaseBoost();
                return;
            }
            // A call must end the boost, and older phones do not announce one.
            if (apiLevel < FIRST_API_WITH_CALL_EVENT) {
                stopPolling ??= clock.every(CALL_POLL_MS, changes.emit);
            }
            const refused = async () =>
                !(await boost.setGain(boostMillibels(pct))) && wantedPct === pct;
            // An effect that has died refuses too. Kotlin drops it, so the second try is a new one.
            if ((await refused()) && (await refused())) {
                releaseBoost();
                const refusal = new Error('The phone refused the boost effect.');
                throw Object.assign(refusal, { code: BOOST_UNSUPPORTED });
            }
        },
        mediaKey: (key) => streams.pressMediaKey(key),
        onChange: changes.subscribe,
        onBoostLost: losses.subscribe,
    };
}
