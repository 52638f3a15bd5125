import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/native/KeyValueStorage';
import { openRecord } from '@/storage/openRecord';
import type { Reader } from '@/storage/salvage';
import { readSettings } from '@/storage/settingsRecord';
import {
    readAppRules,
    readBtDevices,
    readMuteState,
    readProfiles,
    schedulesReader,
} from '@/storage/userRecords';
import {
    readEffects,
    readFormat,
    readHistory,
    readLedger,
    readWindowChoices,
} from '@/storage/workingRecords';

/** One store per stored key. Each writes through before any other listener hears of a change. */
export function createSavedStores(storage: KeyValueStorage) {
    let repaired = false;

    function open<Value>(key: string, read: Reader<Value>) {
        const record = openRecord(storage, key, read);
        repaired ||= record.repaired;
        return record;
    }

    function objectStore<Value>(key: string, read: Reader<Value>) {
        const { value, save } = open(key, read);
        const store = createStore(() => value);
        store.subscribe(save);
        return store;
    }

    function listStore<Item>(key: string, read: Reader<Item[]>) {
        const { value, save } = open(key, read);
        const store = createStore(() => ({ items: value }));
        store.subscribe(({ items }) => save(items));
        return store;
    }

    const profiles = listStore('profiles', readProfiles);
    const stores = {
        format: objectStore('format', readFormat),
        settings: objectStore('settings', readSettings),
        profiles,
        schedules: listStore('schedules', schedulesReader(profiles.getState().items)),
        appRules: listStore('appRules', readAppRules),
        btDevices: listStore('btDevices', readBtDevices),
        muteState: objectStore('muteState', readMuteState),
        ledger: objectStore('ledger', readLedger),
        windowChoices: objectStore('windowChoices', readWindowChoices),
        effects: objectStore('effects', readEffects),
        /** Newest first. */
        history: listStore('history', readHistory),
    };
    if (repaired) {
        stores.format.setState({ repaired });
    }
    return stores;
}
