import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON, SPACE } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    text?: string;
    /** What to do next. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
    // With no control in it, a keyboard needs something else by which to scroll it.
    const tabIndex = children ? undefined : 0;
    return (
        <View tabIndex={tabIndex} style={styles.frame}>
            <Icon name={icon} size={ICON.empty} tone="muted" />
            <View style={styles.texts}>
                <AppText variant="subtitle" centered>
                    {title}
                </AppText>
                {!!text && (
                    <AppText tone="muted" centered>
                        {text}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xl,
        padding: SPACE.xl,
    },
    texts: { alignSelf: 'stretch', gap: SPACE.sm },
});
