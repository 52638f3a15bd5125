import type { Stream } from '@/types/audio';
import { SILENT, type Levels, type Obstacle, type StreamLevel } from '@/types/levels';
import { matchesFields } from '@/utils/matchesFields';
import { pctFor } from '@/utils/steps';
import { mapStreams } from '@/utils/streams';
import type { Scene } from './model';
import { waitsForDnd } from './planWrites';
import { leaderOf } from './slots';
import { targetOf } from './targets';

const keepIfEqual = <Value>(before: Value, next: Value) =>
    before && next && matchesFields<Value>(before, next) ? before : next;

function obstacleOf(scene: Scene, stream: Stream, offTarget: boolean): Obstacle | null {
    if (scene.refusal?.stream === stream) {
        return scene.refusal.obstacle;
    }
    if (!offTarget) {
        return null;
    }
    return waitsForDnd(scene, stream) ? 'dnd' : (scene.holds[stream]?.obstacle ?? null);
}

function describeStream(scene: Scene, shown: Stream, before: StreamLevel): StreamLevel {
    const stream = leaderOf(scene, shown);
    const { current: steps, min, max } = scene.phone.steps[shown];
    const target = targetOf(scene, stream);
    return keepIfEqual(before, {
        min,
        max,
        steps,
        pct: pctFor(steps, target.pct, { min, max }),
        muted: stream === 'media' ? scene.mute.muted : steps <= min,
        obstacle: obstacleOf(scene, stream, steps !== Math.max(target.steps, 0)),
        cause: keepIfEqual(before.cause, target.cause),
    });
}

/** What the screens show. Unchanged parts keep their identity, so only a changed row renders. */
export function describeLevels(scene: Scene, before: Levels): Levels {
    const { output, ringerMode, dnd, inCall, playing, fixedVolume } = scene.phone;
    const ring = targetOf(scene, 'ring');
    const streams = mapStreams((stream) => describeStream(scene, stream, before.streams[stream]));
    return {
        output,
        ringerMode,
        dnd,
        inCall,
        playing,
        fixedVolume,
        streams: keepIfEqual(before.streams, streams),
        silentFallback: ring.pct === SILENT && ring.steps !== SILENT,
        lastWriteIgnored: scene.lastWriteIgnored,
    };
}
