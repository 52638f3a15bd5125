import type { KeyValueStorage } from '@/native/KeyValueStorage';
import type { Reader } from './salvage';

export interface StoredRecord<Value> {
    value: Value;
    repaired: boolean;
    save(value: Value): void;
}

/** Loads one key. Damaged text is set aside under `<key>.damaged` before the repair replaces it. */
export function openRecord<Value>(
    storage: KeyValueStorage,
    key: string,
    read: Reader<Value>,
): StoredRecord<Value> {
    const storedText = storage.getString(key);
    let repaired = false;
    let raw: unknown;
    try {
        raw = storedText === undefined ? undefined : JSON.parse(storedText);
    } catch {
        repaired = true;
    }
    const value = read(raw, () => (repaired = true));
    const save = (next: Value) => storage.set(key, JSON.stringify(next));

    if (repaired && storedText !== undefined) {
        storage.set(`${key}.damaged`, storedText);
    }
    if (repaired || storedText === undefined) {
        save(value);
    }
    return { value, repaired, save };
}
