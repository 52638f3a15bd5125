import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { AppText } from './AppText';

interface SectionHeadingProps {
    title: string;
    description?: string;
    action?: ReactNode;
}

export function SectionHeading({ title, description, action }: SectionHeadingProps) {
    return (
        <View style={styles.row}>
            <View style={styles.texts}>
                <AppText role="heading" aria-level={2} variant="heading">
                    {title}
                </AppText>
                {!!description && (
                    <AppText variant="detail" tone="muted">
                        {description}
                    </AppText>
                )}
            </View>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginTop: SPACE.md },
    texts: { flex: 1, gap: SPACE.xs },
});
