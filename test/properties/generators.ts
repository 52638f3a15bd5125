import fc from 'fast-check';
import { STREAMS } from '@/types/audio';
import { btDevice, BUDS, CAR, HOME, LOUD, QUIET, RINGING, rule, setUp } from '../runtime/harness';

const EVENTS_PER_RUN = 50;

/** `PROPERTY_EVENTS` is how many events each property sees. */
export const RUNS = {
    seed: Number(process.env.PROPERTY_SEED ?? 20270105),
    numRuns: Math.ceil(Number(process.env.PROPERTY_EVENTS ?? 5000) / EVENTS_PER_RUN),
};

export const OUTPUTS = ['speaker', 'wired', BUDS, CAR];
const oneOf = (...values) => fc.constantFrom(...values);
const pct = fc.oneof(fc.nat(100), oneOf(0, 100));
const stream = fc.oneof(oneOf('media', 'ring'), oneOf(...STREAMS));
const profileId = oneOf('normal', 'meeting', 'silent', 'outdoor', 'library');
const quarterHour = fc.nat(95).map((quarter) => quarter * 15);

export const schedules = fc
    .array(
        fc.record({
            profileId,
            startMin: quarterHour,
            endMin: quarterHour,
            days: fc.oneof(fc.constant(127), fc.integer({ min: 1, max: 127 })),
            enabled: oneOf(true, true, true, false),
        }),
        { maxLength: 4 },
    )
    .map((drafts) =>
        drafts
            .filter(({ startMin, endMin }) => startMin !== endMin)
            .map((draft, index) => ({ id: `s${index}`, ...draft })),
    );

const ruleLevels = fc.record({
    media: fc.option(pct),
    ring: fc.option(pct, { freq: 2 }),
    notification: fc.option(pct, { freq: 2 }),
});

export const phones = fc.record({
    mediaSteps: oneOf(7, 15, 25, 150),
    linkedRing: fc.boolean(),
    carAutoApply: fc.boolean(),
    schedules,
    rules: fc.tuple(ruleLevels, ruleLevels, ruleLevels),
});

export function startOn(setup) {
    const user = setUp(
        {
            schedules: setup.schedules,
            appRules: [LOUD, QUIET, RINGING].map((app, index) =>
                rule(app, app, setup.rules[index]),
            ),
            btDevices: [btDevice(CAR, { autoApply: setup.carAutoApply })],
        },
        { maxSteps: { media: setup.mediaSteps }, linkedRing: setup.linkedRing },
    );
    user.open(HOME);
    return user;
}

export const isHiddenByCall = ({ inCall, steps }, { seen, output }) =>
    inCall && steps.media !== seen[`media:${output}`];

const rangeOf = (user, name) => user.app().device.audio.getSteps(name);

/** Each kind of event: what it does, then how its arguments are drawn. */
const KINDS = {
    set: [(user, name, to) => user.set(name, to), stream, pct],
    nudge: [
        (user, name, by) => user.inApp(({ volume }) => volume.nudge(name, by)),
        stream,
        oneOf(1, -1),
    ],
    toggleMute: [(user, name) => user.toggleMute(name), stream],
    key: [(user, key) => user.pressKey(key), oneOf('up', 'down')],
    outside: [
        (user, name, to) => user.setSteps(name, Math.round((to * rangeOf(user, name).max) / 100)),
        stream,
        pct,
    ],
    pick: [(user, id) => user.pick(id), profileId],
    pickFor: [
        (user, id, minutes) => user.inApp(({ profiles }) => profiles.pickFor(id, minutes)),
        profileId,
        oneOf(30, 60, 120),
    ],
    boost: [(user, to) => user.inApp(({ boost }) => boost.set(to)), pct],
    lock: [
        (user, name, on) => user.inApp(({ guard }) => guard.setLocked(name, on)),
        stream,
        fc.boolean(),
    ],
    limit: [
        (user, headphoneLimitPct) => user.inApp((app) => app.changeSettings({ headphoneLimitPct })),
        oneOf(null, 20, 50, 75),
    ],
    forget: [
        (user, address) => user.inApp(({ bluetooth }) => bluetooth.forget(address)),
        oneOf(BUDS, CAR),
    ],
    undo: [(user) => user.inApp(({ history }) => history.undoLatest())],
    open: [(user, app) => user.open(app), oneOf(LOUD, QUIET, RINGING, HOME)],
    route: [(user, output) => user.routeTo(output), oneOf(...OUTPUTS)],
    wait: [(user, ms) => user.advance(ms), oneOf(500, 9000, 1_800_000)],
    jump: [
        (user, day, hour) => user.at(`${day} ${hour}:00`),
        oneOf('Mon', 'Tue', 'Wed', 'Sat'),
        fc.nat(23),
    ],
    call: [(user, on) => user.setCall(on), fc.boolean()],
    play: [(user, on) => user.setPlaying(on), fc.boolean()],
    dnd: [
        (user, on, mutesRinger, mutesMedia) =>
            on !== user.readAudio().dnd &&
            // A change by hand that a call still hides would surface at the end of it.
            !(on && isHiddenByCall(user.readAudio(), user.state('ledger'))) &&
            user.setDnd(on, { mutesRinger, mutesMedia }),
        oneOf(true, false, false),
        fc.boolean(),
        fc.boolean(),
    ],
    kill: [(user) => user.killApp()],
    reboot: [(user) => user.reboot()],
    access: [
        (user, access, granted) => user.setAccess(access, granted),
        oneOf(
            'dnd',
            'accessibility',
            'bluetooth',
            'overlay',
            'notifications',
            'exactAlarm',
            'writeSettings',
        ),
        fc.boolean(),
    ],
    ignoreWrites: [(user, on) => user.setIgnoreWrites(on), oneOf(true, false, false)],
    safeStep: [
        (user, on) => user.setSafeStep(on ? Math.ceil(rangeOf(user, 'media').max * 0.66) : null),
        fc.boolean(),
    ],
    killAtWrite: [
        (user, nth, when) => user.killAtWrite(nth, when),
        oneOf(1, 2, 3),
        oneOf('before', 'after'),
    ],
};

export const AUTOMATIC = ['open', 'route', 'wait', 'jump', 'call', 'kill', 'reboot'];
export const BY_HAND = ['set', 'nudge', 'toggleMute', 'key', 'outside', 'undo'];
export const CHOICES = ['pick', 'pickFor', 'boost', 'lock', 'limit', 'forget'];
export const EVERYDAY = [...AUTOMATIC, ...BY_HAND, ...CHOICES, 'dnd'];
export const FAULTS = ['access', 'ignoreWrites', 'safeStep', 'killAtWrite'];

/** Lists of `[kind, ...arguments]`, 50 long on average. */
export const events = (...kinds) =>
    fc.array(
        fc.oneof(...kinds.map((kind) => fc.tuple(fc.constant(kind), ...KINDS[kind].slice(1)))),
        {
            maxLength: EVENTS_PER_RUN * 2,
            size: 'max',
        },
    );

export const perform = (user, [kind, ...args]) => KINDS[kind][0](user, ...args);
