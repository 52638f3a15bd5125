import { StyleSheet, View } from 'react-native';
import { AccessDisclosure } from '@/components/AccessDisclosure';
import { Button } from '@/components/Button';
import { pageColumn } from '@/components/Page';
import { useAccessRequest } from '@/hooks/useAccessRequest';
import { BASIC_ACCESS } from '@/hooks/useNeededAccess';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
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
            <Button
                label={onNext ? 'Next' : 'Set up'}
                onPress={onNext ?? request}
                style={styles.button}
            />
            <AccessDisclosure {...disclosure} />
        </>
    );
}

export function WelcomeFooter({ onNext }: WelcomeFooterProps) {
    const { changeSettings } = useRuntime();
    const missing = useSelect('access', (grants) => BASIC_ACCESS.find((access) => !grants[access]));
    const finish = () => changeSettings({ onboardingDone: true });
    return (
        <View style={[pageColumn, styles.footer]}>
            <Button
                label={missing ? 'Skip' : 'Get started'}
                variant={missing ? 'outlined' : 'solid'}
                onPress={finish}
                style={styles.button}
            />
            {missing && <OnwardButton missing={missing} onNext={onNext} />}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
    button: { flex: 1 },
});
