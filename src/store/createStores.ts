import type { Device } from '@/native/Device';
import { patientStorage } from '@/storage/patientStorage';
import { createLiveStores } from './liveStores';
import { createSavedStores } from './savedStores';

export function createStores(device: Device) {
    const live = createLiveStores(device);
    const storage = patientStorage(device.storage, (error) => live.saveFailure.setState({ error }));
    return { ...createSavedStores(storage), ...live };
}

export type Stores = ReturnType<typeof createStores>;
