import { DAY_MS, dayOf, MINUTE_MS } from '@/utils/wallTime';

export const HOST_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

function remember<Key, Value>(compute: (key: Key) => Value) {
    const known = new Map<Key, Value>();
    return (key: Key): Value => {
        const value = known.get(key) ?? compute(key);
        known.set(key, value);
        return value;
    };
}

const offsetsIn = remember((timeZone: string) => {
    const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
    const lookUp = (instant: number) => {
        const [, sign, hours = 0, minutes = 0] =
            /GMT([+-])(\d\d):(\d\d)/.exec(format.format(instant)) ?? [];
        return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
    };
    const atMidnight = remember((day: number) => lookUp(day * DAY_MS));

    // Intl is slow, so it is asked about single instants only on the days when the clocks change.
    return (instant: number) => {
        const day = dayOf(instant);
        const offset = atMidnight(day);
        return offset === atMidnight(day + 1) ? offset : lookUp(instant);
    };
});

export const utcOffset = (zone: string, instant: number) => offsetsIn(zone)(instant);

/** As in '2027-01-05T09:00'. */
export const toLocalTime = (zone: string, instant: number) =>
    new Date(instant + utcOffset(zone, instant)).toISOString().slice(0, 16);

/** A time that happens twice is the first, unless it names its offset. A skipped one moves on. */
export function toInstant(zone: string, time: string): number {
    const hasOffset = /T.*(Z|[+-]\d\d:\d\d)$/.test(time);
    const parsed = Date.parse(hasOffset ? time : `${time}Z`);
    if (Number.isNaN(parsed)) {
        throw new Error(`"${time}" is not a time like 2027-01-05T09:00`);
    }
    if (hasOffset) {
        return parsed;
    }
    const early = parsed - utcOffset(zone, parsed - DAY_MS);
    const late = parsed - utcOffset(zone, parsed + DAY_MS);
    return [early, late].find((instant) => instant + utcOffset(zone, instant) === parsed) ?? early;
}
