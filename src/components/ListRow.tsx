import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '@/hooks/useCramped';
import { RADIUS, SPACE } from '@/theme';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconWell } from './IconWell';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
    title: string;
    description?: string;
    icon?: IconName;
    /** The icon's well inverts, for a thing that is on. */
    inverted?: boolean;
    wellTone?: Tone;
    tone?: Tone;
    strong?: boolean;
    /** In the icon's place. */
    leading?: ReactNode;
    /** A row that can be pressed ends in a chevron, unless this is given or null. */
    trailing?: ReactNode;
    /** Under the texts. */
    children?: ReactNode;
}

/** A row for a flush card or a sheet. With `onPress`, the whole of it is the control. */
export function ListRow({
    title,
    description,
    icon,
    inverted,
    tone,
    wellTone = tone,
    strong,
    leading,
    trailing,
    children,
    style,
    ...control
}: ListRowProps) {
    const cramped = useCramped();
    const chevron = control.onPress && <Icon name="chevron-right" tone="muted" />;
    const content = (
        <>
            {icon
                ? !cramped && <IconWell icon={icon} tone={wellTone} inverted={inverted} />
                : leading}
            <View style={styles.texts}>
                <AppText variant={strong ? 'rowStrong' : 'row'} tone={tone}>
                    {title}
                </AppText>
                {!!description && (
                    <AppText variant="detail" tone="muted">
                        {description}
                    </AppText>
                )}
                {children}
            </View>
            {trailing === undefined ? chevron : trailing}
        </>
    );
    return control.onPress ? (
        <Touchable {...control} style={[styles.row, style]}>
            {content}
        </Touchable>
    ) : (
        <View style={[styles.row, style]}>{content}</View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        minHeight: 60,
        paddingVertical: SPACE.md,
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.card,
    },
    texts: { flex: 1, gap: 2 },
});
