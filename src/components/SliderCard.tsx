import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { formatPct, Slider, type SliderProps } from './Slider';
import { SliderValue } from './SliderValue';

export interface SliderCardProps extends Omit<SliderProps, 'style'> {
    icon?: IconName;
    description?: string;
    /** Under the slider. */
    children?: ReactNode;
}

/** A slider under its name and its value, which follows the finger before anything is saved. */
export function SliderCard({
    icon,
    description,
    children,
    format = formatPct,
    onChange,
    onCommit,
    ...slider
}: SliderCardProps) {
    const [draft, setDraft] = useState<number | null>(null);
    const shown = draft ?? slider.value;
    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.heading}>
                {icon && <Icon name={icon} />}
                <AppText variant="row" style={styles.label}>
                    {slider.label}
                </AppText>
                <SliderValue
                    text={format(shown)}
                    tone={slider.tone === 'boost' && shown > 0 ? 'boost' : 'muted'}
                />
            </View>
            {!!description && (
                <AppText variant="detail" tone="muted">
                    {description}
                </AppText>
            )}
            <Slider
                {...slider}
                format={format}
                onChange={(value) => {
                    setDraft(value);
                    onChange?.(value);
                }}
                onCommit={(value) => {
                    setDraft(null);
                    onCommit?.(value);
                }}
            />
            {children && <View style={styles.extra}>{children}</View>}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 2, paddingBottom: SPACE.xs },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
    label: { flexShrink: 1 },
    extra: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
