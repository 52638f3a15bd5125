import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { SIZE, SPACE } from '@/theme';

/** The page colour, with its content kept clear of the system bars and the keyboard. */
export function Page({ children }: { children: ReactNode }) {
    return (
        <SafeAreaView style={[styles.fill, { backgroundColor: usePalette().page }]}>
            <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
                {children}
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: {
        width: '100%',
        maxWidth: SIZE.page,
        alignSelf: 'center',
        paddingHorizontal: SPACE.gutter,
    },
});

/** The gutters, and a readable width on a wide screen. */
export const pageColumn = styles.column;
