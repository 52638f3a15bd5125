import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, Divider } from '@/components/Card';
import { CAUSE_ICONS, describeCause } from '@/components/causeTexts';
import { ListRow } from '@/components/ListRow';
import { formatPct } from '@/components/Slider';
import { STREAM_NAMES } from '@/config/messages';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import { STREAMS, type Stream } from '@/types/audio';
import { SILENT, type AutomaticChange } from '@/types/levels';
import { groupBy } from '@/utils/groupBy';
import { formatPastTime } from '@/utils/timeTexts';
import { toWallTime } from '@/utils/wallTime';

interface ChangeCardProps {
    /** What one event changed. */
    changes: AutomaticChange[];
    /** Under the changes. */
    children?: ReactNode;
}

const reasonOf = ({ cause, ended }: AutomaticChange) =>
    describeCause(cause) + (ended ? ' ended' : '');

const inPanelOrder = (changes: AutomaticChange[]) =>
    STREAMS.flatMap((stream) => changes.filter((change) => change.stream === stream));

function formatLevel(stream: Stream, pct: number) {
    if (pct === SILENT) {
        return 'Silent';
    }
    return stream === 'ring' && pct === 0 ? 'Vibrate' : formatPct(pct);
}

function ChangeLine({ change }: { change: AutomaticChange }) {
    const name = STREAM_NAMES[change.stream];
    const from = formatLevel(change.stream, change.from);
    const to = formatLevel(change.stream, change.to);
    return (
        <View
            accessible
            role="listitem"
            aria-label={`${name} from ${from} to ${to}${change.undone ? ', undone' : ''}`}
            style={styles.line}
        >
            <AppText>{name}</AppText>
            {change.undone && <Badge label="Undone" tone="muted" />}
            <AppText variant="value" tone="muted" style={styles.levels}>
                {from} → <AppText variant="value">{to}</AppText>
            </AppText>
        </View>
    );
}

export function ChangeCard({ changes, children }: ChangeCardProps) {
    const { clock } = useRuntime().device;
    const { today, is24Hour } = useSelect('agenda', (agenda) => agenda);
    return (
        <Card flush>
            {[...groupBy(changes, reasonOf)].map(([reason, group]) => (
                <View key={reason} role="group" aria-label={reason}>
                    <ListRow
                        strong
                        icon={CAUSE_ICONS[group[0].cause.kind]}
                        title={reason}
                        description={formatPastTime(
                            toWallTime(Date.parse(group[0].at), clock),
                            today,
                            is24Hour,
                        )}
                    />
                    <Divider />
                    <View role="list" style={styles.lines}>
                        {inPanelOrder(group).map((change) => (
                            <ChangeLine key={change.stream} change={change} />
                        ))}
                    </View>
                </View>
            ))}
            {children && <View style={styles.action}>{children}</View>}
        </Card>
    );
}

const styles = StyleSheet.create({
    lines: { gap: SPACE.sm, paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
    levels: { marginStart: 'auto' },
    action: { padding: SPACE.lg, paddingTop: SPACE.xs },
});
