import type { Access } from '@/types/access';
import { UNNAMED_BLUETOOTH } from '@/types/audio';
import { findProfile } from '@/utils/lookup';
import { usePreference, useSelect } from './useRuntime';

/** What onboarding asks for. */
export const BASIC_ACCESS: Access[] = [
    'overlay',
    'writeSettings',
    'accessibility',
    'notifications',
];

/** The basic four, and whatever a feature in use adds to them. */
export function useNeededAccess(): Access[] {
    const activeId = usePreference('activeProfileId');
    const profiles = useSelect('profiles', ({ items }) => items);
    const schedules = useSelect('schedules', ({ items }) => items);
    const hasDevices = useSelect('btDevices', ({ items }) => items.length > 0);
    const onUnnamedDevice = useSelect('levels', ({ output }) => output === UNNAMED_BLUETOOTH);

    const scheduledIds = schedules
        .filter(({ enabled }) => enabled)
        .map(({ profileId }) => profileId);
    const silences = [activeId, ...scheduledIds].some((id) => {
        const profile = findProfile(profiles, id);
        return profile?.ring === 0 && profile.ringerMode === 'silent';
    });

    return BASIC_ACCESS.concat(
        hasDevices || onUnnamedDevice ? 'bluetooth' : [],
        silences ? 'dnd' : [],
        scheduledIds.length > 0 ? 'exactAlarm' : [],
    );
}
