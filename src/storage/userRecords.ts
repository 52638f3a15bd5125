import * as v from 'valibot';
import { BUILT_IN_PROFILES, NO_DATE, NORMAL_PROFILE, UNNAMED_DEVICE } from '@/config/defaults';
import { RINGER_MODES } from '@/types/audio';
import type { AppRule, BtDevice, MuteState, Profile, Schedule } from '@/types/records';
import { findProfile } from '@/utils/lookup';
import { mapStreams } from '@/utils/streams';
import { date, flag, minuteOfDay, percent, text, wholeWithin } from './fieldSchemas';
import { listReader, objectReader, type Reader } from './salvage';

const optionalPercent = v.nullable(percent);

const readStoredProfiles = listReader<Profile>(
    {
        id: text,
        name: text,
        builtIn: flag,
        ...mapStreams(() => percent),
        ringerMode: v.picklist(RINGER_MODES),
        createdAt: date,
    },
    (profile) => profile.id,
    (sound) => {
        const seed = findProfile(BUILT_IN_PROFILES, sound.id);
        return seed || (sound.id && sound.name)
            ? { ...(seed ?? NORMAL_PROFILE), ...sound, builtIn: seed !== undefined }
            : null;
    },
);

export const readProfiles: Reader<Profile[]> = (raw, onDamage) => {
    const stored = readStoredProfiles(raw, onDamage);
    return [...BUILT_IN_PROFILES.filter(({ id }) => !findProfile(stored, id)), ...stored];
};

export const schedulesReader = (profiles: Profile[]) =>
    listReader<Schedule>(
        {
            id: text,
            profileId: text,
            startMin: minuteOfDay,
            endMin: minuteOfDay,
            days: wholeWithin({ min: 1, max: 127 }),
            enabled: flag,
        },
        (schedule) => schedule.id,
        ({ id, profileId, startMin, endMin, days, enabled = true }) => {
            const profile = findProfile(profiles, profileId);
            const hasTimes = startMin !== undefined && endMin !== undefined && startMin !== endMin;
            return id && profile && hasTimes && days
                ? { id, profileId: profile.id, startMin, endMin, days, enabled }
                : null;
        },
    );

export const readAppRules = listReader<AppRule>(
    {
        packageName: text,
        label: v.string(),
        media: optionalPercent,
        ring: optionalPercent,
        notification: optionalPercent,
        updatedAt: date,
    },
    (rule) => rule.packageName,
    ({ packageName, ...sound }) =>
        packageName
            ? {
                  packageName,
                  label: packageName,
                  media: null,
                  ring: null,
                  notification: null,
                  updatedAt: NO_DATE,
                  ...sound,
              }
            : null,
);

export const readBtDevices = listReader<BtDevice>(
    {
        address: text,
        name: text,
        media: percent,
        call: optionalPercent,
        autoApply: flag,
        lastSeen: date,
    },
    (device) => device.address,
    // Without its level, a device is better met afresh than given a guess.
    ({ address, name = UNNAMED_DEVICE, media, ...sound }) =>
        address && media !== undefined
            ? { address, name, media, call: null, autoApply: true, lastSeen: NO_DATE, ...sound }
            : null,
);

export const readMuteState = objectReader<MuteState>(
    { muted: flag, restoreMedia: percent },
    { muted: false, restoreMedia: 0 },
);
