import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useRef,
    useState,
    type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useFleeting } from '@/hooks/useFleeting';
import { RaiseShieldContext } from '@/hooks/useTapShield';
import { SIZE } from '@/theme';
import type { Point } from '@/types/overlay';

/** Android's own limit between the two taps of a double tap. */
const DOUBLE_TAP_MS = 300;

const LastTapContext = createContext<Point | null>(null);

/**
 * A button often puts something else under the finger: a screen, a dialog, the next row. The shield
 * takes the second tap of a double tap, so that it lands on none of them.
 */
export function TapShieldProvider({ children }: { children: ReactNode }) {
    const [lastTap, setLastTap] = useFleeting<Point>(DOUBLE_TAP_MS);

    const raise = useCallback(
        ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
            // A press by key or screen reader has no place.
            setLastTap(pageX ? { x: pageX, y: pageY } : null);
        },
        [setLastTap],
    );

    return (
        <RaiseShieldContext value={raise}>
            <LastTapContext value={lastTap}>
                {children}
                <TapShield />
            </LastTapContext>
        </RaiseShieldContext>
    );
}

/** A modal is a window of its own, so it draws this too. */
export function TapShield() {
    const lastTap = useContext(LastTapContext);
    return lastTap && <Cover tap={lastTap} />;
}

/** Fills its window until it knows where on the screen that lies. */
function Cover({ tap }: { tap: Point }) {
    const view = useRef<View>(null);
    const [origin, setOrigin] = useState<Point | null>(null);

    useEffect(() => {
        view.current?.measure((_x, _y, _width, _height, x, y) => setOrigin({ x, y }));
    }, []);

    const place = origin && [styles.spot, { left: tap.x - origin.x, top: tap.y - origin.y }];
    return <View ref={view} collapsable={false} style={place ?? StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
    spot: {
        position: 'absolute',
        width: SIZE.target,
        height: SIZE.target,
        margin: -SIZE.target / 2,
    },
});
