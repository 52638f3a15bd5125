import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { usePalette } from '@/hooks/usePalette';
import { ICON, SIZE } from '@/theme';
import type { Direction } from '@/utils/swipeStepper';

interface StepButtonProps {
    /** The slider's name. */
    name: string;
    direction: Direction;
    disabled: boolean;
    onStep: (direction: Direction) => void;
}

export function StepButton({ name, direction, disabled, onStep }: StepButtonProps) {
    const { well, outline } = usePalette();
    return (
        <IconButton
            icon={direction > 0 ? 'plus' : 'minus'}
            label={`${direction > 0 ? 'Raise' : 'Lower'} ${name.toLowerCase()}`}
            size={ICON.action}
            disabled={disabled}
            // An unsteady finger may slide well off before it lifts.
            pressRetentionOffset={SIZE.target}
            onPress={() => onStep(direction)}
            style={[styles.button, { backgroundColor: well, borderColor: outline }]}
        />
    );
}

const styles = StyleSheet.create({
    button: { width: 56, height: SIZE.button, borderWidth: 1 },
});
