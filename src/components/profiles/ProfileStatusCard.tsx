import { Card } from '@/components/Card';
import { IconWell } from '@/components/IconWell';
import { ListRow } from '@/components/ListRow';
import { useProfileStatus } from '@/hooks/useProfileStatus';

export function ProfileStatusCard() {
    const { inForce, upNext } = useProfileStatus();
    const otherwise = inForce ? 'In force now' : 'Tap one to activate it.';
    return (
        <Card flush aria-live="polite">
            <ListRow
                strong
                leading={<IconWell icon="sliders" inverted={inForce !== null} />}
                title={inForce ?? 'No profile in force'}
                description={upNext ? `Next: ${upNext}` : otherwise}
            />
        </Card>
    );
}
