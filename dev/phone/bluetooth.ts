import type { BluetoothEvents } from '@/native/BluetoothEvents';
import { SPEAKER } from '@/types/audio';
import type { AppProcess } from './appProcess';
import { changeSound } from './audioControls';
import type { System } from './system';

export const bluetoothPort = ({ state }: System, { events }: AppProcess): BluetoothEvents => ({
    async list() {
        if (!state.grants.bluetooth) {
            throw new Error('The Bluetooth permission is missing');
        }
        return state.links.map((link) => ({ ...link }));
    },
    onConnected: events.connected.subscribe,
    onDisconnected: events.disconnected.subscribe,
});

export function bluetoothControls(system: System) {
    const linksOtherThan = (address: string) =>
        system.state.links.filter((link) => link.address !== address);
    const permittedEvents = () => (system.state.grants.bluetooth ? system.process?.events : null);

    return {
        link(address: string, name: string) {
            system.state.links = [...linksOtherThan(address), { address, name }];
            permittedEvents()?.connected.emit({ address, name });
        },
        unlink(address: string) {
            const others = linksOtherThan(address);
            if (system.state.sound.output === address) {
                changeSound(system, { output: SPEAKER });
            }
            if (others.length < system.state.links.length) {
                system.state.links = others;
                permittedEvents()?.disconnected.emit({ address });
            }
        },
    };
}
