import type { Subscribe } from '@/types/events';

export interface BluetoothLink {
    address: string;
    name: string;
}

/** Connections, which may come before or after the audio moves. `AudioControl` names the output. */
export interface BluetoothEvents {
    /** The devices connected now. Rejects without the permission, when no event arrives either. */
    list(): Promise<BluetoothLink[]>;
    onConnected: Subscribe<BluetoothLink>;
    onDisconnected: Subscribe<{ address: string }>;
}
