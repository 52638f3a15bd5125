import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACE } from '@/theme';

interface CardProps extends ViewProps {
    /** No padding, for rows that bring their own. */
    flush?: boolean;
}

export function Card({ flush = false, style, ...rest }: CardProps) {
    const { card, hairline } = usePalette();
    const colors = { backgroundColor: card, borderColor: hairline };
    // Flattened by Android, it would lose the children that a live region speaks for.
    return (
        <View
            collapsable={false}
            {...rest}
            style={[styles.card, !flush && styles.padded, colors, style]}
        />
    );
}

/** A line between the rows of a flush card. */
export function Divider() {
    return <View style={[styles.divider, { backgroundColor: usePalette().hairline }]} />;
}

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.card, borderWidth: 1 },
    padded: { padding: SPACE.lg, gap: SPACE.md },
    divider: { height: 1, marginHorizontal: SPACE.lg },
});
