import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { usePanelUse } from '@/hooks/overlay/usePanelUse';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { ICON, RADIUS, SPACE } from '@/theme';
import type { MediaKey } from '@/types/audio';
import { useIsMinimal } from './panelLook';

export function MediaKeys() {
    const { audio } = useRuntime().device;
    const playing = useSelect('levels', (levels) => levels.playing);
    const solid = !useIsMinimal();
    const backgroundColor = usePalette().accent;
    const asUse = usePanelUse();
    const sends = (key: MediaKey) => ({
        size: ICON.action,
        onPress: asUse(() => audio.mediaKey(key)),
    });
    return (
        <View style={[styles.keys, solid && styles.spread]}>
            <IconButton
                icon="skip-back"
                label="Previous track"
                {...sends('prev')}
                style={styles.key}
            />
            <IconButton
                icon={playing ? 'pause' : 'play'}
                label={playing ? 'Pause' : 'Play'}
                tone={solid ? 'onAccent' : 'text'}
                {...sends('playpause')}
                style={[styles.key, !playing && styles.play, solid && { backgroundColor }]}
            />
            <IconButton
                icon="skip-forward"
                label="Next track"
                {...sends('next')}
                style={styles.key}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    keys: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
    spread: { gap: SPACE.xl },
    key: { width: 56, height: 56, borderRadius: RADIUS.round },
    // A triangle looks centred a little to the right of the middle.
    play: { paddingLeft: 3 },
});
