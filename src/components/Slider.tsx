import CommunitySlider from '@react-native-community/slider';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { OPACITY, RADIUS, SIZE } from '@/theme';
import { clamp } from '@/utils/clamp';
import { keyProps } from './keyProps';

const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const formatPct = (value: number) => `${Math.round(value)}%`;

export interface SliderProps {
    label: string;
    value: number;
    min?: number;
    max?: number;
    step?: number;
    /** How far an arrow key or a screen reader moves it. */
    keyStep?: number;
    /** The value as it is read out. */
    format?: (value: number) => string;
    /** `outline` is for a level that has not been set. */
    tone?: 'accent' | 'boost' | 'outline';
    disabled?: boolean;
    /** Each new value, as it happens. */
    onChange?: (value: number) => void;
    /** The value to keep: on release, or at once after a key or a screen reader's step. */
    onCommit?: (value: number) => void;
    /** Takes the place of `keyStep`, where only the owner knows how far a step goes. */
    onStep?: (direction: 1 | -1) => void;
    style?: StyleProp<ViewStyle>;
}

/** The thumb follows the finger while held, then returns to `value`, so a refusal shows. */
export function Slider({
    label,
    value,
    min = 0,
    max = 100,
    step = 1,
    keyStep = step,
    format = formatPct,
    tone = 'accent',
    disabled = false,
    onChange,
    onCommit,
    onStep,
    style,
}: SliderProps) {
    const palette = usePalette();
    const drag = useRef<{ from: number; at: number } | null>(null);
    const [thumb, setThumb] = useState<{ at: number; released: boolean } | null>(null);

    // The native thumb moves only when its prop changes, so a release is drawn before the return.
    useEffect(() => {
        if (thumb?.released) {
            setThumb(null);
        }
    }, [thumb]);

    const jumpTo = (target: number) => {
        const next = clamp(target, min, max);
        if (!disabled && next !== value) {
            onChange?.(next);
            onCommit?.(next);
        }
    };
    const stepBy = (direction: 1 | -1) =>
        onStep && !disabled ? onStep(direction) : jumpTo(value + direction * keyStep);
    const raise = () => stepBy(1);
    const lower = () => stepBy(-1);

    // The library moves a held thumb itself. Feeding it values too would draw each move twice.
    const handleGrab = () => {
        drag.current = { from: value, at: value };
        setThumb({ at: value, released: false });
    };
    const handleMove = (at: number) => {
        if (!drag.current) {
            setThumb({ at, released: true });
            jumpTo(at);
        } else if (at !== drag.current.at) {
            drag.current.at = at;
            onChange?.(at);
        }
    };
    const handleRelease = () => {
        if (drag.current) {
            const { at } = drag.current;
            drag.current = null;
            setThumb({ at, released: true });
            onCommit?.(at);
        }
    };
    // A scroll that began on the track was never meant to move it.
    const handleTakenOver = () => {
        if (drag.current) {
            handleMove(drag.current.from);
            handleRelease();
        }
    };

    const shown = thumb?.at ?? value;
    const fill = palette[value > min ? tone : 'accent'];
    return (
        <View
            accessible
            role="slider"
            aria-label={label}
            aria-valuemin={min}
            aria-valuemax={max}
            aria-valuenow={Math.round(value)}
            aria-valuetext={format(value)}
            aria-disabled={disabled}
            tabIndex={disabled ? -1 : 0}
            accessibilityActions={READER_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === 'increment' ? raise() : lower()
            }
            {...keyProps({
                ArrowRight: raise,
                ArrowUp: raise,
                ArrowLeft: lower,
                ArrowDown: lower,
                Home: () => jumpTo(min),
                End: () => jumpTo(max),
            })}
            style={[styles.frame, disabled && styles.disabled, style]}
        >
            <View aria-hidden>
                {/* It counts from 0, because the library takes a value of 0 for "no value". */}
                <CommunitySlider
                    value={shown - min}
                    maximumValue={max - min}
                    step={step}
                    disabled={disabled}
                    minimumTrackTintColor={fill}
                    maximumTrackTintColor={palette.outline}
                    thumbTintColor={fill}
                    onSlidingStart={handleGrab}
                    onValueChange={(offset) => handleMove(min + offset)}
                    onSlidingComplete={handleRelease}
                    onResponderTerminate={handleTakenOver}
                    style={styles.track}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: RADIUS.well },
    track: { height: SIZE.target },
    disabled: { opacity: OPACITY.disabled },
});
