import * as v from 'valibot';
import { percent } from '@/storage/fieldSchemas';
import { changesSomething } from './AppRuleService';

const level = v.nullable(percent);

export const ruleFieldsSchema = v.pipe(
    v.object({ media: level, ring: level, notification: level, hideOverlays: v.boolean() }),
    v.forward(
        v.check(
            (fields) => changesSomething(fields),
            'This rule changes nothing. Set a level, or hide the button and strips.',
        ),
        ['media'],
    ),
);

export type RuleFields = v.InferOutput<typeof ruleFieldsSchema>;
