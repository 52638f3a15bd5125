import { useWindowDimensions } from 'react-native';
import { AppText, type Tone } from './AppText';

/** Room for "10 steps", so that a changing value never moves the slider under the finger. */
const WIDEST_VALUE = 60;

interface SliderValueProps {
    text: string;
    tone: Tone;
    /** The room that its longest text takes, at the usual font size. */
    room?: number;
}

/** Keep it away from the end of its row, where the floating button rests. */
export function SliderValue({ text, tone, room = WIDEST_VALUE }: SliderValueProps) {
    const minWidth = room * useWindowDimensions().fontScale;
    return (
        <AppText aria-hidden variant="value" tone={tone} style={{ minWidth }}>
            {text}
        </AppText>
    );
}
