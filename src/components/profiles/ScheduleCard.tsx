import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Note } from '@/components/Note';
import { SwitchRow } from '@/components/SwitchRow';
import type { ProfileDraft } from '@/services/profileDraft';
import { SPACE } from '@/theme';
import { DayChips } from './DayChips';
import { TimeButton } from './TimeButton';

interface ScheduleCardProps {
    form: UseFormReturn<ProfileDraft>;
    index: number;
    onDelete: () => void;
}

export function ScheduleCard({ form: { control, trigger }, index, onDelete }: ScheduleCardProps) {
    const path = `schedules.${index}` as const;
    const start = useController({ control, name: `${path}.startMin` });
    const end = useController({ control, name: `${path}.endMin` });
    const days = useController({ control, name: `${path}.days` });
    const enabled = useController({ control, name: `${path}.enabled` });
    const timeError = end.fieldState.error?.message;
    const daysError = days.fieldState.error?.message;

    // Unlike a name half typed, a tap is a finished edit, so it is checked at once.
    const checked = (change: (value: number) => void) => (value: number) => {
        change(value);
        void trigger([end.field.name, days.field.name]);
    };

    return (
        <Card flush role="group" aria-label={`Schedule ${index + 1}`}>
            <View style={styles.fields}>
                <View style={styles.times}>
                    <TimeButton
                        label="Start time"
                        minute={start.field.value}
                        invalid={!!timeError}
                        onChange={checked(start.field.onChange)}
                    />
                    <TimeButton
                        label="End time"
                        minute={end.field.value}
                        nextDay={end.field.value < start.field.value}
                        invalid={!!timeError}
                        onChange={checked(end.field.onChange)}
                    />
                </View>
                {!!timeError && <Note tone="danger" text={timeError} />}
                <DayChips days={days.field.value} onChange={checked(days.field.onChange)} />
                {!!daysError && <Note tone="danger" text={daysError} />}
            </View>
            <Divider />
            <View style={styles.footer}>
                <SwitchRow
                    label="Enabled"
                    value={enabled.field.value}
                    onChange={enabled.field.onChange}
                    style={styles.enabled}
                />
                <IconButton
                    icon="trash-2"
                    tone="danger"
                    label={`Delete schedule ${index + 1}`}
                    onPress={onDelete}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    fields: { gap: SPACE.md, padding: SPACE.md },
    times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    footer: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACE.xs },
    enabled: { flex: 1, paddingEnd: SPACE.sm },
});
