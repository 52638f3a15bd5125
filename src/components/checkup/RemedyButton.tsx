import { Button } from '@/components/Button';
import { GrantButton } from '@/components/GrantButton';
import { RestrictedSettingsHelp } from '@/components/RestrictedSettingsHelp';
import { useRuntime } from '@/hooks/useRuntime';
import type { Remedy } from './findings';

export function RemedyButton({ remedy }: { remedy: Remedy }) {
    const { device, masterSwitch, reportCrash } = useRuntime();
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
        case 'unrestrict':
            return <RestrictedSettingsHelp variant="solid" label="Show me how" />;
        default:
            return 'grant' in remedy ? (
                <GrantButton access={remedy.grant} />
            ) : (
                <Button
                    compact
                    label={`Open ${remedy.open} settings`}
                    onPress={() =>
                        permissions.open(remedy.open).catch((error) => reportCrash(error, 'access'))
                    }
                />
            );
    }
}
