import * as v from 'valibot';

/** One schema per field. */
export type Fields<Value> = { [Key in keyof Value]-?: v.GenericSchema<unknown, Value[Key]> };

/** Reads what it can of parsed JSON, and calls `onDamage` for each part it has to give up. */
export type Reader<Value> = (raw: unknown, onDamage: () => void) => Value;

const isObject = (raw: unknown): raw is Record<string, unknown> =>
    typeof raw === 'object' && raw !== null && !Array.isArray(raw);

function soundFields<Value>(fields: Fields<Value>, raw: unknown, onDamage: () => void) {
    const sound: Partial<Value> = {};
    if (!isObject(raw)) {
        onDamage();
        return sound;
    }
    for (const key in fields) {
        if (raw[key] === undefined) {
            continue;
        }
        const result = v.safeParse(fields[key], raw[key]);
        if (result.success) {
            sound[key] = result.output;
        } else {
            onDamage();
        }
    }
    return sound;
}

/** A missing or bad field takes its default. */
export const objectReader =
    <Value>(fields: Fields<Value>, defaults: Value): Reader<Value> =>
    (raw = {}, onDamage) => ({ ...defaults, ...soundFields(fields, raw, onDamage) });

/** `complete` fills in an item's gaps, or gives null when what is left means nothing. */
export const listReader =
    <Item>(
        fields: Fields<Item>,
        keyOf: (item: Item) => string,
        complete: (sound: Partial<Item>) => Item | null,
    ): Reader<Item[]> =>
    (raw = [], onDamage) => {
        if (!Array.isArray(raw)) {
            onDamage();
            return [];
        }
        const items = new Map<string, Item>();
        const repaired = new Set<Item>();
        for (const rawItem of raw) {
            let damaged = false;
            const item = complete(soundFields(fields, rawItem, () => (damaged = true)));
            const twin = item && items.get(keyOf(item));
            if (damaged || !item || twin) {
                onDamage();
            }
            if (item && damaged) {
                repaired.add(item);
            }
            // Of two with one key the first stays, unless only the second is sound.
            if (item && (!twin || (repaired.has(twin) && !damaged))) {
                items.set(keyOf(item), item);
            }
        }
        return [...items.values()];
    };
