import { useEffect, useRef, useState } from 'react';
import { isRecent } from '@/utils/isRecent';

// Nobody reads a number that changes faster than this.
const PACE_MS = 100;

/** `tooSoon` is true for the moves of a drag that need no drawing, and false once it pauses. */
export function useDrawPace() {
    const [tooSoon, setTooSoon] = useState(false);
    const drawnAt = useRef(0);
    const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(pause.current), []);

    function noteMove() {
        const now = Date.now();
        const skip = isRecent(drawnAt.current, now, PACE_MS);
        drawnAt.current = skip ? drawnAt.current : now;
        setTooSoon(skip);
        clearTimeout(pause.current);
        pause.current = setTimeout(() => setTooSoon(false), PACE_MS);
    }

    return { tooSoon, noteMove };
}
