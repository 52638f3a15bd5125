import fc from 'fast-check';
import { BUILT_IN_PROFILES, DEFAULT_SETTINGS } from '@/config/defaults';
import { OWN_PACKAGE } from '@/config/identity';
import { createSavedStores } from '@/store/savedStores';
import { RUNS } from '../properties/generators';
import { asStored, HOME, LIBRARY, LOUD, setUp, WORK } from '../runtime/harness';
// What release 1.0.0 stores. Never edit it: every later release must open it whole.
import FORMAT_1 from './format-1.json';

const LISTS = ['profiles', 'schedules', 'appRules', 'btDevices', 'history'];

function load(texts) {
    const disk = { ...texts };
    const stores = createSavedStores({
        getString: (key) => disk[key],
        set: (key, text) => (disk[key] = text),
    });
    const records = Object.entries(stores).map(([key, store]) => [
        key,
        LISTS.includes(key) ? store.getState().items : store.getState(),
    ]);
    return { records: Object.fromEntries(records), disk, stores };
}

test('format 1 opens whole', () => {
    expect(load(asStored(FORMAT_1)).records).toMatchObject(FORMAT_1);
});

test('a first launch seeds the defaults and the four built-in profiles, with no message', () => {
    expect(load({}).records).toMatchObject({
        settings: DEFAULT_SETTINGS,
        profiles: BUILT_IN_PROFILES,
        format: { version: 1, repaired: false },
    });
});

test('a record that does not parse costs that key alone, is set aside and is told once', () => {
    const { records, disk, stores } = load({ ...asStored(FORMAT_1), profiles: '[{"id":' });
    expect(records).toMatchObject({
        ...FORMAT_1,
        profiles: BUILT_IN_PROFILES,
        format: { repaired: true },
    });
    expect(disk['profiles.damaged']).toBe('[{"id":');
    stores.format.setState({ repaired: false });
    expect(load(disk).records.format.repaired).toBe(false);
});

test('a bad field costs that field, and a colour without its # is no damage', () => {
    const settings = { buttonSizeDp: 500, buttonColor: 'ff8c00', theme: 'dark' };
    expect(
        load(asStored({ settings, profiles: [{ ...LIBRARY, alarm: 'loud' }] })).records,
    ).toMatchObject({
        settings: { buttonSizeDp: 56, buttonColor: '#FF8C00', theme: 'dark' },
        profiles: [...BUILT_IN_PROFILES, { ...LIBRARY, alarm: 70 }],
    });
});

test('a schedule whose profile is gone is dropped', () => {
    const schedules = [{ ...WORK, id: 'orphan', profileId: 'gone' }, WORK];
    expect(load(asStored({ schedules })).records.schedules).toEqual([WORK]);
});

test('a mute and a picked profile survive the loss of the ledger', () => {
    const user = setUp({
        settings: { activeProfileId: 'library' },
        muteState: { muted: true, restoreMedia: 20 },
    });
    user.toggleMute();
    expect([user.steps().media, user.stored('settings').activeProfileId]).toEqual([3, 'library']);
});

describe.each(Object.keys(FORMAT_1))('with %s damaged', (key) => {
    const sound = FORMAT_1[key];
    const text = JSON.stringify(sound);
    const junk = fc.oneof(
        fc.jsonValue({ maxDepth: 2 }),
        fc.constantFrom(-1, 0.5, 101, 1e300, '', null),
    );

    const pathsIn = (value) =>
        value instanceof Object
            ? Object.keys(value).flatMap((name) => [
                  [name],
                  ...pathsIn(value[name]).map((rest) => [name, ...rest]),
              ])
            : [];

    function withValueAt(path, value) {
        const copy = JSON.parse(text);
        path.slice(0, -1).reduce((part, name) => part[name], copy)[path.at(-1)] = value;
        return {
            text: JSON.stringify(copy),
            spared: Object.keys(sound).filter((name) => name !== path[0]),
        };
    }

    const anyPath = fc.constantFrom(...pathsIn(JSON.parse(text)));
    const damage = fc.oneof(
        fc.nat(text.length - 1).map((length) => ({ text: text.slice(0, length), spared: [] })),
        junk.map((value) => ({ text: JSON.stringify(value), spared: [] })),
        fc.tuple(anyPath, junk).map(([path, value]) => withValueAt(path, value)),
        fc
            .tuple(anyPath, junk)
            .map(([path, value]) => withValueAt([...path.slice(0, -1), 'unknown'], value)),
        anyPath.map((path) => withValueAt(path, undefined)),
        ...(LISTS.includes(key)
            ? [fc.constantFrom(...sound).map((item) => withValueAt([sound.length], item))]
            : []),
    );

    test('the app opens and works, and every sound item survives', () => {
        const survives = fc.asyncProperty(damage, async ({ text: damaged, spared }) => {
            const stored = { ...asStored(FORMAT_1), [key]: damaged };
            const { records } = load(stored);
            const { format, [key]: _, ...others } = FORMAT_1;
            expect(records).toMatchObject(others);
            for (const name of key === 'format' ? [] : spared) {
                const candidates = LISTS.includes(key) ? records[key] : [records[key][name]];
                expect(candidates).toContainEqual(sound[name]);
            }

            const user = setUp({}, { stored });
            user.at('Tue 9:30');
            [LOUD, HOME, OWN_PACKAGE].forEach((app) => user.open(app));
            user.set('media', 20);
            expect(user.read()).toMatchObject({ steps: { media: 3 }, crashes: [] });
        });
        return fc.assert(survives, RUNS);
    }, 600_000);
});
