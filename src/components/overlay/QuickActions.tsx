import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePanelUse } from '@/hooks/overlay/usePanelUse';
import { useRuntime } from '@/hooks/useRuntime';
import { SIZE, TYPE } from '@/theme';
import { DurationChoice } from './DurationChoice';
import { MediaKeys } from './MediaKeys';
import { ProfileChips, type TimedRequest } from './ProfileChips';

/** Media keys and profiles. "For how long?" takes the keys' place, clear of the thumb that asked. */
export function QuickActions() {
    const { profiles, stores } = useRuntime();
    const [request, setRequest] = useState<TimedRequest | null>(null);
    useEffect(() => stores.panel.subscribe(() => setRequest(null)), [stores]);

    const handleAnswer = usePanelUse()((minutes: number | null) => {
        if (request && minutes !== null) {
            profiles.pickFor(request.profile.id, minutes);
        }
        request?.chip?.focus();
        setRequest(null);
    });

    return (
        <View>
            <View style={styles.slot}>
                {request ? (
                    <DurationChoice profileName={request.profile.name} onAnswer={handleAnswer} />
                ) : (
                    <MediaKeys />
                )}
            </View>
            <ProfileChips onAskDuration={setRequest} />
        </View>
    );
}

const styles = StyleSheet.create({
    slot: { minHeight: SIZE.target + TYPE.chip.lineHeight, justifyContent: 'center' },
});
