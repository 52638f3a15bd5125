import type { Device } from '@/native/Device';
import type { Stores } from '@/store/createStores';
import type { CrashService } from './CrashService';

export interface ServiceContext {
    device: Device;
    stores: Stores;
    /** Wrap every listener and timer handed to the device in this. */
    guarded: CrashService['guarded'];
}
