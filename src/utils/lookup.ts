import type { AppRule, BtDevice, Profile } from '@/types/records';
import type { ProfileWindow } from '@/types/windows';

/** Lists are replaced, never changed, so each is indexed once however often it is searched. */
function lookupBy<Item>(keyOf: (item: Item) => string) {
    const indexes = new WeakMap<readonly Item[], Map<string, Item>>();
    return (items: readonly Item[], key: string | null | undefined): Item | undefined => {
        if (key == null) {
            return undefined;
        }
        let index = indexes.get(items);
        if (!index) {
            index = new Map(items.map((item) => [keyOf(item), item]));
            indexes.set(items, index);
        }
        return index.get(key);
    };
}

export const findProfile = lookupBy((profile: Profile) => profile.id);
export const findRule = lookupBy((rule: AppRule) => rule.packageName);
export const findDevice = lookupBy((device: BtDevice) => device.address);
export const findWindow = lookupBy((window: ProfileWindow) => window.key);
