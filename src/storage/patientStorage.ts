import type { KeyValueStorage } from '@/native/KeyValueStorage';

/**
 * Storage that never throws, since a full phone must still have a volume control. It skips text
 * that is already there, and tries a failed write again after the next one that works.
 */
export function patientStorage(
    storage: KeyValueStorage,
    onFailure: (error: unknown) => void,
): KeyValueStorage {
    const onDisk = new Map<string, string | undefined>();
    const unsaved = new Map<string, string>();

    function write(key: string, text: string, onError?: typeof onFailure): boolean {
        try {
            storage.set(key, text);
        } catch (error) {
            unsaved.set(key, text);
            onError?.(error);
            return false;
        }
        onDisk.set(key, text);
        unsaved.delete(key);
        return true;
    }

    return {
        getString(key) {
            const text = storage.getString(key);
            onDisk.set(key, text);
            return text;
        },
        set(key, text) {
            if (text === onDisk.get(key)) {
                unsaved.delete(key);
            } else if (write(key, text, onFailure)) {
                unsaved.forEach((lateText, lateKey) => write(lateKey, lateText));
            }
        },
    };
}
