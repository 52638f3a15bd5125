import type { BluetoothEvents, BluetoothLink } from '@/native/BluetoothEvents';
import type { Spec as Outputs } from '@/native/specs/NativeOutputs';
import type { OutputId } from '@/types/audio';
import type { Subscribe } from '@/types/events';
import { changesOf, createFeed } from './feed';
import { isAddressedBluetooth, mediaCandidates, outputOf } from './outputRoute';

export interface Route {
    current(): OutputId;
    onChange: Subscribe;
}

interface BluetoothAccess {
    isGranted(): boolean;
    onChange: Subscribe;
}

const missingFrom = (others: BluetoothLink[]) => (link: BluetoothLink) =>
    !others.some(({ address }) => address === link.address);

/** A device counts as connected while it is an audio output, which leaves out watches. */
export function createOutputs(
    native: Outputs,
    access: BluetoothAccess,
): { route: Route; bluetooth: BluetoothEvents } {
    const changes = changesOf(native);
    const connections = createFeed<BluetoothLink>();
    const disconnections = createFeed<{ address: string }>();

    function readLinks(): BluetoothLink[] {
        const devices = access.isGranted() ? native.connected().filter(isAddressedBluetooth) : [];
        // One headset is listed once for calls and once for media.
        const names = new Map(devices.map(({ address, productName }) => [address, productName]));
        return [...names].map(([address, productName]) => ({
            address,
            // Some phones give their own model as the product name.
            name: native.pairedDevice(address).name ?? productName,
        }));
    }

    let links = readLinks();
    changes.subscribe(() => {
        const before = links;
        links = readLinks();
        before
            .filter(missingFrom(links))
            .forEach(({ address }) => disconnections.emit({ address }));
        links.filter(missingFrom(before)).forEach((link) => connections.emit(link));
    });
    access.onChange(changes.emit);

    return {
        route: {
            current() {
                const routed = native.routed();
                const devices = routed.length > 0 ? routed : mediaCandidates(native.connected());
                return outputOf(devices, access.isGranted);
            },
            onChange: changes.subscribe,
        },
        bluetooth: {
            async list() {
                if (!access.isGranted()) {
                    throw new Error('The Bluetooth permission is missing.');
                }
                return readLinks();
            },
            onConnected: connections.subscribe,
            onDisconnected: disconnections.subscribe,
        },
    };
}
