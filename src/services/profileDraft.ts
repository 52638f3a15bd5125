import * as v from 'valibot';
import { PROFILE_NAME_MAX } from '@/config/ranges';
import { minuteOfDay, percent } from '@/storage/fieldSchemas';
import { RINGER_MODES } from '@/types/audio';
import type { Profile } from '@/types/records';
import { countCharacters, nameKey, tidyName } from '@/utils/names';
import { mapStreams } from '@/utils/streams';

const scheduleDraftSchema = v.pipe(
    v.object({
        /** Absent on a schedule that has not been saved yet. */
        id: v.optional(v.string()),
        startMin: minuteOfDay,
        endMin: minuteOfDay,
        days: v.pipe(v.number(), v.minValue(1, 'Choose at least one day.')),
        enabled: v.boolean(),
    }),
    v.forward(
        v.check(
            ({ startMin, endMin }) => startMin !== endMin,
            'The start and end are the same time. Change one of them.',
        ),
        ['endMin'],
    ),
);

/** What makes a profile valid, for the editor and for saving alike. */
export function profileDraftSchema(profiles: readonly Profile[], editedId: string | undefined) {
    const taken = new Set(
        profiles.filter(({ id }) => id !== editedId).map(({ name }) => nameKey(name)),
    );
    return v.object({
        name: v.pipe(
            v.string(),
            v.transform(tidyName),
            v.check((name) => nameKey(name) !== '', 'Enter a name.'),
            v.check(
                (name) => countCharacters(name) <= PROFILE_NAME_MAX,
                `Use ${PROFILE_NAME_MAX} characters or fewer.`,
            ),
            v.check(
                (name) => !taken.has(nameKey(name)),
                'A profile with this name already exists.',
            ),
        ),
        ...mapStreams(() => percent),
        ringerMode: v.picklist(RINGER_MODES),
        schedules: v.array(scheduleDraftSchema),
    });
}

export type ProfileDraft = v.InferOutput<ReturnType<typeof profileDraftSchema>>;
