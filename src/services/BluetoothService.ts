import { UNNAMED_DEVICE } from '@/config/defaults';
import type { BluetoothLink } from '@/native/BluetoothEvents';
import { watch } from '@/store/changes';
import type { BtDevice } from '@/types/records';
import { replaceOrAdd, without } from '@/utils/lists';
import { findDevice } from '@/utils/lookup';
import { tidyName } from '@/utils/names';
import type { NoticeService } from './NoticeService';
import type { ServiceContext } from './ServiceContext';
import type { VolumeService } from './VolumeService';

/** Names, connections and the user's edits. Levels are learned and restored by the volume step. */
export function createBluetoothService(
    { device: { bluetooth }, stores, guarded }: ServiceContext,
    volume: VolumeService,
    notices: NoticeService,
) {
    const all = () => stores.btDevices.getState().items;

    function store(items: BtDevice[]) {
        stores.btDevices.setState({ items });
        volume.check();
    }

    function edit(address: string, change: Partial<Pick<BtDevice, 'name' | 'autoApply'>>) {
        const known = findDevice(all(), address);
        if (known) {
            store(replaceOrAdd(all(), known, { ...known, ...change }));
        }
    }

    function connect(link: BluetoothLink) {
        const known = findDevice(all(), link.address);
        const name = tidyName(link.name) || (known?.name ?? UNNAMED_DEVICE);
        stores.links.setState(({ names }) => ({ names: new Map(names).set(link.address, name) }));
        // The audio may have moved first, and the device been remembered without its name.
        if (known && known.name !== name) {
            edit(link.address, { name });
        }
    }

    function disconnect({ address }: { address: string }) {
        const names = new Map(stores.links.getState().names);
        names.delete(address);
        stores.links.setState({ names });
    }

    const listLinks = guarded('Bluetooth', async () => {
        stores.links.setState({ names: new Map() });
        // It rejects without the permission, which the access store already shows.
        const links = await bluetooth.list().catch(() => []);
        links.forEach(connect);
    });

    bluetooth.onConnected(guarded('Bluetooth', connect));
    bluetooth.onDisconnected(guarded('Bluetooth', disconnect));
    watch(stores.access, ['bluetooth'], listLinks);
    listLinks();

    return {
        setAutoApply: (address: string, autoApply: boolean) => edit(address, { autoApply }),

        /** Shows a notice that can undo it. */
        forget(address: string) {
            const forgotten = findDevice(all(), address);
            if (!forgotten) {
                return;
            }
            const index = all().indexOf(forgotten);
            stores.btDevices.setState({ items: without(all(), forgotten) });
            volume.dispatch({ type: 'deviceDeleted' });
            const run = () => {
                const others = without(all(), findDevice(all(), address));
                store([...others.slice(0, index), forgotten, ...others.slice(index)]);
            };
            const text = `${forgotten.name} deleted`;
            notices.show({ icon: 'trash-2', text, action: { label: 'Undo', run } });
        },
    };
}
