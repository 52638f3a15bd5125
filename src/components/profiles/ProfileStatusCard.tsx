import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useProfileStatus } from '@/hooks/useProfileStatus';
import { useRuntime, useSelect } from '@/hooks/useRuntime';

export function ProfileStatusCard() {
    const { inForce, upNext } = useProfileStatus();
    const { profiles } = useRuntime();
    const timed = useSelect('agenda', ({ open }) => open[0]?.timed);
    const otherwise = inForce ? 'In force now' : 'Tap one to activate it.';
    return (
        <Card flush aria-live="polite">
            <ListRow
                strong
                icon="sliders"
                inverted={inForce !== null}
                title={inForce ?? 'No profile active'}
                description={upNext ? `Next: ${upNext}` : otherwise}
            >
                {timed && (
                    <Button
                        compact
                        variant="outlined"
                        label="End now"
                        onPress={profiles.endTimed}
                        style={styles.end}
                    />
                )}
            </ListRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    end: { alignSelf: 'flex-start' },
});
