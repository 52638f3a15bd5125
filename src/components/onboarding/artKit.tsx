import { useEffect, type ReactNode } from 'react';
import Animated, {
    cancelAnimation,
    Easing,
    interpolate,
    useAnimatedProps,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

const BEATS = [0, 1, 2, 3, 4, 5, 6];
const BEAT_MS = 800;
/** Every scene tells its story at this beat, which is the picture shown while it does not play. */
const STILL_BEAT = 4;

/** A value at each beat. The loop then returns to the first. */
type Track = [number, number, number, number, number, number];

export interface ArtProps {
    playing: boolean;
}

export const MovingCircle = Animated.createAnimatedComponent(Circle);
export const MovingRect = Animated.createAnimatedComponent(Rect);
export const MovingGroup = Animated.createAnimatedComponent(G);

/** Counts through the beats, over and over, starting from the still picture. */
export function useBeat(playing: boolean) {
    const beat = useSharedValue(STILL_BEAT);
    const reducedMotion = useReducedMotion();
    useEffect(() => {
        if (playing && !reducedMotion) {
            const length = BEATS.length - 1;
            const timing = { duration: length * BEAT_MS, easing: Easing.linear };
            beat.set(withRepeat(withTiming(STILL_BEAT + length, timing), -1));
        }
        return () => {
            cancelAnimation(beat);
            beat.set(STILL_BEAT);
        };
    }, [beat, playing, reducedMotion]);
    return beat;
}

/** SVG attributes that ease from each beat's value to the next. */
export function useTracks<Name extends string>(
    beat: SharedValue<number>,
    tracks: Record<Name, Track>,
) {
    return useAnimatedProps(() => {
        const now = beat.get() % (BEATS.length - 1);
        const eased = Math.floor(now) + Easing.inOut(Easing.cubic)(now % 1);
        const attributes: Partial<Record<Name, number>> = {};
        for (const name in tracks) {
            attributes[name] = interpolate(eased, BEATS, [...tracks[name], tracks[name][0]]);
        }
        return attributes;
    });
}

/** Line work in the text colour. */
export function ArtCanvas({ children }: { children: ReactNode }) {
    return (
        <Svg width="100%" height="100%" viewBox="0 0 280 160">
            <G
                fill="none"
                stroke={usePalette().text}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
            >
                {children}
            </G>
        </Svg>
    );
}
