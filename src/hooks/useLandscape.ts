import { useWindowDimensions } from 'react-native';

export function useLandscape() {
    const { width, height } = useWindowDimensions();
    return width > height;
}
