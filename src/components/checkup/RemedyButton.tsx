import { Button } from '@/components/Button';
import { GrantButton } from '@/components/GrantButton';
import { useRuntime } from '@/hooks/useRuntime';
import type { SystemPage } from '@/types/access';
import type { Remedy } from './findings';

const PAGE_LABELS: Record<SystemPage, string> = {
    appInfo: 'Open App info',
    battery: 'Open battery settings',
    sound: 'Open sound settings',
};

export function RemedyButton({ remedy }: { remedy: Remedy }) {
    const { device, masterSwitch } = useRuntime();
    const { permissions, service } = device;
    switch (remedy) {
        case 'turnOn':
            return <Button compact label="Turn on" onPress={() => masterSwitch.setEnabled(true)} />;
        case 'restart':
            return <Button compact label="Restart" onPress={masterSwitch.revive} />;
        case 'addWidget':
            return (
                service.canOffer('widget') && (
                    <Button compact label="Add widget" onPress={() => service.offer('widget')} />
                )
            );
        default:
            return 'grant' in remedy ? (
                <GrantButton access={remedy.grant} />
            ) : (
                <Button
                    compact
                    label={PAGE_LABELS[remedy.open]}
                    onPress={() => permissions.open(remedy.open)}
                />
            );
    }
}
