import type { OutputId, Stream } from '@/types/audio';
import { SILENT, type Cause, type Ledger, type Slot } from '@/types/levels';
import type { Profile } from '@/types/records';
import type { ProfileWindow } from '@/types/windows';
import { findDevice, findProfile, findRule } from '@/utils/lookup';
import { isHeadphones } from '@/utils/outputs';
import { toPct, toSteps } from '@/utils/steps';
import type { Scene } from './model';
import { ceilingOf, heardSteps, outputOf, slotOf, streamOf } from './slots';

export interface Layers {
    visit: Ledger['visit'];
    window: ProfileWindow | undefined;
}

interface Level {
    pct: number;
    /** Null for a level that the user set. */
    cause: Cause | null;
    /** The rule or window whose place a hand level has taken. */
    replaces?: Cause;
}

export interface Charge extends Level {
    layer: 'visit' | 'window' | 'own';
}

export interface Target extends Level {
    steps: number;
}

const LIMIT: Cause = { kind: 'limit', name: '' };
const MUTE: Cause = { kind: 'mute', name: '' };

export const presentLayers = ({ ledger, world }: Scene): Layers => ({
    visit: ledger.visit,
    window: world.windows[0],
});

export const profileLevel = (profile: Profile, stream: Stream) =>
    stream === 'ring' && profile.ring === 0 && profile.ringerMode === 'silent'
        ? SILENT
        : profile[stream];

export function autoAppliedDevice({ devices, world }: Scene, output: OutputId | null) {
    const device = findDevice(devices, output);
    return world.enabled && device?.autoApply ? device : undefined;
}

function windowCharge(scene: Scene, slot: Slot, own: number, window: Layers['window']): Charge {
    const profile = findProfile(scene.world.profiles, window?.profileId);
    if (!window || !profile) {
        return { layer: 'own', pct: own, cause: null };
    }
    const cause: Cause = { kind: 'window', name: profile.name };
    const hand = scene.ledger.windowHands.find(({ key }) => key === window.key)?.hand[slot];
    if (hand !== undefined) {
        return { layer: 'window', pct: hand, cause: null, replaces: cause };
    }
    const level = profileLevel(profile, streamOf(slot));
    const output = outputOf(slot);
    return {
        layer: 'window',
        pct: output && isHeadphones(output) ? Math.min(level, own) : level,
        cause,
    };
}

/** Who sets a slot: Bluetooth memory, else the app's rule, else the window, else the user. */
export function chargeOf(scene: Scene, slot: Slot, layers = presentLayers(scene)): Charge {
    const device = autoAppliedDevice(scene, outputOf(slot));
    if (device) {
        return { layer: 'own', pct: device.media, cause: { kind: 'bluetooth', name: device.name } };
    }
    const { visit, window } = layers;
    const stream = streamOf(slot);
    const own = scene.ledger.own[slot] ?? 0;
    const beneath = windowCharge(scene, slot, own, window);
    const rule = findRule(scene.world.rules, visit?.packageName);
    const ruled = stream === 'alarm' || stream === 'call' ? null : rule?.[stream];
    if (!visit || !rule || ruled == null) {
        return beneath;
    }
    const cause: Cause = { kind: 'rule', name: rule.label };
    const hand = visit.hand[slot];
    if (hand !== undefined) {
        return { layer: 'visit', pct: hand, cause: null, replaces: cause };
    }
    if (stream === 'ring') {
        const isOff = (pct: number) => toSteps(pct, scene.phone.steps.ring) <= 0;
        const userChoseIt = beneath.cause === null || window?.timed || isOff(own);
        if (isOff(beneath.pct) && userChoseIt) {
            return beneath;
        }
    }
    return { layer: 'visit', pct: ruled, cause };
}

function levelInCall(scene: Scene): Level | null {
    const { callLevel } = scene.ledger;
    if (callLevel === null) {
        return null;
    }
    const device = autoAppliedDevice(scene, scene.phone.output);
    return device?.call != null
        ? { pct: device.call, cause: { kind: 'bluetooth', name: device.name } }
        : { pct: callLevel, cause: null };
}

/** Where a stream should be now, worked out afresh. */
export function targetOf(scene: Scene, stream: Stream): Target {
    const { phone, world } = scene;
    if (stream === 'media' && scene.mute.muted) {
        return { pct: 0, steps: phone.steps.media.min, cause: MUTE };
    }
    const { pct, cause, replaces } =
        (stream === 'call' && levelInCall(scene)) || chargeOf(scene, slotOf(stream, phone.output));
    const steps = toSteps(pct, phone.steps[stream]);
    const ceiling = ceilingOf(scene, stream);
    if (steps > ceiling) {
        return { pct: toPct(ceiling, phone.steps[stream]), steps: ceiling, cause: LIMIT };
    }
    const vibrateInstead =
        steps === SILENT && !world.dndAccess && heardSteps(phone, stream) !== SILENT;
    return { pct, steps: vibrateInstead ? 0 : steps, cause, replaces };
}
