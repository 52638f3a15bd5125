import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '@/components/CrashBoundary';
import { useAd } from '@/hooks/useAd';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';

/** Takes no room without an ad. A banner that throws costs only itself. */
export function AdArea() {
    const { reportCrash } = useRuntime();
    const { hairline } = usePalette();
    const ad = useAd();
    if (!ad) {
        return null;
    }
    return (
        <CrashBoundary fallback={null} onCrash={(error) => reportCrash(error, 'ad')}>
            <View
                role="group"
                aria-label="Advertisement"
                style={[styles.area, { borderColor: hairline }]}
            >
                {ad}
            </View>
        </CrashBoundary>
    );
}

const styles = StyleSheet.create({
    area: { alignItems: 'center', paddingTop: SPACE.sm, borderTopWidth: 1 },
});
