import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/hooks/usePalette';
import { TapShield } from './TapShield';

interface ModalLayerProps {
    label: string;
    onClose: () => void;
    children: ReactNode;
}

/** Dims the screen behind a sheet or a dialog. Back, or a tap on the dimmed part, closes it. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
    const { scrim } = usePalette();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            animationType={useReducedMotion() ? 'none' : 'fade'}
            onRequestClose={onClose}
        >
            <View
                onStartShouldSetResponder={() => true}
                onResponderRelease={onClose}
                style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
            />
            {children}
            <TapShield />
        </Modal>
    );
}
