import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLandscape } from '@/hooks/useLandscape';
import { SIZE, SPACE } from '@/theme';
import { AppNotice } from './AppNotice';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Page, pageColumn } from './Page';
import { Title } from './Title';

const PREVIEW_HEIGHT = 148;

interface ScreenProps {
    title: string;
    subtitle?: string;
    /** The top of the stack: a larger title, which scrolls away, and no Back button. */
    root?: boolean;
    /** At the header's end. */
    action?: ReactNode;
    /** Turn off for a screen that holds a list of its own. */
    scroll?: boolean;
    /** Stays in view below the content. */
    footer?: ReactNode;
    /** Below everything, from edge to edge. */
    bottomBar?: ReactNode;
    /** Stays in view above the content, or beside it in landscape. */
    preview?: ReactNode;
    children: ReactNode;
}

export function Screen({
    title,
    subtitle,
    root = false,
    action,
    scroll = true,
    footer,
    bottomBar,
    preview,
    children,
}: ScreenProps) {
    const navigation = useNavigation();
    const beside = useLandscape() && !!preview;
    const header = (
        <View style={[styles.header, root ? styles.rootHeader : pageColumn]}>
            {!root && (
                <IconButton
                    icon="arrow-left"
                    label="Back"
                    variant="well"
                    onPress={navigation.goBack}
                />
            )}
            <View style={styles.fill}>
                <Title variant={root ? 'display' : 'title'} text={title} />
                {!!subtitle && <AppText tone="muted">{subtitle}</AppText>}
            </View>
            {action}
        </View>
    );
    return (
        <Page>
            {!root && header}
            <View style={[styles.fill, beside && styles.beside]}>
                {preview && (
                    <View style={beside ? styles.sidePreview : [pageColumn, styles.topPreview]}>
                        {preview}
                    </View>
                )}
                {scroll ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        style={styles.fill}
                        contentContainerStyle={[pageColumn, styles.content, styles.scrolling]}
                    >
                        {root && header}
                        {children}
                    </ScrollView>
                ) : (
                    <View style={[pageColumn, styles.content, styles.fill]}>{children}</View>
                )}
            </View>
            <AppNotice />
            {footer && <View style={[pageColumn, styles.footer]}>{footer}</View>}
            {bottomBar}
        </Page>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        paddingVertical: SPACE.md,
    },
    rootHeader: { paddingBottom: SPACE.xs },
    beside: { flexDirection: 'row', width: '100%', maxWidth: SIZE.page, alignSelf: 'center' },
    // It gives way when the keyboard takes the room.
    topPreview: { height: PREVIEW_HEIGHT, maxHeight: '36%', paddingBottom: SPACE.sm },
    sidePreview: {
        width: '32%',
        paddingStart: SPACE.gutter,
        paddingTop: SPACE.xs,
        paddingBottom: SPACE.md,
    },
    content: { gap: SPACE.md, paddingTop: SPACE.xs },
    scrolling: { flexGrow: 1, paddingBottom: SPACE.xl },
    footer: { gap: SPACE.sm, paddingVertical: SPACE.md },
});
