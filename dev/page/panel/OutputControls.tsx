import type { BluetoothLink } from '@/native/BluetoothEvents';
import { outputNames } from '../outputs';
import { usePhone, usePhoneValue } from '../usePhone';
import { Check, Choice, Group } from './fields';

interface SampleDevice extends BluetoothLink {
    takesSound: boolean;
}

const DEVICES: SampleDevice[] = [
    { address: '00:11:22:33:44:01', name: 'Pebble Buds', takesSound: true },
    { address: '00:11:22:33:44:02', name: 'Zoë’s Hatchback', takesSound: true },
    { address: '00:11:22:33:44:03', name: 'Wristwatch', takesSound: false },
];

export function OutputControls() {
    const phone = usePhone();
    const links = usePhoneValue(({ state }) => state.links);

    function setLinked({ address, name, takesSound }: SampleDevice, linked: boolean) {
        if (!linked) {
            phone.unlink(address);
            return;
        }
        phone.link(address, name);
        if (takesSound) {
            phone.route(address);
        }
    }

    return (
        <Group title="Headsets and wireless">
            {DEVICES.map((device) => (
                <Check
                    key={device.address}
                    label={`Link ${device.name}`}
                    read={(state) => state.links.some(({ address }) => address === device.address)}
                    onChange={(linked) => setLinked(device, linked)}
                />
            ))}
            <Choice
                label="Sound goes to"
                options={outputNames(links)}
                read={({ sound }) => sound.output}
                onChange={phone.route}
            />
        </Group>
    );
}
