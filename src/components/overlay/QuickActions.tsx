import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePanelUse } from '@/hooks/overlay/usePanelUse';
import { useRuntime } from '@/hooks/useRuntime';
import { SIZE, TYPE } from '@/theme';
import { DurationChoice } from './DurationChoice';
import { InCharge } from './InCharge';
import { MediaKeys } from './MediaKeys';
import { CloseButton } from './PanelHeader';
import { useIsMinimal } from './panelLook';
import { ProfileChips, type TimedRequest } from './ProfileChips';

/** Media keys and profiles. "For how long?" takes the keys' place, clear of the thumb that asked. */
export function QuickActions() {
    const { profiles, stores } = useRuntime();
    // The Minimal theme has no header, so who is in charge and Close come here.
    const minimal = useIsMinimal();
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
            {minimal && (
                <View style={styles.inCharge}>
                    <InCharge />
                </View>
            )}
            <View style={styles.slot}>
                {request ? (
                    <DurationChoice profileName={request.profile.name} onAnswer={handleAnswer} />
                ) : (
                    <>
                        <MediaKeys />
                        {minimal && (
                            <View style={styles.close}>
                                <CloseButton />
                            </View>
                        )}
                    </>
                )}
            </View>
            <ProfileChips onAskDuration={setRequest} />
        </View>
    );
}

const styles = StyleSheet.create({
    inCharge: { alignItems: 'center' },
    close: { position: 'absolute', end: 0 },
    slot: { minHeight: SIZE.target + TYPE.chip.lineHeight, justifyContent: 'center' },
});
