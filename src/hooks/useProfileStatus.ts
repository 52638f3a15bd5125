import { findProfile } from '@/utils/lookup';
import { formatMinute, formatWallTime, minuteOf } from '@/utils/wallTime';
import { usePreference, useSelect } from './useRuntime';

const useProfileName = (id: string | null | undefined) =>
    useSelect('profiles', ({ items }) => findProfile(items, id)?.name ?? null);

/** What is in force ("Meeting until 17:00", "Normal") and what comes next ("Silent from 22:00"). */
export function useProfileStatus(): { inForce: string | null; upNext: string | null } {
    const { open, next, today, is24Hour } = useSelect('agenda', (agenda) => agenda);
    const activeName = useProfileName(usePreference('activeProfileId'));
    const nextName = useProfileName(next?.profileId);
    const [window] = open;
    return {
        inForce:
            activeName && window
                ? `${activeName} until ${formatMinute(minuteOf(window.end), is24Hour)}`
                : activeName,
        upNext:
            next && nextName && `${nextName} from ${formatWallTime(next.start, today, is24Hour)}`,
    };
}
