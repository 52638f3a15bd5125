import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLandscape } from '@/hooks/useLandscape';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';
import { SPACE } from '@/theme';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Note } from './Note';
import { Screen } from './Screen';

interface EditorScreenProps {
    title: string;
    guard: LeaveGuard;
    /** Why Save was refused. It stays in view, since the field at fault may not be. */
    error?: string;
    onSave: () => Promise<void>;
    /** Left out for what cannot be deleted. */
    deletion?: { title: string; message: string; onConfirm: () => void };
    children: ReactNode;
}

/** A form's screen: Save and Delete, and the questions before anything is lost. */
export function EditorScreen({
    title,
    guard,
    error,
    onSave,
    deletion,
    children,
}: EditorScreenProps) {
    const [deleting, setDeleting] = useState(false);
    // Upright, the buttons are under the thumb. Sideways there is no height to spare for them.
    const sideways = useLandscape();

    const saving = useRef(false);

    // Validation is asynchronous, so two presses in one batch of events would both pass it.
    const handleSave = () => {
        if (!saving.current) {
            saving.current = true;
            onSave().finally(() => (saving.current = false));
        }
    };

    const buttons = (
        <View style={styles.buttons}>
            {deletion && (
                <Button
                    label="Delete"
                    variant="danger"
                    compact={sideways}
                    onPress={() => setDeleting(true)}
                    style={styles.delete}
                />
            )}
            <Button label="Save" compact={sideways} onPress={handleSave} style={styles.save} />
        </View>
    );
    const refusal = error ? <Note tone="danger" text={error} /> : null;
    const uprightFooter = (
        <>
            {refusal}
            {buttons}
        </>
    );

    return (
        <Screen
            title={title}
            action={sideways && buttons}
            footer={sideways ? refusal : uprightFooter}
        >
            {children}
            <ConfirmDialog
                destructive
                visible={guard.asking}
                title="Discard changes?"
                message="What you changed here has not been saved."
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                onConfirm={guard.discard}
                onCancel={guard.stay}
            />
            {deletion && (
                <ConfirmDialog
                    {...deletion}
                    destructive
                    visible={deleting}
                    confirmLabel="Delete"
                    onCancel={() => setDeleting(false)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    delete: { flexGrow: 1 },
    save: { flexGrow: 4 },
});
