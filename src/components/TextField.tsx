import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SIZE, SPACE, TYPE } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Note } from './Note';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
    label: string;
    /** For a search field, whose icon and placeholder say what it is. */
    hideLabel?: boolean;
    error?: string;
    icon?: IconName;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    hideLabel,
    error,
    icon,
    trailing,
    onFocus,
    onBlur,
    ...input
}: TextFieldProps) {
    const palette = usePalette();
    const [focused, setFocused] = useState(false);
    const edge = error ? palette.danger : palette[focused ? 'accent' : 'outline'];
    return (
        <View style={styles.field}>
            {!hideLabel && (
                <AppText aria-hidden variant="label">
                    {label}
                </AppText>
            )}
            <View
                style={[
                    styles.box,
                    focused && styles.focused,
                    { borderColor: edge, outlineColor: edge },
                ]}
            >
                {icon && <Icon name={icon} tone="muted" />}
                <TextInput
                    aria-label={label}
                    aria-invalid={!!error}
                    placeholderTextColor={palette.muted}
                    cursorColor={palette.accent}
                    {...input}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    style={[TYPE.input, styles.input, { color: palette.text }]}
                />
                {trailing}
            </View>
            {!!error && <Note tone="danger" text={error} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACE.sm },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.sm,
        paddingStart: SPACE.lg,
        paddingEnd: SPACE.xs,
        borderRadius: RADIUS.well,
        borderWidth: 1,
    },
    focused: { outlineStyle: 'solid', outlineWidth: 1 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: SIZE.target,
        padding: 0,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
