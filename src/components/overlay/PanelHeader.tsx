import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CAUSE_ICONS, describeCause } from '@/components/causeTexts';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useSteady } from '@/hooks/overlay/useSteady';
import { useProfileStatus } from '@/hooks/useProfileStatus';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { SPACE, TYPE } from '@/theme';
import { CAUSE_KINDS, type Cause } from '@/types/levels';
import { useIsMinimal } from './panelLook';

// Mute is the user's own doing, and its row says so.
const OTHERS_IN_CHARGE = CAUSE_KINDS.filter((kind) => kind !== 'mute');

/** The rows that it sets carry the same icon. */
function InCharge({ kind }: { kind: Cause['kind'] }) {
    const { inForce } = useProfileStatus();
    const who = useSelect('levels', ({ streams }) => {
        const cause = Object.values(streams).find((level) => level.cause?.kind === kind)?.cause;
        return cause ? describeCause(cause) : null;
    });
    const text = useSteady(who && kind === 'window' ? inForce : who);
    return text ? (
        <View style={styles.cause}>
            <Icon name={CAUSE_ICONS[kind]} size={TYPE.badge.fontSize} tone="muted" />
            <AppText variant="detail" tone="muted" numberOfLines={2} style={styles.causeText}>
                {text}
            </AppText>
        </View>
    ) : null;
}

export function PanelHeader() {
    const { overlays } = useRuntime();
    return (
        <View style={styles.header}>
            <View style={styles.texts}>
                {!useIsMinimal() && <AppText variant="heading">Volume</AppText>}
                <View style={styles.causes}>
                    {OTHERS_IN_CHARGE.map((kind) => (
                        <InCharge key={kind} kind={kind} />
                    ))}
                </View>
            </View>
            <IconButton icon="x" label="Close panel" onPress={overlays.closePanel} />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.sm },
    texts: { flex: 1 },
    causes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
    cause: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
    causeText: { flexShrink: 1 },
});
