import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PANEL } from '@/config/overlay';
import type { PanelTheme } from '@/types/settings';
import { PanelCard } from './PanelCard';

const USUAL_HEIGHT = 620;
const BORDERS = 2;
// Views take `inert`, which keeps the keyboard out, though their typings leave it out.
const UNREACHABLE = { inert: true, 'aria-hidden': true };

/** The real panel as a picture, scaled down to the width that it is given. */
export function PanelPreview({ theme }: { theme: PanelTheme }) {
    const [width, setWidth] = useState(0);
    const [contentHeight, setContentHeight] = useState(USUAL_HEIGHT);
    const aspectRatio = PANEL.width / (contentHeight + BORDERS);
    return (
        <View
            {...UNREACHABLE}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={[styles.frame, { aspectRatio }]}
        >
            <View style={[styles.card, { transform: [{ scale: width / PANEL.width }] }]}>
                <PanelCard theme={theme} onContentHeight={setContentHeight} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { width: '100%', maxWidth: PANEL.width, overflow: 'hidden', pointerEvents: 'none' },
    card: {
        position: 'absolute',
        top: 0,
        left: 0,
        width: PANEL.width,
        transformOrigin: 'left top',
    },
});
