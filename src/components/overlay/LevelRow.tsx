import { useRef, useState } from 'react';
import { useDrawPace } from '@/hooks/overlay/useDrawPace';
import { RowFace, type RowFaceProps } from './RowFace';

interface LevelRowProps extends Omit<RowFaceProps, 'dragged' | 'tooSoon' | 'onCommit'> {
    /** A value that the phone is already at is only shown, and is sent if the drag ends there. */
    isPresentStep?: (value: number) => boolean;
}

/** The thumb and the phone follow every move of a drag. The rest of the row is drawn less often. */
export function LevelRow({ value, isPresentStep, onChange, ...face }: LevelRowProps) {
    const [dragged, setDragged] = useState(false);
    const [previewed, setPreviewed] = useState<number | null>(null);
    const unsent = useRef(false);
    const { tooSoon, noteMove } = useDrawPace();

    const handleMove = (at: number) => {
        unsent.current = isPresentStep?.(at) ?? false;
        noteMove();
        setDragged(true);
        setPreviewed(unsent.current ? at : null);
        if (!unsent.current) {
            onChange(at);
        }
    };
    const handleRelease = (at: number) => {
        setDragged(false);
        setPreviewed(null);
        if (unsent.current) {
            unsent.current = false;
            onChange(at);
        }
    };

    return (
        <RowFace
            {...face}
            value={previewed ?? value}
            tooSoon={tooSoon}
            dragged={dragged}
            onChange={handleMove}
            onCommit={handleRelease}
        />
    );
}
