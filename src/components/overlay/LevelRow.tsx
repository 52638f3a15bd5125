import { useRef, useState } from 'react';
import { useDrawPace } from '@/hooks/overlay/useDrawPace';
import { FigureContext, RowFace, type RowFaceProps } from './RowFace';

interface LevelRowProps extends Omit<RowFaceProps, 'dragged' | 'moving' | 'onCommit'> {
    /** A value that the phone is already at is only shown, and is sent if the drag ends there. */
    isPresentStep?: (value: number) => boolean;
}

/** The thumb and the phone follow every move, the figure some, and the rest of the row a pause. */
export function LevelRow({ value, isPresentStep, onChange, ...face }: LevelRowProps) {
    const [dragged, setDragged] = useState(false);
    const [previewed, setPreviewed] = useState<number | null>(null);
    const unsent = useRef(false);
    const shown = previewed ?? value;
    const { moving, paced, noteMove, noteRest } = useDrawPace(shown);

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
        noteRest();
        setDragged(false);
        setPreviewed(null);
        if (unsent.current) {
            unsent.current = false;
            onChange(at);
        }
    };

    return (
        <FigureContext value={paced}>
            <RowFace
                {...face}
                value={shown}
                moving={moving}
                dragged={dragged}
                onChange={handleMove}
                onCommit={handleRelease}
            />
        </FigureContext>
    );
}
