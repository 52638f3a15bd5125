import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { mayBeRestricted } from './restrictedSettings';
import { Sheet } from './Sheet';

const STEPS = [
    'Press Grant once, and close Android’s “Restricted setting” message.',
    'Open App info and tap the three dots at the top.',
    'Choose “Allow restricted settings”, then come back and press Grant again.',
];

interface RestrictedSettingsHelpProps {
    label?: string;
    variant?: 'quiet' | 'solid';
}

/** Shows while Android may be withholding access from an app that was installed from a file. */
export function RestrictedSettingsHelp({
    label = 'Is a setting greyed out?',
    variant = 'quiet',
}: RestrictedSettingsHelpProps) {
    const { device, reportCrash } = useRuntime();
    const applies = useSelect('access', (grants) => mayBeRestricted(grants, device.info.apiLevel));
    const [open, setOpen] = useState(false);
    if (!applies) {
        return null;
    }
    const handleOpenAppInfo = () => {
        setOpen(false);
        device.permissions.open('appInfo').catch((error) => reportCrash(error, 'access'));
    };
    return (
        <>
            <Button
                compact
                variant={variant}
                icon="help-circle"
                label={label}
                onPress={() => setOpen(true)}
            />
            <Sheet visible={open} title="Allow restricted settings" onClose={() => setOpen(false)}>
                <AppText tone="muted">
                    Android holds some settings back from apps that were installed from a file.
                </AppText>
                {STEPS.map((step, index) => (
                    <View key={step} style={styles.step}>
                        <AppText variant="value">{index + 1}.</AppText>
                        <AppText style={styles.stepText}>{step}</AppText>
                    </View>
                ))}
                <Button label="Open App info" onPress={handleOpenAppInfo} style={styles.button} />
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    step: { flexDirection: 'row', gap: SPACE.sm },
    stepText: { flex: 1 },
    button: { marginTop: SPACE.sm },
});
