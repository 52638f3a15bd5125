import * as v from 'valibot';
import type { Effects } from '@/types/effects';
import { SILENT, type AutomaticChange, type Ledger } from '@/types/levels';
import type { WindowChoices } from '@/types/windows';
import { amount, cause, date, flag, percent, percentOrSilent, stream, text } from './fieldSchemas';
import { listReader, objectReader } from './salvage';

const bySlot = (level: v.GenericSchema<number>) =>
    v.pipe(
        v.record(text, level),
        v.check((slots) =>
            Object.keys(slots).every((slot) => slot === 'ring' || slots[slot] !== SILENT),
        ),
    );
const levels = bySlot(percentOrSilent);
const steps = bySlot(v.pipe(v.number(), v.integer(), v.minValue(SILENT)));

export const readLedger = objectReader<Ledger>(
    {
        own: levels,
        visit: v.nullable(v.object({ packageName: text, hand: levels })),
        nextApp: v.nullable(text),
        windowHands: v.array(v.object({ key: text, start: amount, hand: levels })),
        pickedProfileId: v.nullable(text),
        mutedOn: v.nullable(text),
        beforeLowest: levels,
        callLevel: v.nullable(percent),
        seen: steps,
        sent: steps,
        ringerRequest: v.nullable(v.object({ stream, pct: percent })),
        unconfirmed: v.record(text, amount),
        causes: v.record(text, cause),
        output: v.nullable(text),
        lastBluetooth: v.nullable(text),
        arrival: v.nullable(v.object({ at: amount, putBacks: amount })),
        dnd: v.picklist(['off', 'ours', 'theirs']),
        silencedAt: v.nullable(amount),
        mediaMutedByDnd: flag,
        ringLinked: flag,
        bootCount: v.nullable(amount),
    },
    {
        own: {},
        visit: null,
        nextApp: null,
        windowHands: [],
        pickedProfileId: null,
        mutedOn: null,
        beforeLowest: {},
        callLevel: null,
        seen: {},
        sent: {},
        ringerRequest: null,
        unconfirmed: {},
        causes: {},
        output: null,
        lastBluetooth: null,
        arrival: null,
        dnd: 'off',
        silencedAt: null,
        mediaMutedByDnd: false,
        ringLinked: false,
        bootCount: null,
    },
);

export const readWindowChoices = objectReader<WindowChoices>(
    {
        dismissed: v.array(text),
        timed: v.nullable(v.object({ profileId: text, startedAt: amount, endsAt: amount })),
    },
    { dismissed: [], timed: null },
);

export const readEffects = objectReader<Effects>(
    {
        bootCount: v.nullable(amount),
        boost: v.nullable(v.object({ pct: percent, output: text })),
        wasAdaptive: flag,
    },
    { bootCount: null, boost: null, wasAdaptive: false },
);

const change = v.object({
    batch: amount,
    at: date,
    stream,
    output: text,
    from: percentOrSilent,
    to: percentOrSilent,
    cause,
    ended: flag,
    undone: flag,
});

export const readHistory = listReader<AutomaticChange>(
    change.entries,
    (entry) => `${entry.batch} ${entry.stream}`,
    (sound) => (v.is(change, sound) ? sound : null),
);

export interface Format {
    version: number;
    /** Something was repaired, and the user has not yet dismissed the message. */
    repaired: boolean;
}

export const readFormat = objectReader<Format>(
    { version: v.pipe(v.number(), v.integer(), v.minValue(1)), repaired: flag },
    { version: 1, repaired: false },
);
