import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccessBanner } from '@/components/AccessBanner';
import { CardList } from '@/components/CardList';
import { IconButton } from '@/components/IconButton';
import { ForAWhileSheet } from '@/components/profiles/ForAWhileSheet';
import { ProfileRow } from '@/components/profiles/ProfileRow';
import { ProfileStatusCard } from '@/components/profiles/ProfileStatusCard';
import { Screen } from '@/components/Screen';
import { ServiceBanner } from '@/components/ServiceBanner';
import { useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import type { Profile } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

const idOf = ({ id }: Profile) => id;

export default function ProfilesScreen() {
    const navigation = useNavigation();
    const profiles = useSelect('profiles', ({ items }) => items);
    const schedules = useSelect('schedules', ({ items }) => items);
    const silentFallback = useSelect('levels', (levels) => levels.silentFallback);
    const [forAWhile, setForAWhile] = useState<Profile | null>(null);
    const enabledByProfile = useMemo(
        () =>
            groupBy(
                schedules.filter(({ enabled }) => enabled),
                ({ profileId }) => profileId,
            ),
        [schedules],
    );

    return (
        <Screen
            title="Profiles"
            scroll={false}
            action={
                <IconButton
                    icon="plus"
                    label="Add profile"
                    variant="solid"
                    onPress={() => navigation.navigate('ProfileEditor', {})}
                />
            }
        >
            <CardList
                data={profiles}
                keyExtractor={idOf}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <ProfileStatusCard />
                        <ServiceBanner text="Schedules run only while it is on." />
                        {enabledByProfile.size > 0 && <AccessBanner access="exactAlarm" />}
                        {silentFallback && <AccessBanner access="dnd" />}
                    </View>
                }
                renderItem={({ item }) => (
                    <ProfileRow
                        profile={item}
                        schedules={enabledByProfile.get(item.id)}
                        onForAWhile={setForAWhile}
                    />
                )}
            />
            {forAWhile && <ForAWhileSheet profile={forAWhile} onClose={() => setForAWhile(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACE.sm, paddingBottom: SPACE.xl },
});
