import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/CrashBoundary';
import { TapShieldProvider } from '@/components/TapShield';
import { PaletteContext, useSystemPalette } from '@/hooks/usePalette';
import { RuntimeContext } from '@/hooks/useRuntime';
import { useScreensRuntime } from '@/hooks/useScreensRuntime';
import { AppStack } from '@/navigation/AppStack';
import type { Runtime } from '@/services/createRuntime';

export default function App({ runtime }: { runtime: Runtime }) {
    const palette = useSystemPalette();
    const screensRuntime = useScreensRuntime(runtime);
    const barStyle = useColorScheme() === 'dark' ? 'light-content' : 'dark-content';
    return (
        <RuntimeContext value={screensRuntime}>
            <PaletteContext value={palette}>
                <SafeAreaProvider
                    initialMetrics={initialWindowMetrics}
                    style={{ backgroundColor: palette.page }}
                >
                    <GestureHandlerRootView style={styles.fill}>
                        <StatusBar barStyle={barStyle} />
                        <CrashBoundary onCrash={(error) => runtime.reportCrash(error, 'screens')}>
                            <TapShieldProvider>
                                <AppStack />
                            </TapShieldProvider>
                        </CrashBoundary>
                    </GestureHandlerRootView>
                </SafeAreaProvider>
            </PaletteContext>
        </RuntimeContext>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
