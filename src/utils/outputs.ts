import { SPEAKER, UNNAMED_BLUETOOTH, WIRED, type OutputId } from '@/types/audio';

/** Android cannot be trusted to tell earbuds from a car kit, so all but the speaker count. */
export const isHeadphones = (output: OutputId) => output !== SPEAKER;

export const isBluetooth = (output: OutputId) => isHeadphones(output) && output !== WIRED;

export const hasAddress = (output: OutputId) => isBluetooth(output) && output !== UNNAMED_BLUETOOTH;
