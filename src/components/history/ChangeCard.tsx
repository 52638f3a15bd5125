import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** Room for "Notification". The levels line up after it, clear of the floating button. */
const NAME_WIDTH = 80;

interface ChangeCardProps {
    /** What one event changed. */
    changes: AutomaticChange[];
    /** Under the changes. */
    children?: ReactNode;
}

const UNDONE = <Badge label="Undone" tone="muted" />;

const allUndone = (changes: AutomaticChange[]) => changes.every(({ undone }) => undone);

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

function ChangeLine({ change, marked }: { change: AutomaticChange; marked: boolean }) {
    const name = STREAM_NAMES[change.stream];
    const from = formatLevel(change.stream, change.from);
    const to = formatLevel(change.stream, change.to);
    const minWidth = NAME_WIDTH * useWindowDimensions().fontScale;
    return (
        <View
            accessible
            role="listitem"
            aria-label={`${name} from ${from} to ${to}${change.undone ? ', undone' : ''}`}
            style={styles.line}
        >
            <AppText style={{ minWidth }}>{name}</AppText>
            <AppText variant="value" tone="muted">
                {from} → <AppText variant="value">{to}</AppText>
            </AppText>
            {marked && UNDONE}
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
                    >
                        {allUndone(group) && <View style={styles.line}>{UNDONE}</View>}
                    </ListRow>
                    <Divider />
                    <View role="list" style={styles.lines}>
                        {inPanelOrder(group).map((change) => (
                            <ChangeLine
                                key={change.stream}
                                change={change}
                                marked={change.undone && !allUndone(group)}
                            />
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
    action: { padding: SPACE.lg, paddingTop: SPACE.xs },
});
