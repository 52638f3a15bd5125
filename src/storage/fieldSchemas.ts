import * as v from 'valibot';
import { STREAMS, type StepRange } from '@/types/audio';
import { CAUSE_KINDS, SILENT } from '@/types/levels';
import { DAY_MINUTES } from '@/utils/wallTime';

export const flag = v.boolean();
export const amount = v.pipe(v.number(), v.finite());
export const text = v.pipe(v.string(), v.regex(/\S/));
export const stream = v.picklist(STREAMS);
export const cause = v.object({ kind: v.picklist(CAUSE_KINDS), name: v.string() });

export const within = ({ min, max }: StepRange) => v.pipe(amount, v.minValue(min), v.maxValue(max));
export const wholeWithin = (range: StepRange) => v.pipe(within(range), v.integer());

export const minuteOfDay = wholeWithin({ min: 0, max: DAY_MINUTES - 1 });
export const percent = within({ min: 0, max: 100 });
export const percentOrSilent = v.union([percent, v.literal(SILENT)]);

export const date = v.pipe(
    v.string(),
    v.check((value) => !Number.isNaN(Date.parse(value))),
);
