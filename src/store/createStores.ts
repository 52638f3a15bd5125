import type { Device } from '@/native/Device';
import { createLiveStores } from './liveStores';
import { createSavedStores } from './savedStores';

export function createStores(device: Device) {
    const live = createLiveStores(device);
    const saved = createSavedStores({
        getString: (key) => device.storage.getString(key),
        set(key, text) {
            try {
                device.storage.set(key, text);
            } catch (error) {
                // A full phone must still have a volume control.
                live.saveFailure.setState({ error });
            }
        },
    });
    return { ...saved, ...live };
}

export type Stores = ReturnType<typeof createStores>;
