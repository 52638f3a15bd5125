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
import { formatSchedule } from '@/utils/timeTexts';

/** With less room than this for the name, the buttons move below it. */
const CHOICE_MIN_WIDTH = 160;

interface ProfileRowProps {
    profile: Profile;
    /** The enabled ones. */
    schedules?: Schedule[];
    onForAWhile: (profile: Profile) => void;
}

function describeLevels({ media, ring, ringerMode }: Profile) {
    const off = ringerMode === 'silent' ? 'Ringer off' : 'Vibrate';
    return `Media\u00A0${formatPct(media)} · ${ring > 0 ? `Ring\u00A0${formatPct(ring)}` : off}`;
}

function describeSchedules([first, ...others]: Schedule[], is24Hour: boolean) {
    const more = others.length > 0 ? ` and ${others.length} more` : '';
    return first ? formatSchedule(first, is24Hour) + more : '';
}

export const ProfileRow = memo(({ profile, schedules = [], onForAWhile }: ProfileRowProps) => {
    const { id, name } = profile;
    const { profiles } = useRuntime();
    const navigation = useNavigation();
    const active = useSelect('settings', ({ activeProfileId }) => activeProfileId === id);
    const times = useSelect('agenda', ({ is24Hour }) => describeSchedules(schedules, is24Hour));
    const flexBasis = CHOICE_MIN_WIDTH * useWindowDimensions().fontScale;
    const levels = describeLevels(profile);

    return (
        <Card flush style={[styles.card, listRowSpacing]}>
            <ListRow
                role="radio"
                aria-label={name}
                aria-checked={active}
                accessibilityHint={`${levels}. ${times}`}
                title={name}
                description={levels}
                strong={active}
                leading={<RadioMark on={active} />}
                trailing={null}
                onPress={() => profiles.pick(id)}
                style={[styles.choice, { flexBasis }]}
            >
                {!!times && <AppText variant="detail">{times}</AppText>}
            </ListRow>
            <View style={styles.buttons}>
                <IconButton
                    icon="clock"
                    label={`${name} for a while`}
                    onPress={() => onForAWhile(profile)}
                />
                <IconButton
                    icon="edit-2"
                    label={`Edit ${name}`}
                    onPress={() => navigation.navigate('ProfileEditor', { profileId: id })}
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
        paddingEnd: SPACE.xs,
    },
    choice: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.lg, paddingEnd: SPACE.xs },
    buttons: { flexDirection: 'row' },
});
