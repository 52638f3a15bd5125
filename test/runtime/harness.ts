import { createRuntime } from '@/services/createRuntime';
import { createPhone } from '../../dev/phone/createPhone';
import { LAUNCHER, MAPS, MUSIC, VIDEO } from '../../dev/phone/sampleApps';

export const [LOUD, QUIET, RINGING, HOME] = [MUSIC, VIDEO, MAPS, LAUNCHER];
export const BUDS = 'AA:00:00:00:00:01';
export const CAR = 'AA:00:00:00:00:02';

const SOME_DATE = '2027-01-01T00:00:00.000Z';
const DATES = { Mon: '04', Tue: '05', Wed: '06', Thu: '07', Fri: '08', Sat: '09', Sun: '10' };

const minutes = (time) => time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

export const schedule = (profileId, start, end, days = 127) => ({
    id: `${profileId} ${start}-${end}`,
    profileId,
    startMin: minutes(start),
    endMin: minutes(end),
    days,
    enabled: true,
});

export const rule = (packageName, label, levels) => ({
    ...{ packageName, label, media: null, ring: null, notification: null, updatedAt: SOME_DATE },
    ...levels,
});

export const btDevice = (address, fields = {}) => ({
    ...{ address, name: 'Car kit', media: 33.33, call: null, autoApply: true, lastSeen: SOME_DATE },
    ...fields,
});

export const LIBRARY = {
    ...{ id: 'library', name: 'Library', builtIn: false, createdAt: SOME_DATE },
    ...{ media: 20, ring: 20, notification: 20, alarm: 0, call: 0, ringerMode: 'normal' },
};
export const WORK = schedule('meeting', '9:00', '17:00', 31);
export const NIGHT = schedule('silent', '22:00', '6:00');
export const RULES = [
    rule(LOUD, 'Music', { media: 90 }),
    rule(QUIET, 'Video', { media: 10 }),
    rule(RINGING, 'Maps', { ring: 100 }),
];

export const asStored = (records) =>
    Object.fromEntries(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));

/** The real runtime on the simulated phone, with the service on, and a user to drive it. */
export function setUp({ settings = {}, ...records } = {}, options = {}) {
    const writes = [];
    const phone = createPhone({
        launch(device) {
            const setSteps = (stream, steps, output) => {
                const result = device.audio.setSteps(stream, steps, output);
                writes.push({ stream, steps, result });
                return result;
            };
            return createRuntime({ ...device, audio: { ...device.audio, setSteps } });
        },
    });
    phone.reset({
        stored: asStored({
            settings: { serviceEnabled: true, onboardingDone: true, ...settings },
            appRules: RULES,
            profiles: [LIBRARY],
            ...records,
        }),
        ...options,
    });

    function inApp(act) {
        act(phone.app());
        phone.settle();
    }
    const state = (store) => phone.app().stores[store].getState();
    const stored = (key) => JSON.parse(phone.read().stored[key]);

    return {
        ...phone,
        writes,
        inApp,
        state,
        stored,
        steps: () => phone.readAudio().steps,
        shown: (stream) => state('levels').streams[stream],
        notice: () => state('notice').current?.text,
        memory: (address) => stored('btDevices').find((device) => device.address === address),
        set: (stream, pct) => inApp(({ volume }) => volume.set(stream, pct)),
        toggleMute: (stream = 'media') => inApp(({ volume }) => volume.toggleMute(stream)),
        pick: (id) => inApp(({ profiles }) => profiles.pick(id)),
        setService: (on) => inApp(({ masterSwitch }) => masterSwitch.setEnabled(on)),
        open(packageName) {
            phone.openApp(packageName);
            phone.advance(300);
        },
        /** 'Tue 9:00', in the first week of 2027. */
        at(moment) {
            const [day, time] = moment.split(' ');
            phone.setTime(`2027-01-${DATES[day]}T${time.padStart(5, '0')}`);
        },
        routeTo(output) {
            if (output.includes(':')) {
                phone.link(output, output === BUDS ? 'Earbuds' : 'Car kit');
            }
            phone.route(output);
        },
        editProfile(id, change) {
            const profile = state('profiles').items.find((item) => item.id === id);
            const schedules = state('schedules').items.filter((item) => item.profileId === id);
            inApp(({ profiles }) => profiles.save(id, { ...profile, schedules, ...change }));
        },
        /** Lets the device's promises settle. */
        async flush() {
            await new Promise((resolve) => setImmediate(resolve));
            phone.settle();
        },
    };
}
