import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Card, Divider } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { STREAM_NAMES } from '@/config/messages';
import { usePreference } from '@/hooks/useRuntime';

function useGuardSummary() {
    const locked = usePreference('lockedStreams').map((stream) => STREAM_NAMES[stream]);
    const limit = usePreference('headphoneLimitPct');
    const serviceEnabled = usePreference('serviceEnabled');
    const parts = [
        locked.length > 0 && `Locked: ${locked.join(', ')}`,
        limit !== null && `Headphones up to ${limit}%`,
    ].filter(Boolean);
    if (parts.length === 0) {
        return 'Hold a level against a stuck key';
    }
    if (serviceEnabled) {
        return parts.join(' · ');
    }
    // The limit still binds Thumbwheel's own controls.
    return `${limit === null ? 'Paused' : 'Partly paused'} while the service is off`;
}

export function ToolList() {
    const navigation = useNavigation();
    const tools = [
        { route: 'Guard', icon: 'shield', title: 'Volume guard', description: useGuardSummary() },
        {
            route: 'History',
            icon: 'clock',
            title: 'Recent changes',
            description: 'See what moved a level, and why',
        },
        {
            route: 'Checkup',
            icon: 'check-circle',
            title: 'Check-up',
            description: 'Find out what is not working',
        },
    ] as const;
    return (
        <Card flush>
            {tools.map(({ route, ...row }, index) => (
                <Fragment key={route}>
                    {index > 0 && <Divider />}
                    <ListRow {...row} onPress={() => navigation.navigate(route)} />
                </Fragment>
            ))}
        </Card>
    );
}
