import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SIZE, SPACE } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

interface SheetProps {
    visible: boolean;
    title: string;
    onClose: () => void;
    children: ReactNode;
}

export function Sheet({ visible, title, onClose, children }: SheetProps) {
    const { card } = usePalette();
    const { bottom } = useSafeAreaInsets();
    if (!visible) {
        return null;
    }
    return (
        <ModalLayer label={title} onClose={onClose}>
            <View style={[styles.sheet, { backgroundColor: card, paddingBottom: bottom }]}>
                <View style={styles.header}>
                    <AppText
                        role="heading"
                        variant="subtitle"
                        numberOfLines={3}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    <IconButton icon="x" label="Close" onPress={onClose} />
                </View>
                <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
            </View>
        </ModalLayer>
    );
}

const styles = StyleSheet.create({
    sheet: {
        width: '100%',
        maxWidth: SIZE.page,
        maxHeight: '90%',
        alignSelf: 'center',
        marginTop: 'auto',
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingTop: SPACE.lg,
        paddingStart: SPACE.xl,
        paddingEnd: SPACE.md,
    },
    title: { flex: 1, minWidth: 0 },
    content: { gap: SPACE.md, padding: SPACE.xl, paddingTop: SPACE.sm },
});
