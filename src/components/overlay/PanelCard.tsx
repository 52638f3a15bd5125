import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PaletteContext } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import { PANEL_PALETTES, RADIUS, SPACE } from '@/theme';
import type { PanelTheme } from '@/types/settings';
import type { Side } from '@/utils/screenArea';
import { PanelHeader } from './PanelHeader';
import { MinimalContext } from './panelLook';
import { PanelNotice } from './PanelNotice';
import { QuickActions } from './QuickActions';
import { EffectRows, StreamRows } from './RowGroups';

interface PanelCardProps {
    theme: PanelTheme;
    /** Lays it out in two columns, with the volume rows on this side. */
    streamsOn?: Side;
    withNotices?: boolean;
    /** The height that it would take without scrolling. */
    onContentHeight: (height: number) => void;
}

function PanelCardView({ theme, streamsOn, withNotices, onContentHeight }: PanelCardProps) {
    const palette = PANEL_PALETTES[theme];
    const surface = { backgroundColor: palette.page, borderColor: palette.hairline };
    const minimal = theme === 'minimal';
    const { panel } = useRuntime().stores;
    const scroller = useRef<ScrollView>(null);

    // It stays mounted while closed, and must open on its first row.
    useEffect(
        () =>
            panel.subscribe(
                ({ open }) => !open && scroller.current?.scrollTo({ y: 0, animated: false }),
            ),
        [panel],
    );

    return (
        <PaletteContext value={palette}>
            <MinimalContext value={minimal}>
                <View style={[styles.card, surface]}>
                    <ScrollView
                        ref={scroller}
                        persistentScrollbar
                        keyboardShouldPersistTaps="always"
                        onContentSizeChange={(_, height) => onContentHeight(height)}
                        contentContainerStyle={[styles.content, streamsOn && styles[streamsOn]]}
                    >
                        {streamsOn && (
                            <View style={styles.column}>
                                <StreamRows />
                            </View>
                        )}
                        <View style={[styles.stack, streamsOn && styles.column]}>
                            {!minimal && <PanelHeader />}
                            {!streamsOn && <StreamRows />}
                            <EffectRows />
                            <QuickActions />
                        </View>
                    </ScrollView>
                    {withNotices && <PanelNotice />}
                </View>
            </MinimalContext>
        </PaletteContext>
    );
}

export const PanelCard = memo(PanelCardView);

const styles = StyleSheet.create({
    card: { flexShrink: 1, overflow: 'hidden', borderRadius: RADIUS.panel, borderWidth: 1 },
    content: { gap: SPACE.sm, padding: SPACE.sm },
    left: { flexDirection: 'row', alignItems: 'flex-start' },
    right: { flexDirection: 'row-reverse', alignItems: 'flex-start' },
    column: { flex: 1 },
    stack: { gap: 6 },
});
