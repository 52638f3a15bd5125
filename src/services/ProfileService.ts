import * as v from 'valibot';
import { NORMAL_PROFILE } from '@/config/defaults';
import type { Profile, Schedule } from '@/types/records';
import { replaceOrAdd, without } from '@/utils/lists';
import { findProfile } from '@/utils/lookup';
import { profileDraftSchema, type ProfileDraft } from './profileDraft';
import type { ScheduleService } from './ScheduleService';
import type { ServiceContext } from './ServiceContext';
import type { VolumeService } from './VolumeService';

export function createProfileService(
    { device, stores }: ServiceContext,
    volume: VolumeService,
    schedule: ScheduleService,
) {
    const all = () => stores.profiles.getState().items;
    const newId = () =>
        `${device.clock.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;

    function pick(id: string) {
        const profile = findProfile(all(), id);
        if (profile) {
            schedule.dismissOpenWindows();
            volume.dispatch({ type: 'pick', profile });
        }
    }

    /** Kept schedules keep their place and new ones go last, since the newest wins a tie. */
    function replaceSchedules(profileId: string, drafts: ProfileDraft['schedules']) {
        const byId = new Map<string, Schedule>();
        for (const old of stores.schedules.getState().items) {
            if (old.profileId !== profileId || drafts.some(({ id }) => id === old.id)) {
                byId.set(old.id, old);
            }
        }
        for (const { id = newId(), ...draft } of drafts) {
            byId.set(id, { id, profileId, ...draft });
        }
        stores.schedules.setState({ items: [...byId.values()] });
    }

    return {
        pick,

        /** Needs the service, which ends it. */
        pickFor(id: string, minutes: number) {
            schedule.openTimedWindow(id, minutes);
            volume.check();
        },

        endTimed() {
            schedule.closeTimedWindow();
            volume.check();
        },

        /** Creates a profile when there is no id. Throws on a draft that the schema refuses. */
        save(id: string | undefined, draft: ProfileDraft): Profile {
            const { schedules, ...fields } = v.parse(profileDraftSchema(all(), id), draft);
            const before = findProfile(all(), id);
            const createdAt = new Date(device.clock.now()).toISOString();
            const offMode = fields.ringerMode === 'silent' ? 'silent' : 'vibrate';
            const profile: Profile = {
                ...(before ?? { id: newId(), builtIn: false, createdAt }),
                ...fields,
                ringerMode: fields.ring > 0 ? 'normal' : offMode,
            };
            stores.profiles.setState({ items: replaceOrAdd(all(), before, profile) });
            replaceSchedules(profile.id, schedules);
            volume.dispatch(before ? { type: 'edit', before, profile } : { type: 'check' });
            return profile;
        },

        remove(id: string) {
            const profile = findProfile(all(), id);
            const normal = findProfile(all(), NORMAL_PROFILE.id);
            if (!profile || profile.builtIn || !normal) {
                return;
            }
            const wasInForce = stores.settings.getState().activeProfileId === id;
            replaceSchedules(id, []);
            stores.profiles.setState({ items: without(all(), profile) });
            if (wasInForce) {
                pick(normal.id);
            } else if (stores.ledger.getState().pickedProfileId === id) {
                // A window is in force and stays so. Normal is what it will return to.
                volume.dispatch({ type: 'pick', profile: normal });
            } else {
                volume.check();
            }
        },
    };
}
