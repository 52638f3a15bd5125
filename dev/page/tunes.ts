const NOTES_PER_CHORD = 8;
// Leaves room for the booster, which doubles the amplitude.
const PEAK = 0.4;

export interface Tune {
    title: string;
    noteSeconds: number;
    /** In semitones from the A below middle C. */
    chords: number[][];
    /** Which note of the chord each beat plays; past the third, an octave up. */
    pattern: number[];
}

// prettier-ignore
const TUNES: Tune[] = [
    { title: 'Slow Orbit', noteSeconds: 0.3, chords: [[0, 3, 7], [-4, 0, 3], [3, 7, 10], [-2, 2, 5]], pattern: [0, 2, 3, 4, 5, 4, 3, 2] },
    { title: 'Paper Lanterns', noteSeconds: 0.22, chords: [[5, 9, 12], [0, 4, 7], [2, 5, 9], [-2, 2, 5]], pattern: [0, 1, 2, 3, 2, 4, 3, 2] },
    { title: 'Last Tram', noteSeconds: 0.36, chords: [[-5, -2, 2], [-7, -3, 0], [-9, -5, -2], [-7, -3, 0]], pattern: [3, 2, 4, 2, 5, 2, 4, 3] },
];

export const tuneAt = (track: number) => TUNES.at(track % TUNES.length)!;

/** One seamless loop of plucked notes over a bass. */
export function renderTune({ noteSeconds, chords, pattern }: Tune, sampleRate: number) {
    const beat = Math.round(noteSeconds * sampleRate);
    const samples = new Float32Array(beat * NOTES_PER_CHORD * chords.length);

    function pluck(semitones: number, firstBeat: number, beats: number) {
        const radiansPerSample = (2 * Math.PI * 220 * 2 ** (semitones / 12)) / sampleRate;
        const length = beats * beat;
        for (let at = 0; at < length; at++) {
            const envelope = Math.min(1, at / 200) * (1 - at / length) ** 3;
            const wave = Math.sin(at * radiansPerSample) + Math.sin(2 * at * radiansPerSample) / 4;
            samples[(firstBeat * beat + at) % samples.length]! += envelope * wave;
        }
    }

    chords.forEach((chord, bar) => {
        const start = bar * NOTES_PER_CHORD;
        const pitch = (note: number) => chord[note % 3]! + 12 * Math.floor(note / 3);
        pluck(pitch(0) - 12, start, NOTES_PER_CHORD);
        pattern.forEach((note, index) => pluck(pitch(note), start + index, 3));
    });

    const loudest = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
    return samples.map((sample) => (sample * PEAK) / loudest);
}
