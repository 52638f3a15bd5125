import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalLayer } from './ModalLayer';

interface ConfirmDialogProps {
    visible: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

export function ConfirmDialog({
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive = false,
    onConfirm,
    onCancel,
}: ConfirmDialogProps) {
    const maxWidth = SIZE.dialog * useWindowDimensions().fontScale;
    if (!visible) {
        return null;
    }
    return (
        <ModalLayer label={title} onClose={onCancel}>
            <Card flush style={[styles.dialog, { maxWidth }]}>
                <ScrollView
                    tabIndex={0}
                    style={styles.texts}
                    contentContainerStyle={styles.content}
                >
                    <AppText role="heading" variant="heading">
                        {title}
                    </AppText>
                    <AppText tone="muted">{message}</AppText>
                </ScrollView>
                <View style={styles.buttons}>
                    <Button
                        label={cancelLabel}
                        variant="outlined"
                        onPress={onCancel}
                        style={styles.button}
                    />
                    <Button
                        label={confirmLabel}
                        variant={destructive ? 'danger' : 'solid'}
                        onPress={onConfirm}
                        style={styles.button}
                    />
                </View>
            </Card>
        </ModalLayer>
    );
}

const styles = StyleSheet.create({
    dialog: {
        width: '88%',
        maxHeight: '85%',
        margin: 'auto',
        borderRadius: RADIUS.dialog,
    },
    texts: { borderRadius: RADIUS.dialog },
    content: { gap: SPACE.md, padding: SPACE.gutter },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACE.sm,
        padding: SPACE.gutter,
        paddingTop: SPACE.xs,
    },
    button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
