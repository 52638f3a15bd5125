import type { BluetoothLink } from '@/native/BluetoothEvents';
import { SPEAKER, WIRED } from '@/types/audio';
import type { PhoneState } from '../phone/state';

/** The outputs that the sound can go to, each with its name. */
export const outputNames = (links: BluetoothLink[]): Record<string, string> => ({
    [SPEAKER]: 'Loudspeaker',
    [WIRED]: 'Wired headset',
    ...Object.fromEntries(links.map(({ address, name }) => [address, name])),
});

export const outputName = ({ links, sound }: PhoneState) =>
    outputNames(links)[sound.output] ?? sound.output;
