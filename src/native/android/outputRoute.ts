import type { OutputDevice } from '@/native/specs/NativeOutputs';
import { type OutputId, SPEAKER, UNNAMED_BLUETOOTH, WIRED } from '@/types/audio';

// The values of Android's AudioDeviceInfo.TYPE_* constants.
const BLUETOOTH_CALL_TYPE = 7;
const BLUETOOTH_MEDIA_TYPES = Object.values({
    a2dp: 8,
    hearingAid: 23,
    bleHeadset: 26,
    bleSpeaker: 27,
    bleBroadcast: 30,
});
const WIRED_TYPES = Object.values({
    headset: 3,
    headphones: 4,
    lineAnalog: 5,
    lineDigital: 6,
    hdmi: 9,
    usbDevice: 11,
    usbAccessory: 12,
    usbHeadset: 22,
});

// A masked address starts with XX, and a withheld one ends in zeros.
const REAL_ADDRESS = /^[0-9A-F]{2}(?!(:00){5})(:[0-9A-F]{2}){5}$/;

const playsBluetoothMedia = ({ type }: OutputDevice) => BLUETOOTH_MEDIA_TYPES.includes(type);

const isBluetooth = (device: OutputDevice) =>
    playsBluetoothMedia(device) || device.type === BLUETOOTH_CALL_TYPE;

export const isAddressedBluetooth = (device: OutputDevice): boolean =>
    isBluetooth(device) && REAL_ADDRESS.test(device.address);

/** Stands in for the route where Android cannot tell it: media never goes to a calls-only headset. */
export const mediaCandidates = (connected: OutputDevice[]): OutputDevice[] =>
    connected.filter(({ type }) => type !== BLUETOOTH_CALL_TYPE);

/** Of several devices, Bluetooth comes before wired, and wired before the speaker. */
export function outputOf(devices: OutputDevice[], mayIdentify: () => boolean): OutputId {
    const bluetooth = devices.find(isBluetooth);
    if (bluetooth) {
        const known = isAddressedBluetooth(bluetooth) && mayIdentify();
        return known ? bluetooth.address : UNNAMED_BLUETOOTH;
    }
    return devices.some(({ type }) => WIRED_TYPES.includes(type)) ? WIRED : SPEAKER;
}
