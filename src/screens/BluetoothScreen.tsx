import { AppText } from '@/components/AppText';
import { DeviceCard } from '@/components/bluetooth/DeviceCard';
import { EmptyState } from '@/components/EmptyState';
import { GrantButton } from '@/components/GrantButton';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { ServiceBanner } from '@/components/ServiceBanner';
import { useSelect } from '@/hooks/useRuntime';

export default function BluetoothScreen() {
    const granted = useSelect('access', ({ bluetooth }) => bluetooth);
    const devices = useSelect('btDevices', ({ items }) => items);

    if (!granted) {
        return (
            <Screen title="Bluetooth">
                <EmptyState
                    icon="bluetooth"
                    title="Permission needed."
                    text="Allow Nearby devices, so that Thumbwheel can tell your Bluetooth devices apart."
                >
                    <GrantButton access="bluetooth" />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <Screen title="Bluetooth">
            <ServiceBanner text="Levels are restored only while it is on." />
            {devices.length === 0 ? (
                <EmptyState
                    icon="bluetooth"
                    title="No devices yet"
                    text="Connect a Bluetooth device to remember its volume."
                />
            ) : (
                <>
                    <AppText tone="muted">
                        Each device keeps the level that you last set on it. Auto-apply brings that
                        back when it connects.
                    </AppText>
                    {devices.map((device) => (
                        <DeviceCard key={device.address} device={device} />
                    ))}
                    <Note text="Swipe a device to the left to delete it." />
                </>
            )}
        </Screen>
    );
}
