import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CAUSE_ICONS, describeCause } from '@/components/causeTexts';
import { Icon } from '@/components/Icon';
import { useSteady } from '@/hooks/overlay/useSteady';
import { useProfileStatus } from '@/hooks/useProfileStatus';
import { useSelect } from '@/hooks/useRuntime';
import { SPACE, TYPE } from '@/theme';
import { CAUSE_KINDS, type Cause } from '@/types/levels';

// Mute is the user's own doing, and its row says so.
const OTHERS_IN_CHARGE = CAUSE_KINDS.filter((kind) => kind !== 'mute');

/** The rows that it sets carry the same icon. */
function CauseLabel({ kind }: { kind: Cause['kind'] }) {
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

/** Who sets the levels, when it is not the user. */
export function InCharge() {
    return (
        <View style={styles.causes}>
            {OTHERS_IN_CHARGE.map((kind) => (
                <CauseLabel key={kind} kind={kind} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    causes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
    cause: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
    causeText: { flexShrink: 1 },
});
