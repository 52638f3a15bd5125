import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import {
    ArtCanvas,
    MovingCircle,
    MovingGroup,
    MovingRect,
    useBeat,
    useTracks,
    type ArtProps,
} from './artKit';

/** A phone with a broken rocker. A tap on the dot opens the panel, and a slider rises. */
export function PanelArt({ playing }: ArtProps) {
    const { text, page, outline, hairline } = usePalette();
    const beat = useBeat(playing);
    const tap = useTracks(beat, { r: [11, 24, 30, 11, 11, 11], opacity: [0, 0.3, 0, 0, 0, 0] });
    const panel = useTracks(beat, { opacity: [0.12, 0.12, 1, 1, 1, 1] });
    const fill = useTracks(beat, { width: [20, 20, 20, 66, 66, 66] });
    const thumb = useTracks(beat, { cx: [176, 176, 176, 222, 222, 222] });
    return (
        <ArtCanvas>
            <Rect x={42} y={4} width={84} height={152} rx={16} />
            <Path d="M76 14h16M37 40v14M37 62v14" />
            <Path d="M17 53l10 10M27 53l-10 10" stroke={outline} />
            <Path d="M58 36h52M58 50h34M58 112h52M58 126h40" stroke={hairline} strokeWidth={6} />
            <MovingCircle cx={106} cy={80} fill={text} stroke="none" animatedProps={tap} />
            <Circle cx={106} cy={80} r={11} fill={text} />
            <Path d="M101.5 82v2M106 79v5M110.5 76v8" stroke={page} />
            <MovingGroup animatedProps={panel}>
                <Rect x={140} y={28} width={116} height={104} rx={18} />
                <Path d="M157 54h83M157 80h83M157 106h83" stroke={outline} />
                <MovingRect x={156} y={53} height={2} rx={1} animatedProps={fill} />
                <MovingCircle cy={54} r={7} fill={text} animatedProps={thumb} />
                <Path d="M157 80h26M157 106h46" strokeWidth={4} />
                <Circle cx={184} cy={80} r={7} fill={page} />
                <Circle cx={204} cy={106} r={7} fill={page} />
            </MovingGroup>
        </ArtCanvas>
    );
}
