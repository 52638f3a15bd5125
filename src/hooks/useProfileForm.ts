import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { NORMAL_PROFILE } from '@/config/defaults';
import { profileDraftSchema, type ProfileDraft } from '@/services/profileDraft';
import type { Profile, Schedule } from '@/types/records';
import { findProfile } from '@/utils/lookup';
import { mapStreams } from '@/utils/streams';
import { useRuntime, useSelect } from './useRuntime';

const draftOf = (profile: Profile | undefined, schedules: Schedule[]): ProfileDraft => ({
    name: profile?.name ?? '',
    ...mapStreams((stream) => (profile ?? NORMAL_PROFILE)[stream]),
    // The form holds what a ring of 0 would mean. Saving turns it to normal for any other level.
    ringerMode: profile?.ringerMode === 'silent' ? 'silent' : 'vibrate',
    schedules: schedules.flatMap(({ profileId, ...draft }) =>
        profileId === profile?.id ? draft : [],
    ),
});

/** The form for a profile, or for a new one when there is no id. */
export function useProfileForm(profileId: string | undefined) {
    const { stores } = useRuntime();
    const profiles = useSelect('profiles', ({ items }) => items);
    const [profile] = useState(() => findProfile(profiles, profileId));
    const [defaultValues] = useState(() => draftOf(profile, stores.schedules.getState().items));
    const resolver = useMemo(
        () => valibotResolver(profileDraftSchema(profiles, profileId)),
        [profiles, profileId],
    );
    // With `all`, a schedule's missing days do not hide a fault in its times.
    const form = useForm<ProfileDraft>({ defaultValues, resolver, criteriaMode: 'all' });
    return { profile, form };
}
