import { StyleSheet, View } from 'react-native';
import { ACCESS_TEXTS } from '@/components/accessTexts';
import { Button } from '@/components/Button';
import { Note } from '@/components/Note';
import { useAccessRequest } from '@/hooks/useAccessRequest';
import { useCramped } from '@/hooks/useCramped';
import { useRuntime } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import type { Access } from '@/types/access';

/** The panel closes first, or it would lie over the settings page and take its first tap. */
function Grant({ access }: { access: Access }) {
    const { overlays } = useRuntime();
    const { granted, request } = useAccessRequest(access);
    const handlePress = () => {
        overlays.closePanel();
        request();
    };
    const name = `Grant ${ACCESS_TEXTS[access].name}`;
    return !granted && <Button compact label="Grant" aria-label={name} onPress={handlePress} />;
}

/** Why a row is not where it was put, and the access that would mend it. */
export function RowNote({ text, mendedBy }: { text: string; mendedBy?: Access }) {
    const cramped = useCramped();
    return (
        <View style={styles.row}>
            <View
                role="status"
                aria-live="polite"
                collapsable={false}
                style={[styles.text, cramped && styles.wholeLine]}
            >
                <Note text={text} tone="caution" />
            </View>
            {mendedBy && <Grant access={mendedBy} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        flexWrap: 'wrap',
        columnGap: SPACE.sm,
        paddingStart: SPACE.lg,
        paddingEnd: SPACE.xs,
    },
    text: { flexGrow: 1, flexBasis: 0, paddingVertical: SPACE.xs },
    wholeLine: { flexBasis: '100%' },
});
