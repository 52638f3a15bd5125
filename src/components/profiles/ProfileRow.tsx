import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { listRowSpacing } from '@/components/CardList';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RadioMark } from '@/components/RadioMark';
import { formatPct } from '@/components/Slider';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import type { Profile, Schedule } from '@/types/records';
import { formatDays, formatHours } from '@/utils/timeTexts';

/** With less room than this for the name, the buttons move below it. */
const CHOICE_MIN_WIDTH = 160;

interface ProfileRowProps {
    profile: Profile;
    /** The enabled ones. */
    schedules?: Schedule[];
    onForAWhile: (profile: Profile) => void;
}

function describeLevels({ media, ring, ringerMode }: Profile) {
    const off = ringerMode === 'silent' ? 'Ringer\u00A0off' : 'Vibrate';
    return `Media\u00A0${formatPct(media)} · ${ring > 0 ? `Ring\u00A0${formatPct(ring)}` : off}`;
}

/** In parts, so that a line never breaks inside the hours. */
function describeSchedules([first, ...others]: Schedule[], is24Hour: boolean) {
    const more = others.length > 0 ? [`and ${others.length} more`] : [];
    return first ? [formatDays(first.days), formatHours(first, is24Hour), ...more] : [];
}

export const ProfileRow = memo(({ profile, schedules = [], onForAWhile }: ProfileRowProps) => {
    const { id, name } = profile;
    const { profiles } = useRuntime();
    const navigation = useNavigation();
    const active = useSelect('settings', ({ activeProfileId }) => activeProfileId === id);
    const is24Hour = useSelect('agenda', (agenda) => agenda.is24Hour);
    const flexBasis = CHOICE_MIN_WIDTH * useWindowDimensions().fontScale;
    const levels = describeLevels(profile);
    const times = describeSchedules(schedules, is24Hour);

    return (
        <Card flush style={[styles.card, listRowSpacing]}>
            <ListRow
                role="radio"
                aria-label={name}
                aria-checked={active}
                accessibilityHint={`${levels}. ${times.join(' ')}`}
                title={name}
                description={levels}
                strong={active}
                leading={<RadioMark on={active} />}
                trailing={null}
                onPress={() => profiles.pick(id)}
                style={[styles.choice, { flexBasis }]}
            >
                {times.length > 0 && (
                    <View style={styles.times}>
                        {times.map((part) => (
                            <AppText key={part} variant="detail">
                                {part}
                            </AppText>
                        ))}
                    </View>
                )}
            </ListRow>
            <View style={styles.buttons}>
                <IconButton
                    icon="edit-2"
                    label={`Edit ${name}`}
                    onPress={() => navigation.navigate('ProfileEditor', { profileId: id })}
                />
                <IconButton
                    icon="clock"
                    label={`${name} for a while`}
                    onPress={() => onForAWhile(profile)}
                />
            </View>
        </Card>
    );
});
ProfileRow.displayName = 'ProfileRow';

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        // The floating button rests over the end of a row.
        paddingEnd: SPACE.lg,
    },
    choice: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.lg, paddingEnd: SPACE.xs },
    times: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
    buttons: { flexDirection: 'row' },
});
