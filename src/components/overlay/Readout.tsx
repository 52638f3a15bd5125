import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type Tone } from '@/components/AppText';

export interface ReadoutHandle {
    /** Shows this in place of `value` without rendering the row. Null goes back. */
    preview(value: number | null): void;
}

interface ReadoutProps {
    ref: Ref<ReadoutHandle>;
    value: number;
    format: (value: number) => string;
    tone: Tone;
    width?: number;
}

export function Readout({ ref, value, format, tone, width }: ReadoutProps) {
    const [previewed, preview] = useState<number | null>(null);
    useImperativeHandle(ref, () => ({ preview }), []);
    return (
        <AppText aria-hidden variant="value" tone={tone} style={[styles.readout, { width }]}>
            {format(previewed ?? value)}
        </AppText>
    );
}

const styles = StyleSheet.create({
    readout: { marginStart: 'auto', textAlign: 'right' },
});
