import { SPEAKER, STREAMS, type Stream } from '@/types/audio';
import type { Profile } from '@/types/records';
import { isHeadphones } from '@/utils/outputs';
import { handTo, outdateBeforeLowest } from './handLevels';
import type { Turn } from './model';
import { forgetObstacle, forgetRefusal } from './obstacles';
import { learnUnconfirmed } from './outsideChanges';
import { put, slotOf } from './slots';
import { autoAppliedDevice, chargeOf, profileLevel } from './targets';

function adoptProfile(turn: Turn, profile: Profile, streams: readonly Stream[]) {
    const { ledger, phone } = turn;
    for (const stream of streams) {
        const level = profileLevel(profile, stream);
        const profileSlot = slotOf(stream, SPEAKER);
        const slot = slotOf(stream, phone.output);
        const inEars = stream === 'media' && isHeadphones(phone.output);
        if (inEars) {
            // Its hold stays, since lifting that could raise it.
            forgetRefusal(turn, stream);
        } else {
            forgetObstacle(turn, stream);
        }
        outdateBeforeLowest(turn, stream, level);
        ledger.own = put(ledger.own, profileSlot, level);
        ledger.visit &&= { ...ledger.visit, hand: put(ledger.visit.hand, profileSlot, undefined) };
        if (inEars && !autoAppliedDevice(turn, phone.output)) {
            learnUnconfirmed(turn, stream);
            const own = ledger.own[slot];
            ledger.own = put(ledger.own, slot, own && Math.min(level, own));
        }
        // Picking is a manual change, so it outranks the rule of the app in front.
        const { layer, pct } = chargeOf(turn, slot);
        if (layer === 'visit') {
            handTo(turn, slot, inEars ? Math.min(level, pct) : level);
        }
    }
}

export function pickProfile(turn: Turn, profile: Profile) {
    turn.ledger.pickedProfileId = profile.id;
    adoptProfile(turn, profile, STREAMS);
}

/** Only the levels that were edited move, so renaming a profile changes no sound. */
export function applyEdit(turn: Turn, before: Profile, profile: Profile) {
    const { ledger, world } = turn;
    const edited = STREAMS.filter(
        (stream) => profileLevel(before, stream) !== profileLevel(profile, stream),
    );
    if (ledger.pickedProfileId === profile.id) {
        adoptProfile(turn, profile, edited);
    }
    const [window] = world.windows;
    if (window?.profileId === profile.id) {
        const slots = edited.map((stream) => slotOf(stream, SPEAKER));
        ledger.windowHands = ledger.windowHands.map((held) =>
            held.key === window.key
                ? {
                      ...held,
                      hand: slots.reduce((hand, slot) => put(hand, slot, undefined), held.hand),
                  }
                : held,
        );
    }
}
