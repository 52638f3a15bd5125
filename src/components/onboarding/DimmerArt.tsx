import { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { ArtCanvas, MovingCircle, MovingGroup, useBeat, useTracks, type ArtProps } from './artKit';

/** The sun turns into a moon as a slider runs on past its zero mark. */
export function DimmerArt({ playing }: ArtProps) {
    const { text, page, outline } = usePalette();
    const beat = useBeat(playing);
    const rays = useTracks(beat, { opacity: [1, 1, 0.25, 0, 0, 0] });
    const stars = useTracks(beat, { opacity: [0, 0, 0, 0.4, 1, 1] });
    const shadow = useTracks(beat, { cx: [196, 196, 196, 156, 156, 156] });
    const thumb = useTracks(beat, { cx: [220, 220, 120, 68, 68, 68] });
    return (
        <ArtCanvas>
            <Circle cx={140} cy={60} r={28} fill={text} />
            <MovingCircle cy={48} r={25} fill={page} stroke="none" animatedProps={shadow} />
            <MovingGroup animatedProps={rays}>
                <Path d="M140 8v12M140 100v12M88 60h12M180 60h12M103 23l9 9M168 88l9 9M103 97l9-9M168 32l9-9" />
            </MovingGroup>
            <MovingGroup animatedProps={stars}>
                <Path d="M186 26v14M179 33h14M208 66v8M204 70h8M84 40v10M79 45h10" />
            </MovingGroup>
            <Path d="M40 140h80" stroke={outline} strokeDasharray="1 7" />
            <Path d="M120 140h120M120 133v14" />
            <MovingCircle cy={140} r={9} fill={page} animatedProps={thumb} />
        </ArtCanvas>
    );
}
