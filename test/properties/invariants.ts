import { STREAMS } from '@/types/audio';
import { BUDS, CAR, HOME } from '../runtime/harness';
import { AUTOMATIC, BY_HAND, isHiddenByCall } from './generators';

export function snapshot(user) {
    // A spread with this many fields after it takes a tenth of the whole run.
    return Object.assign(user.readAudio(), {
        now: user.app().device.clock.now(),
        muted: user.state('muteState').muted,
        ledger: user.state('ledger'),
        levels: user.state('levels'),
        settings: user.state('settings'),
        devices: user.state('btDevices').items,
        windows: user.state('agenda').open,
        timed: user.state('windowChoices').timed,
        batch: user.state('history').items[0]?.batch ?? 0,
    });
}

const slotOf = (stream, { output }) => (stream === 'media' ? `media:${output}` : stream);

/** An outside change on Bluetooth, or to media in a call, is judged later. */
const isLearning = (state) =>
    Object.keys(state.ledger.unconfirmed).length > 0 || isHiddenByCall(state, state.ledger);

function ceilingOf(stream, { levels, settings, output }) {
    const { max } = levels.streams[stream];
    const limited = stream === 'media' && output !== 'speaker' && settings.headphoneLimitPct;
    return limited ? Math.floor((limited * max) / 100) : max;
}

const within = (steps, stream, state) =>
    Math.min(Math.max(steps, state.levels.streams[stream].min), ceilingOf(stream, state));

const isBlocked = (stream, state) =>
    state.dnd || (stream === 'notification' && state.ringerMode !== 'normal');

/** The layer whose hand level is heard on a stream, if any. */
function handHeardOn(stream, state) {
    const { visit, windowHands } = state.ledger;
    const slot = slotOf(stream, state);
    const windowHand = windowHands.find(({ key }) => key === state.windows[0]?.key)?.hand;
    const held = visit?.hand[slot] ?? windowHand?.[slot];
    return held !== undefined && state.levels.streams[stream].cause === null;
}

/** These hold whatever the phone refuses and whenever the process dies. */
export const ALWAYS = {
    'nothing automatic unmutes': ([kind], before, after) =>
        BY_HAND.includes(kind) || isLearning(before) || after.muted === before.muted,

    "automation never cancels the user's Do Not Disturb": ([kind, access], before, after, user) =>
        before.ledger.dnd !== 'theirs' ||
        after.dnd ||
        [...BY_HAND, 'dnd'].includes(kind) ||
        // Granting access carries out the user's own refused move of the ring slider.
        (access === 'dnd' && user.movedRingerUnderDnd),

    'a Do Not Disturb that the user starts is theirs': ([kind], before, after) =>
        kind !== 'dnd' || before.dnd || !after.dnd || after.ledger.dnd === 'theirs',

    'Bluetooth memory changes only by hand, on that device': ([kind, deleted], before, after) =>
        before.devices.every((device) => {
            if (kind === 'forget' && device.address === deleted) {
                return true;
            }
            const { media, call } = after.devices.find(({ address }) => address === device.address);
            const byHand =
                device.address === before.output && (BY_HAND.includes(kind) || isLearning(before));
            const carriedOver = [before.ledger.visit, ...before.ledger.windowHands].some(
                (layer) => layer?.hand[`media:${device.address}`] === media,
            );
            return (media === device.media && call === device.call) || byHand || carriedOver;
        }),

    'the ledger names no deleted device but the one in use': ([kind], _, after) =>
        !['forget', 'route'].includes(kind) ||
        [BUDS, CAR]
            .filter((gone) => !after.devices.some(({ address }) => address === gone))
            .every((gone) => gone === after.output || !JSON.stringify(after.ledger).includes(gone)),

    'a call has no boost': (_, __, after) => !after.inCall || after.boostPct === 0,

    'limited headphones have no boost': (_, __, after) =>
        after.output === 'speaker' || !after.settings.headphoneLimitPct || after.boostPct === 0,

    'the sliders show the true level': (_, __, after) =>
        STREAMS.every((stream) => {
            const { pct, min, max } = after.levels.streams[stream];
            return Math.max(min, Math.round((pct * max) / 100)) === after.steps[stream];
        }),

    'a timed profile lasts its time and no longer': ([kind], before, after) =>
        !before.timed ||
        ['jump', 'pick', 'pickFor'].includes(kind) ||
        // Without exact alarms it is the minute check that ends it.
        (after.now >= before.timed.endsAt && after.now < before.timed.endsAt + 60_000) ||
        after.windows.some(({ timed }) => timed) === after.now < before.timed.endsAt,
};

/** These hold on a phone that takes the writes. */
export const WHEN_OBEYED = {
    'muted means 0': (_, __, after) =>
        !after.muted ||
        after.steps.media === 0 ||
        isLearning(after) ||
        after.levels.streams.media.obstacle === 'device',

    'an ending never raises a hand level, nor lowers a hand-set alarm': (
        [kind, app],
        before,
        after,
    ) => {
        const opened = after.windows.some(
            ({ key }) => !before.windows.some((old) => old.key === key),
        );
        const isEnding = (kind === 'open' && app === HOME) || kind === 'wait' || kind === 'jump';
        if (!isEnding || opened || isLearning(before)) {
            return true;
        }
        // Where the two are linked, notification has no level of its own.
        const free = STREAMS.filter(
            (stream) => stream !== 'notification' || after.steps.notification !== after.steps.ring,
        );
        return free
            .filter((stream) => handHeardOn(stream, before) && !isBlocked(stream, before))
            .every((stream) =>
                stream === 'alarm'
                    ? after.steps.alarm === before.steps.alarm
                    : after.steps[stream] <= before.steps[stream],
            );
    },

    'no window moves the call stream during a call': ([kind], before, after) =>
        !before.inCall ||
        !['wait', 'jump', 'pickFor'].includes(kind) ||
        after.steps.call === before.steps.call,

    'opening an app never unsilences a ringer that the user silenced': ([kind], before, after) =>
        kind !== 'open' ||
        before.ringerMode === 'normal' ||
        before.levels.streams.ring.cause !== null ||
        before.windows[0]?.key !== after.windows[0]?.key ||
        after.ringerMode !== 'normal',

    'a nudge is exactly one step': ([kind, stream, by], before, after) =>
        kind !== 'nudge' ||
        isBlocked(stream, before) ||
        after.steps[stream] === within(before.steps[stream] + by, stream, before),

    'a slider change sticks': ([kind, stream, pct], before, after) =>
        kind !== 'set' ||
        isBlocked(stream, before) ||
        after.steps[stream] ===
            within(Math.round((pct * before.levels.streams[stream].max) / 100), stream, before),

    'a key never moves a locked stream, and is not learned': ([kind], before, after) => {
        const stream = before.inCall ? 'call' : 'media';
        return (
            kind !== 'key' ||
            !before.settings.lockedStreams.includes(stream) ||
            isLearning(before) ||
            before.levels.streams[stream].obstacle === 'device' ||
            (after.steps[stream] === before.steps[stream] &&
                after.devices === before.devices &&
                after.ledger.own === before.ledger.own)
        );
    },

    'nothing passes the headphone limit': (_, __, after) =>
        after.steps.media <= ceilingOf('media', after),

    'a restart never raises playing media': ([kind], before, after) =>
        kind !== 'kill' || !before.playing || after.steps.media <= before.steps.media,

    'an automatic change has a cause on record': ([kind], before, after, user) =>
        !AUTOMATIC.includes(kind) ||
        before.output !== after.output ||
        // A level that was held back may be the user's own.
        before.levels.streams.media.obstacle !== null ||
        isLearning(before) ||
        before.dnd !== after.dnd ||
        before.steps.media === after.steps.media ||
        user
            .state('history')
            .items.some(({ stream, batch }) => stream === 'media' && batch > before.batch),
};
