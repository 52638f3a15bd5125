import { UNNAMED_DEVICE } from '@/config/defaults';
import { SPEAKER, STREAMS } from '@/types/audio';
import { SILENT } from '@/types/levels';
import { isRecent } from '@/utils/isRecent';
import { findDevice } from '@/utils/lookup';
import { hasAddress, isBluetooth } from '@/utils/outputs';
import { pctFor } from '@/utils/steps';
import { forgetDeletedDevices } from './deletedDevices';
import { changeDevice } from './handLevels';
import type { Turn } from './model';
import { dropOutdatedRefusal, forgetObstacle } from './obstacles';
import { heardSteps, isLocked, isMasked, put, slotOf } from './slots';
import { autoAppliedDevice, chargeOf } from './targets';

// Changes in the phone that move levels without anyone's hand: Do Not Disturb, the output, a
// call, and ring dragging notification along. They are accounted for before levels are compared.

const SILENT_STARTS_DND_MS = 2000;

/** The slot that last knew the present output's level. Bluetooth devices share one level. */
const slotLastHeard = ({ ledger, phone: { output } }: Turn) =>
    slotOf('media', isBluetooth(output) ? (ledger.lastBluetooth ?? output) : output);

function followDnd(turn: Turn) {
    const { ledger, phone, world } = turn;
    const switched = phone.dnd === (ledger.dnd === 'off');
    if (switched) {
        const weSilenced =
            ledger.sent.ring === SILENT ||
            (ledger.seen.ring === SILENT &&
                isRecent(ledger.silencedAt, world.now, SILENT_STARTS_DND_MS));
        const starter = weSilenced ? 'ours' : 'theirs';
        ledger.dnd = phone.dnd ? starter : 'off';
        ledger.silencedAt = null;
        STREAMS.filter(
            (stream) => (turn.holds[stream] ?? turn.refusal)?.obstacle === 'dnd',
        ).forEach((stream) => forgetObstacle(turn, stream));
    }
    const slot = slotLastHeard(turn);
    // If the last output was audible, this Do Not Disturb lets media through.
    const movedUnheard =
        ledger.output !== phone.output && !ledger.seen[slotOf('media', ledger.output ?? SPEAKER)];
    const fellSilentWithIt =
        (switched || movedUnheard) && (ledger.sent[slot] ?? ledger.seen[slot]) !== 0;
    const { current } = phone.steps.media;
    // The level that it uncovers may be an old one, and must not end a mute.
    if (
        ledger.mediaMutedByDnd &&
        current > 0 &&
        turn.mute.muted &&
        ledger.output === phone.output
    ) {
        ledger.seen = put(ledger.seen, slot, current);
    }
    ledger.mediaMutedByDnd =
        phone.dnd && current === 0 && (ledger.mediaMutedByDnd || fellSilentWithIt);
}

/** A Bluetooth output's memory starts as the level it is first found at. */
export function meetDevice(turn: Turn) {
    const { output: address } = turn.phone;
    const media = turn.ledger.own[slotOf('media', address)];
    const lastSeen = new Date(turn.world.now).toISOString();
    if (findDevice(turn.devices, address)) {
        changeDevice(turn, address, { lastSeen });
    } else if (hasAddress(address) && media !== undefined) {
        const name = turn.world.linkNames.get(address) ?? UNNAMED_DEVICE;
        const device = { address, name, media, call: null, autoApply: true, lastSeen };
        turn.devices = [...turn.devices, device];
    }
}

function arrive(turn: Turn) {
    const { ledger, phone, world } = turn;
    const { output } = phone;
    const range = phone.steps.media;
    const slot = slotOf('media', output);

    for (const unlearned of Object.keys(ledger.unconfirmed)) {
        ledger.seen = put(ledger.seen, unlearned, undefined);
    }
    ledger.unconfirmed = {};

    // A level that a rule or mute left behind is not the user's.
    const leftOn = slotLastHeard(turn);
    const isOurs = [ledger.seen[leftOn], ledger.sent[leftOn]].includes(range.current);
    const masked = ledger.mediaMutedByDnd;
    const own = ledger.own[slot];
    const found = isOurs || masked ? ledger.own[leftOn] : pctFor(range.current, own, range);
    ledger.own = put(ledger.own, slot, isLocked(turn, 'media') ? (own ?? found) : found);
    ledger.seen = put(ledger.seen, slot, masked ? ledger.seen[leftOn] : range.current);

    ledger.output = output;
    ledger.lastBluetooth = isBluetooth(output) ? output : ledger.lastBluetooth;
    ledger.arrival = autoAppliedDevice(turn, output) ? { at: world.now, putBacks: 0 } : null;
    forgetObstacle(turn, 'media');
    meetDevice(turn);
}

function followCall(turn: Turn, rerouted: boolean) {
    const { ledger, phone } = turn;
    const range = phone.steps.call;
    const switched = phone.inCall === (ledger.callLevel === null);
    if (switched) {
        const asked = chargeOf(turn, 'call').pct;
        ledger.callLevel = phone.inCall ? pctFor(range.current, asked, range) : null;
        ledger.unconfirmed = put(ledger.unconfirmed, 'call', undefined);
    }
    // Android keeps a call level for each route, so a different one here is nobody's change.
    if ((switched || rerouted) && turn.world.enabled) {
        ledger.seen = put(ledger.seen, 'call', range.current);
    }
}

/** Android does not say whether ring and notification are one level. Our own writes show it. */
function followRingLink(turn: Turn) {
    const { ledger, phone } = turn;
    const ring = phone.steps.ring.current;
    const notification = phone.steps.notification.current;
    if (ring !== notification) {
        ledger.ringLinked &&= ring === 0 || notification === 0;
        return;
    }
    const dragged = (follower: 'ring' | 'notification', written: 'ring' | 'notification') =>
        ledger.sent[written] === ring &&
        ledger.seen[follower] !== undefined &&
        !isMasked(turn, follower) &&
        ![ledger.seen[follower], ledger.sent[follower]].includes(heardSteps(phone, follower));
    // While the ringer was off, notification could have been moved unseen.
    const wasAudible = (ledger.seen.ring ?? 0) > 0;
    if (wasAudible && (dragged('ring', 'notification') || dragged('notification', 'ring'))) {
        const { notification: beforeLowest = ledger.beforeLowest.ring } = ledger.beforeLowest;
        ledger.beforeLowest = put(ledger.beforeLowest, 'ring', beforeLowest);
        ledger.ringLinked = true;
        ledger.sent = put(ledger.sent, 'ring', heardSteps(phone, 'ring'));
        for (const record of ['own', 'seen', 'sent'] as const) {
            ledger[record] = put(ledger[record], 'notification', undefined);
        }
    }
}

export function followSurroundings(turn: Turn) {
    const { ledger, phone } = turn;
    const rerouted = ledger.output !== phone.output;
    followDnd(turn);
    if (rerouted) {
        arrive(turn);
        forgetDeletedDevices(turn);
    }
    // Kept equal, so that switching auto-apply off or forgetting the device changes no sound.
    const device = autoAppliedDevice(turn, phone.output);
    if (device) {
        ledger.own = put(ledger.own, slotOf('media', phone.output), device.media);
    }
    followCall(turn, rerouted);
    followRingLink(turn);
    dropOutdatedRefusal(turn);
}
