import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { ChangeCard } from '@/components/history/ChangeCard';
import { Screen } from '@/components/Screen';
import { ServiceBanner } from '@/components/ServiceBanner';
import { HISTORY_LENGTH } from '@/config/ranges';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { undoableChanges } from '@/services/HistoryService';
import { groupBy } from '@/utils/groupBy';

export default function HistoryScreen() {
    const { history } = useRuntime();
    const changes = useSelect('history', ({ items }) => items);
    const canUndo = useSelect('levels', (levels) => undoableChanges(changes, levels).length > 0);
    const [clearing, setClearing] = useState(false);

    return (
        <Screen title="Recent changes">
            <ServiceBanner text="Rules, schedules, Bluetooth memory and locks are paused." />
            {changes.length === 0 ? (
                <EmptyState
                    icon="clock"
                    title="No changes yet"
                    text="When a rule, a schedule, a Bluetooth device or the guard changes a level, you will see why here."
                />
            ) : (
                <Banner
                    icon="info"
                    tone="muted"
                    title="Kept on this phone"
                    text={`The last ${HISTORY_LENGTH} automatic changes.`}
                >
                    <Button
                        compact
                        variant="outlined"
                        label="Clear"
                        onPress={() => setClearing(true)}
                    />
                </Banner>
            )}
            {[...groupBy(changes, ({ batch }) => batch)].map(([batch, group], index) => (
                <ChangeCard key={batch} changes={group}>
                    {index === 0 && canUndo && (
                        <Button icon="rotate-ccw" label="Undo" onPress={history.undoLatest} />
                    )}
                </ChangeCard>
            ))}
            <ConfirmDialog
                destructive
                visible={clearing}
                title="Clear recent changes?"
                message="The list is emptied. Your levels stay as they are."
                confirmLabel="Clear"
                onConfirm={() => {
                    setClearing(false);
                    history.clear();
                }}
                onCancel={() => setClearing(false)}
            />
        </Screen>
    );
}
