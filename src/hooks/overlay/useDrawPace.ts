import { useEffect, useRef, useState } from 'react';
import { isRecent } from '@/utils/isRecent';

// Nobody reads a number that changes faster than this.
const PACE_MS = 100;

/** `paced` follows `value` ten times a second while a finger is `moving`, and at once otherwise. */
export function useDrawPace(value: number) {
    const [beat, setBeat] = useState<number | null>(null);
    const [drawn, setDrawn] = useState({ beat, value });
    const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(pause.current), []);
    if (drawn.beat !== beat) {
        setDrawn({ beat, value });
    }

    const noteRest = () => setBeat(null);
    function noteMove() {
        const now = Date.now();
        // A drag keeps the handlers that it began with, so this render's `beat` may be old.
        setBeat((last) => (isRecent(last, now, PACE_MS) ? last : now));
        clearTimeout(pause.current);
        pause.current = setTimeout(noteRest, PACE_MS);
    }

    const moving = beat !== null;
    return { moving, paced: moving ? drawn.value : value, noteMove, noteRest };
}
