import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { AccessDisclosure } from '@/components/AccessDisclosure';
import { Button } from '@/components/Button';
import { pageColumn } from '@/components/Page';
import { useAccessRequest } from '@/hooks/useAccessRequest';
import { BASIC_ACCESS } from '@/hooks/useNeededAccess';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { DURATION_MS, SPACE } from '@/theme';
import type { Access } from '@/types/access';

interface WelcomeFooterProps {
    /** Absent on the last page. */
    onNext?: () => void;
}

/** Turns the pages, and after the last one asks for what is still missing. */
function OnwardButton({ missing, onNext }: WelcomeFooterProps & { missing: Access }) {
    const { request, disclosure } = useAccessRequest(missing);
    return (
        <>
            <Button label={onNext ? 'Next' : 'Set up'} onPress={onNext ?? request} />
            <AccessDisclosure {...disclosure} />
        </>
    );
}

export function WelcomeFooter({ onNext }: WelcomeFooterProps) {
    const { changeSettings } = useRuntime();
    const missing = useSelect('access', (grants) => BASIC_ACCESS.find((access) => !grants[access]));
    const finish = () => changeSettings({ onboardingDone: true });
    // Once nothing is missing, the first button grows into the room of the second.
    const share = useDerivedValue(() =>
        withTiming(missing ? 1 : 0, { duration: DURATION_MS.merge }),
    );
    const room = useAnimatedStyle(() => ({
        flexGrow: share.value,
        marginLeft: share.value * SPACE.md,
    }));
    return (
        <View style={[pageColumn, styles.footer]}>
            <Button
                label={missing ? 'Skip' : 'Get started'}
                variant={missing ? 'outlined' : 'solid'}
                onPress={finish}
                style={styles.button}
            />
            <Animated.View style={[styles.onward, room]}>
                {missing && <OnwardButton missing={missing} onNext={onNext} />}
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', paddingVertical: SPACE.md },
    button: { flex: 1 },
    onward: { flexBasis: 0 },
});
