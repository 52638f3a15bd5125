import type { Device } from '@/native/Device';
import { createLiveStores } from './liveStores';
import { createSavedStores } from './savedStores';

export const createStores = (device: Device) => ({
    ...createSavedStores(device.storage),
    ...createLiveStores(device),
});

export type Stores = ReturnType<typeof createStores>;
