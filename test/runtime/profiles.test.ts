import * as v from 'valibot';
import { BUILT_IN_PROFILES } from '@/config/defaults';
import { profileDraftSchema } from '@/services/profileDraft';
import { LIBRARY, schedule, setUp, WORK } from './harness';

const existing = [...BUILT_IN_PROFILES, { ...LIBRARY, name: 'Café Straße' }];

function problemWith(draft, editedId) {
    const schema = profileDraftSchema(existing, editedId);
    return v.safeParse(schema, { ...LIBRARY, schedules: [], ...draft }).issues?.[0].message;
}

test.each(['Meeting', ' meeting ', 'ＭＥＥＴＩＮＧ', 'Meeting\u200B', 'CAFE\u0301  STRASSE'])(
    '"%s" is a duplicate',
    (name) => expect(problemWith({ name })).toMatch(/already exists/),
);

test.each(['', '   ', '\u200B', '\u3164', '\uFE0F', '\u0007'])('"%s" is no name', (name) =>
    expect(problemWith({ name })).toBe('Enter a name.'),
);

test.each(['a', 'e\u0301', '😴', '👍🏽', '👨‍👩‍👧‍👦', '🇳🇱', '1️⃣'])('%s counts as one character', (one) => {
    expect(problemWith({ name: one.repeat(30) })).toBeUndefined();
    expect(problemWith({ name: one.repeat(31) })).toMatch(/30 characters/);
});

test('a pasted name is saved without its control codes', () => {
    const user = setUp();
    user.editProfile('library', { name: '\u202EQuiet\troom\u0007\n' });
    expect(user.stored('profiles').at(-1).name).toBe('Quiet room');
});

test('a profile may keep its own name', () => {
    expect(problemWith({ name: 'MEETING' }, 'meeting')).toBeUndefined();
});

test('a schedule needs a day and a length', () => {
    expect(problemWith({ schedules: [{ ...WORK, days: 0 }] })).toMatch(/at least one day/);
    expect(problemWith({ schedules: [{ ...WORK, endMin: WORK.startMin }] })).toMatch(/same time/);
});

test('deleting a profile deletes its schedules, and built-ins stay', () => {
    const user = setUp({ schedules: [WORK, schedule('library', '12:00', '13:00')] });
    user.inApp(({ profiles }) => ['library', 'meeting'].forEach((id) => profiles.remove(id)));
    expect(user.stored('profiles')).toEqual(BUILT_IN_PROFILES);
    expect(user.stored('schedules')).toEqual([WORK]);
});
