import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { ArtCanvas, MovingCircle, MovingRect, useBeat, useTracks, type ArtProps } from './artKit';

/** A ring moves from app to app, and the level below follows. */
export function AppLevelsArt({ playing }: ArtProps) {
    const { text, outline, well } = usePalette();
    const beat = useBeat(playing);
    const ring = useTracks(beat, { cx: [140, 140, 216, 216, 64, 64] });
    const level = useTracks(beat, { width: [40, 40, 96, 96, 146, 146] });
    return (
        <ArtCanvas>
            {[64, 140, 216].map((cx) => (
                <Circle key={cx} cx={cx} cy={52} r={28} fill={well} stroke="none" />
            ))}
            <Path d="M60 61V42l14-3v19" />
            <Circle cx={56} cy={61} r={4} />
            <Circle cx={70} cy={58} r={4} />
            <Path d="M133 41l19 11-19 11zM216 40l10 24-10-6-10 6z" />
            <MovingCircle cy={52} r={34} animatedProps={ring} />
            <Path d="M36 119h6l8-7v24l-8-7h-6zM56 118a9 9 0 0 1 0 12" />
            <Rect x={72} y={113} width={172} height={22} rx={11} stroke={outline} />
            <MovingRect x={78} y={119} height={10} rx={5} fill={text} animatedProps={level} />
        </ArtCanvas>
    );
}
