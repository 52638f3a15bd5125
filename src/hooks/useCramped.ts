import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH = 280;

/** The text is so large for this screen that little else fits beside it. */
export function useCramped() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < LEAST_WIDTH;
}
